export const authentication = {
  fields: {
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{limit}} characters',
    code: '6-digit code',
  },
  validation: {
    email: 'Enter an email like name@example.com',
    passwordMissing: 'Enter your password',
    passwordTooShort: 'Use at least {{limit}} characters',
    passwordTooLong: 'Use at most {{limit}} characters',
    code: 'Enter the 6 digits from the email',
  },
  reasons: {
    default: 'Your lists and alerts, on all your devices.',
    savedSearch:
      'With an account, your saved searches are on all your devices.',
    alert: 'With an account, we can tell you when the price drops.',
    report: 'With an account, you can tell other shoppers what worked.',
  },
  login: {
    title: 'Welcome back',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    registrationPrompt: 'New to Lowtag?',
    register: 'Create an account',
  },
  registration: {
    title: 'Create your account',
    submit: 'Create account',
    loginPrompt: 'Already have an account?',
  },
  reset: {
    title: 'Reset your password',
    message: 'We’ll email you a 6-digit code.',
    sendCode: 'Send code',
    codeTitle: 'Check your email',
    codeMessage: 'If {{email}} has an account, a code is on its way there.',
    submit: 'Reset password',
    changeEmail: 'Use another email',
  },
  code: { resend: 'Send a new code', resent: 'We sent a new code' },
  confirmation: {
    title: 'Confirm your email',
    message: 'Enter the code we sent to {{email}} to get alerts there.',
    submit: 'Turn on email alerts',
  },
  change: {
    title: 'Change password',
    message: 'Your other devices will be signed out.',
    submit: 'Save password',
    done: 'Password changed',
  },
  expiry: {
    title: 'You’ve been signed out',
    message: 'Sign in again to see your lists and sync your changes.',
    formToast: 'You’ve been signed out. Your input is kept.',
    formMessage: 'Sign in again to finish your edit.',
  },
  errors: {
    email_taken: 'This email already has an account. Sign in instead.',
    invalid_credentials: 'That email and password don’t match. Try again.',
    wrong_password: 'That isn’t your current password',
    invalid_code: 'That code is wrong or has expired',
  },
} as const;
