from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks, Request

from stoopside.auth import codes, sessions
from stoopside.auth.dependencies import CurrentUser
from stoopside.auth.schemas import CodeReceipt, CodeRequest, CodeVerification, SignInResult
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates
from stoopside.mail.mailer import AppMailer
from stoopside.rate_limits.clients import get_client_network
from stoopside.rate_limits.service import RateLimit, enforce_rate_limit
from stoopside.settings import AppSettings
from stoopside.users.schemas import UserRead
from stoopside.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])

# Admits 300 people behind one venue's address, with three requests each.
CLIENT_ADDRESS_LIMIT = RateLimit("request_code", max_request_count=900, window=timedelta(hours=1))


@router.post("/request-code")
async def request_code(
    body: CodeRequest,
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    mailer: AppMailer,
    background_tasks: BackgroundTasks,
) -> CodeReceipt:
    client_key = codes.compute_hmac(settings, get_client_network(request))
    await enforce_rate_limit(session, CLIENT_ADDRESS_LIMIT, client_key)
    code = await codes.issue_code(session, settings, body.email)
    background_tasks.add_task(
        mailer.send_mail,
        body.email,
        f"{code} is your {settings.movement_name} sign-in code",
        "sign_in_code",
        code=code,
        lifetime_minutes=codes.CODE_LIFETIME // timedelta(minutes=1),
    )
    return CodeReceipt(resend_after_seconds=codes.MIN_REQUEST_INTERVAL.seconds)


@router.post("/verify")
async def verify_code(
    body: CodeVerification, session: DatabaseSession, settings: AppSettings
) -> SignInResult:
    await codes.consume_code(session, settings, body.email, body.code)
    user = await get_or_create_user(session, body.email)
    return SignInResult(
        token=await sessions.create_session_token(session, settings, user),
        is_new=not user.display_name,
        user=UserRead.model_validate(user),
    )


@router.post("/sign-out", status_code=204)
async def sign_out(session: DatabaseSession, user: CurrentUser, live: LiveUpdates) -> None:
    await sessions.revoke_session(session, user.session_id)
    live.close_revoked_sessions()
