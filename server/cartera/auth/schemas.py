from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from cartera import limits
from cartera.schemas import ApiModel, BlankAsNone, Email, Locale, OptionalName, TimeZone, limit_text
from cartera.teams.schemas import Member, OwnedTeam, Team, TeamName

AccountEmail = Annotated[Email, AfterValidator(str.lower)]
Password = Annotated[
    str,
    StringConstraints(min_length=limits.PASSWORD_MIN_LENGTH, max_length=limits.PASSWORD_MAX_LENGTH),
]
EnteredPassword = Annotated[str, StringConstraints(max_length=limits.PASSWORD_MAX_LENGTH)]
InviteCode = Annotated[str, limit_text(limits.INVITE_CODE_MAX_LENGTH)]


class SignUpRequest(ApiModel):
    """Creates a team with `teamName`, or joins one with `inviteCode`."""

    email: AccountEmail
    password: Password
    name: OptionalName = None
    locale: Annotated[Locale, Field(default_factory=lambda: "en")]
    time_zone: Annotated[TimeZone, Field(default_factory=lambda: "UTC")]
    invite_code: Annotated[InviteCode | None, BlankAsNone] = None
    team_name: Annotated[TeamName | None, BlankAsNone] = None


class SignInRequest(ApiModel):
    email: Annotated[str, limit_text(limits.EMAIL_MAX_LENGTH), AfterValidator(str.lower)]
    password: EnteredPassword


class PasswordResetRequest(ApiModel):
    email: AccountEmail


class PasswordResetConfirmation(PasswordResetRequest):
    code: Annotated[str, limit_text(2 * limits.RESET_CODE_LENGTH)]
    password: Password


class Session(ApiModel):
    token: str
    member: Member
    team: OwnedTeam | Team
