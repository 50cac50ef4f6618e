from typing import Annotated
from uuid import UUID

from pydantic import Field

from cartera import limits
from cartera.auth.schemas import AccountEmail, EnteredPassword, Password
from cartera.mail.addresses import MailAddress
from cartera.schemas import ApiModel, Locale, limit_text
from cartera.teams.schemas import TeamName


class ChangeEmailRequest(ApiModel):
    email: AccountEmail
    current_password: EnteredPassword


class ChangePasswordRequest(ApiModel):
    password: Password
    current_password: EnteredPassword


class RenameTeamRequest(ApiModel):
    name: TeamName


class TransferOwnershipRequest(ApiModel):
    uid: UUID


class InvitationRequest(ApiModel):
    email: MailAddress
    locale: Locale | None = Field(default=None, description="The owner's, if absent.")


class DeleteTeamRequest(ApiModel):
    team_name: Annotated[str, limit_text(limits.NAME_MAX_LENGTH)]
