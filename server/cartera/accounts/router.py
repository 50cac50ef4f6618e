from fastapi import APIRouter

from cartera.accounts import deletion
from cartera.accounts.schemas import DeleteTeamRequest
from cartera.auth.dependencies import CurrentMember, CurrentOwner
from cartera.context import AppContext

router = APIRouter(tags=["accounts"])


@router.delete("/account", status_code=204)
async def delete_account(caller: CurrentMember, context: AppContext) -> None:
    async with context.begin() as transaction:
        await deletion.delete_member(
            transaction, team_id=caller.team_id, member_id=caller.member_id
        )


@router.delete("/team", status_code=204)
async def delete_team(body: DeleteTeamRequest, caller: CurrentOwner, context: AppContext) -> None:
    await deletion.delete_team(
        context, team_id=caller.team_id, owner_id=caller.member_id, team_name=body.team_name
    )
