from uuid import UUID

from cartera.attachments.schemas import Attachment
from cartera.chat.schemas import Conversation
from cartera.records.schemas import Client, Contact, Contract, Event, Project, Task, Transaction
from cartera.schemas import ApiModel
from cartera.teams.schemas import Member, Team


class SyncedRecords(ApiModel):
    teams: list[Team]
    members: list[Member]
    clients: list[Client]
    contacts: list[Contact]
    projects: list[Project]
    tasks: list[Task]
    events: list[Event]
    contracts: list[Contract]
    transactions: list[Transaction]
    attachments: list[Attachment]
    conversations: list[Conversation]


class Deletion(ApiModel):
    type: str
    id: UUID


class SyncPage(ApiModel):
    cursor: str
    has_more: bool
    records: SyncedRecords
    deletions: list[Deletion]
