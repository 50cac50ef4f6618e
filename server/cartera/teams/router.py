from fastapi import APIRouter

from cartera.auth.dependencies import CurrentMember, CurrentOwner
from cartera.context import AppContext
from cartera.partial import get_set_fields
from cartera.teams import service
from cartera.teams.schemas import AccountChanges, Member, OwnedTeam

router = APIRouter(tags=["teams"])


@router.get("/team")
async def get_team(caller: CurrentOwner, context: AppContext) -> OwnedTeam:
    async with context.connect() as connection:
        return await service.get_team(connection, team_id=caller.team_id)


@router.patch("/account")
async def update_account(
    body: AccountChanges,  # type: ignore[valid-type]
    caller: CurrentMember,
    context: AppContext,
) -> Member:
    async with context.begin() as transaction:
        return await service.update_member(
            transaction,
            team_id=caller.team_id,
            member_id=caller.member_id,
            changes=get_set_fields(body),
        )
