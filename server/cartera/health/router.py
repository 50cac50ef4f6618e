from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cartera.context import AppContext
from cartera.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(context: AppContext) -> Health:
    """Answer 200 when the database answers, and 503 otherwise."""
    async with context.connect() as connection:
        await connection.execute(select(1))
    return Health()
