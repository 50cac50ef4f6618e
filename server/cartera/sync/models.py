from sqlalchemy import BigInteger, Column, Index, Text, Uuid

from cartera.database import define_team_table

tombstones = define_team_table(
    "tombstones",
    Column("type", Text, primary_key=True),
    Column("id", Uuid, primary_key=True),
    Column("revision", BigInteger, nullable=False),
    Index(None, "team_id", "revision"),
)
