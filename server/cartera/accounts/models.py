from sqlalchemy import Column, Table, Uuid

from cartera.database import metadata

# `id` names a deleted team whose files are still on disk. The row commits with the deletion, so
# the files go even if the process dies afterwards.
pending_file_deletions = Table(
    "pending_file_deletions", metadata, Column("id", Uuid, primary_key=True)
)
