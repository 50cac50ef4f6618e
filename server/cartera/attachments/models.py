from sqlalchemy import BigInteger, Column, Integer, Text

from cartera.database import define_synced_table, define_timestamp

attachments = define_synced_table(
    "attachments",
    Column("name", Text, nullable=False),
    Column("mime", Text, nullable=False),
    Column("size_bytes", BigInteger, nullable=False),
    Column("duration_sec", Integer),
    Column("sha256", Text, nullable=False),
    # Not synced. The clean-up job measures from it how long a file has been unused.
    define_timestamp("last_referenced_at"),
)
