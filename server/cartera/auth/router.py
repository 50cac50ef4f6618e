from fastapi import APIRouter

from cartera.auth import password_reset, service
from cartera.auth.dependencies import ClientAddress, CurrentMember
from cartera.auth.passwords import hash_password
from cartera.auth.schemas import (
    PasswordResetConfirmation,
    PasswordResetRequest,
    Session,
    SignInRequest,
    SignUpRequest,
)
from cartera.auth.sessions import end_sessions
from cartera.context import AppContext

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(
    body: SignUpRequest, client_address: ClientAddress, context: AppContext
) -> Session:
    invited_team_id = None
    if body.invite_code is not None:
        invited_team_id = await service.resolve_invite_code(
            context, invite_code=body.invite_code, client_address=client_address
        )
    password_hash = await hash_password(body.password, rounds=context.settings.bcrypt_rounds)
    async with context.begin() as transaction:
        member = await service.create_account(
            transaction, body, password_hash=password_hash, invited_team_id=invited_team_id
        )
        return await service.start_session(transaction, context.settings, member)


@router.post("/signin")
async def sign_in(
    body: SignInRequest, client_address: ClientAddress, context: AppContext
) -> Session:
    return await service.sign_in(context, body, client_address=client_address)


@router.post("/signout", status_code=204)
async def sign_out(caller: CurrentMember, context: AppContext) -> None:
    async with context.begin() as transaction:
        await end_sessions(transaction, team_id=caller.team_id, session_id=caller.session_id)


@router.post("/password-reset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, client_address: ClientAddress, context: AppContext
) -> None:
    """Mails a code. The answer is the same for an unknown email."""
    await password_reset.send_reset_code(context, email=body.email, client_address=client_address)


@router.post("/password-reset/confirm", status_code=204)
async def confirm_password_reset(
    body: PasswordResetConfirmation, client_address: ClientAddress, context: AppContext
) -> None:
    """Ends all of the member's sessions."""
    await password_reset.reset_password(context, body, client_address=client_address)
