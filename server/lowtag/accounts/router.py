"""Account routes. They are synchronous, so bcrypt runs in the thread pool."""

from datetime import datetime, timedelta
from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Depends, Request
from sqlalchemy.orm import Session

from lowtag.accounts import codes, service, sessions
from lowtag.accounts.dependencies import CurrentUser
from lowtag.accounts.models import CodePurpose, User
from lowtag.accounts.schemas import (
    EmailConfirmationRequest,
    LoginRequest,
    PasswordChangeRequest,
    PasswordResetCodeRequest,
    PasswordResetRequest,
    SessionResponse,
    SignupRequest,
    UserResponse,
)
from lowtag.core.dependencies import (
    PASSWORD_CONCURRENCY_LIMIT,
    AppSettings,
    DatabaseSession,
    RequestTime,
)
from lowtag.core.settings import Settings
from lowtag.mail.smtp import send_message_or_log_failure
from lowtag.rate_limits.dependencies import RequestRateLimiter
from lowtag.rate_limits.service import RateLimit, RateLimiter

ATTEMPT_WINDOW = timedelta(minutes=15)
PASSWORD_ATTEMPTS = RateLimit("password", 10, ATTEMPT_WINDOW)
CODE_REQUESTS = RateLimit("code_request", 5, timedelta(hours=1))
CODE_ATTEMPTS = RateLimit("code", 5, ATTEMPT_WINDOW)
DAILY_CODE_ATTEMPTS = RateLimit("code_daily", 15, timedelta(days=1))

router = APIRouter(tags=["accounts"])


def count_ip_attempt(request: Request, limiter: RequestRateLimiter, settings: AppSettings) -> None:
    limit = RateLimit("ip", settings.auth_attempts_per_ip, ATTEMPT_WINDOW)
    limiter.count_attempt(limit, request.client.host if request.client else "")


IP_LIMITED = [Depends(count_ip_attempt), PASSWORD_CONCURRENCY_LIMIT]


def count_code_attempt(limiter: RateLimiter, email: str) -> None:
    limiter.count_attempt(CODE_ATTEMPTS, email)
    limiter.count_attempt(DAILY_CODE_ATTEMPTS, email)


def start_user_session(
    session: Session, user: User, settings: Settings, now: datetime
) -> SessionResponse:
    token = sessions.start_session(session, user.id, settings.secret_key, now)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@router.post("/auth/signup", status_code=HTTPStatus.CREATED, dependencies=IP_LIMITED)
def sign_up(
    body: SignupRequest, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> SessionResponse:
    user = service.create_user(session, body.email, body.password, now)
    return start_user_session(session, user, settings, now)


@router.post("/auth/login", dependencies=IP_LIMITED)
def log_in(
    body: LoginRequest,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> SessionResponse:
    limiter.count_attempt(PASSWORD_ATTEMPTS, body.email)
    user = service.verify_credentials(session, body.email, body.password)
    limiter.clear_attempts(session, PASSWORD_ATTEMPTS, body.email)
    return start_user_session(session, user, settings, now)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(user: CurrentUser, session: DatabaseSession) -> None:
    sessions.revoke_session(session, user.session_id)


@router.post(
    "/auth/password-reset/code", status_code=HTTPStatus.NO_CONTENT, dependencies=IP_LIMITED
)
def request_password_reset_code(
    body: PasswordResetCodeRequest,
    background_tasks: BackgroundTasks,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> None:
    """Email a code. The response is the same for an address without an account."""
    limiter.count_attempt(CODE_REQUESTS, body.email)
    if message := codes.issue_code(session, settings, body.email, CodePurpose.PASSWORD_RESET, now):
        background_tasks.add_task(send_message_or_log_failure, settings, message)


@router.post("/auth/password-reset", dependencies=IP_LIMITED)
def reset_password(
    body: PasswordResetRequest,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> SessionResponse:
    """Set the password, revoke every session and start a new one."""
    count_code_attempt(limiter, body.email)
    user = codes.redeem_code(
        session, settings, body.email, CodePurpose.PASSWORD_RESET, body.code, now
    )
    service.replace_password(session, user, body.new_password)
    limiter.clear_attempts(session, PASSWORD_ATTEMPTS, body.email)
    return start_user_session(session, user, settings, now)


@router.get("/account")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_user(session, user.id)


@router.put(
    "/account/password",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[PASSWORD_CONCURRENCY_LIMIT],
)
def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
) -> None:
    """Set the password and revoke the account's other sessions."""
    limiter.count_attempt(PASSWORD_ATTEMPTS, user.email)
    service.change_password(session, user, body.current_password, body.new_password)
    limiter.clear_attempts(session, PASSWORD_ATTEMPTS, user.email)


@router.post("/account/email-confirmation/code", status_code=HTTPStatus.NO_CONTENT)
def request_email_confirmation_code(
    background_tasks: BackgroundTasks,
    user: CurrentUser,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> None:
    limiter.count_attempt(CODE_REQUESTS, user.email)
    purpose = CodePurpose.EMAIL_CONFIRMATION
    if message := codes.issue_code(session, settings, user.email, purpose, now):
        background_tasks.add_task(send_message_or_log_failure, settings, message)


@router.post("/account/email-confirmation")
def confirm_email(
    body: EmailConfirmationRequest,
    user: CurrentUser,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> UserResponse:
    """Confirm the address, which the `email_alerts` preference requires."""
    count_code_attempt(limiter, user.email)
    confirmed_user = codes.redeem_code(
        session, settings, user.email, CodePurpose.EMAIL_CONFIRMATION, body.code, now
    )
    return UserResponse.model_validate(confirmed_user)
