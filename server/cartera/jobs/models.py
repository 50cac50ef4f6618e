from sqlalchemy import Column, Table, Text

from cartera.database import define_timestamp, metadata

job_runs = Table(
    "job_runs",
    metadata,
    Column("name", Text, primary_key=True),
    define_timestamp("started_at"),
)
