export const scanner = {
  open: 'Scan a code',
  scanToAdd: 'Scan to add',
  hint: 'Point at a barcode or QR code',
  torchOn: 'Turn on the flashlight',
  torchOff: 'Turn off the flashlight',
  enterCode: 'Enter a code',
  lookingUp: 'Looking it up',
  scanAgain: 'Scan again',
  anotherCode: 'Another code',
  invalidTitle: 'Invalid code',
  invalidMessage: 'That didn’t read correctly. Try again.',
  camera: {
    denied: {
      title: 'Camera access is off',
      message:
        'Allow it in your settings to scan, or type the number under the barcode.',
    },
    'no-camera': {
      title: 'No camera found',
      message:
        'Turn it on in your settings, or type the number under the barcode.',
    },
    error: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. Try again, or type the number.',
    },
  },
  form: {
    label: 'Barcode number',
    hint: 'Include the small digits at each end',
    submit: 'Look up',
  },
  notFound: {
    title: 'Not found',
    message: 'No product has this code. Try its name.',
    search: 'Search',
  },
  failure: {
    title: 'We couldn’t look that up',
    offlineMessage: 'Looking up a code needs a connection.',
    code: 'Your code: {{code}}',
  },
  modes: { label: 'Scan mode', compare: 'Compare', add: 'Add to list' },
  list: {
    pickerTitle: 'Scan into a list',
    create: 'Create and scan',
    current: 'Adding to {{name}}',
    change: 'Change',
    changeLabel: 'Change list',
    undoLabel: 'Undo adding {{title}}',
  },
} as const;
