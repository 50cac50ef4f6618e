from uuid import UUID

from fastapi import APIRouter

from cartera.accounts import credentials, deletion, team_settings
from cartera.accounts.schemas import (
    ChangeEmailRequest,
    ChangePasswordRequest,
    DeleteTeamRequest,
    InvitationRequest,
    RenameTeamRequest,
    TransferOwnershipRequest,
)
from cartera.auth.dependencies import CurrentMember, CurrentOwner
from cartera.auth.password_reset import replace_password
from cartera.auth.passwords import hash_password
from cartera.context import AppContext
from cartera.teams.schemas import Member, OwnedTeam, Team

router = APIRouter(tags=["accounts"])


@router.put("/account/email")
async def change_email(
    body: ChangeEmailRequest, caller: CurrentMember, context: AppContext
) -> Member:
    await credentials.verify_current_password(context, caller, password=body.current_password)
    async with context.begin() as transaction:
        return await credentials.change_email(transaction, caller, email=body.email)


@router.put("/account/password", status_code=204)
async def change_password(
    body: ChangePasswordRequest, caller: CurrentMember, context: AppContext
) -> None:
    """Ends the member's other sessions."""
    await credentials.verify_current_password(context, caller, password=body.current_password)
    password_hash = await hash_password(body.password, rounds=context.settings.bcrypt_rounds)
    async with context.begin() as transaction:
        await replace_password(
            transaction,
            team_id=caller.team_id,
            member_id=caller.member_id,
            password_hash=password_hash,
            kept_session_id=caller.session_id,
        )


@router.delete("/account", status_code=204)
async def delete_account(caller: CurrentMember, context: AppContext) -> None:
    async with context.begin() as transaction:
        await deletion.delete_member(
            transaction, team_id=caller.team_id, member_id=caller.member_id
        )


@router.patch("/team")
async def rename_team(
    body: RenameTeamRequest, caller: CurrentOwner, context: AppContext
) -> OwnedTeam:
    async with context.begin() as transaction:
        return await team_settings.update_team(transaction, caller, name=body.name)


@router.post("/team/invite-code")
async def replace_invite_code(caller: CurrentOwner, context: AppContext) -> OwnedTeam:
    async with context.begin() as transaction:
        return await team_settings.replace_invite_code(transaction, caller)


@router.post("/team/invitations", status_code=204)
async def send_invitation(
    body: InvitationRequest, caller: CurrentOwner, context: AppContext
) -> None:
    await team_settings.send_invitation(context, caller, email=body.email, locale=body.locale)


@router.delete("/team/members/{uid}")
async def remove_member(uid: UUID, caller: CurrentOwner, context: AppContext) -> OwnedTeam:
    """Deletes the member's account, and replaces the invite code so that they cannot rejoin."""
    async with context.begin() as transaction:
        return await team_settings.remove_member(transaction, caller, member_id=uid)


@router.put("/team/owner")
async def transfer_ownership(
    body: TransferOwnershipRequest, caller: CurrentOwner, context: AppContext
) -> Team:
    async with context.begin() as transaction:
        return await team_settings.transfer_ownership(transaction, caller, member_id=body.uid)


@router.delete("/team", status_code=204)
async def delete_team(body: DeleteTeamRequest, caller: CurrentOwner, context: AppContext) -> None:
    await deletion.delete_team(
        context, team_id=caller.team_id, owner_id=caller.member_id, team_name=body.team_name
    )
