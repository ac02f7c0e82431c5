import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from lowtag.accounts.models import Role
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


def remove_code_separators(value: object) -> object:
    return "".join(value.replace("-", "").split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[SafeText, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]
Code = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)
]


class SignupRequest(RequestSchema):
    email: Email
    password: NewPassword


class LoginRequest(RequestSchema):
    email: Email
    password: Password


class PasswordChangeRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class PasswordResetCodeRequest(RequestSchema):
    email: Email


class PasswordResetRequest(RequestSchema):
    email: Email
    code: Code
    new_password: NewPassword


class EmailConfirmationRequest(RequestSchema):
    code: Code


class UserResponse(ResponseSchema):
    id: uuid.UUID
    email: str
    role: Role
    email_confirmed: bool
    created_at: datetime


class SessionResponse(ResponseSchema):
    token: str
    user: UserResponse
