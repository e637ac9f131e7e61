from typing import Annotated

from pydantic import StringConstraints

from stoopside.schemas import ApiModel, Email
from stoopside.users.schemas import UserRead


class CodeRequest(ApiModel):
    email: Email


class CodeReceipt(ApiModel):
    resend_after_seconds: int


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResult(ApiModel):
    token: str
    is_new: bool
    user: UserRead
