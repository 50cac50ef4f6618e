from typing import Annotated

from cartera import limits
from cartera.schemas import ApiModel, limit_text


class DeleteTeamRequest(ApiModel):
    team_name: Annotated[str, limit_text(limits.NAME_MAX_LENGTH)]
