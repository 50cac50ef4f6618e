"""A team that holds everything which a valid request for one operation names."""

from tests.support.api import DEFAULT_FIELDS, ApiClient, create_record, pull_cursor
from tests.support.attachments import upload_file
from tests.support.whatsapp import CUSTOMER_PHONE, ConnectedTeam

TAGS_WITHOUT_RECORDS = {"accounts", "auth", "health", "mail", "teams"}


class PreparedTeam:
    """`values` holds the team's valid value for a field or a parameter, by its name."""

    def __init__(self, api, member_api):
        self.api = api
        self.member_api = member_api
        self.chat = None
        self.record_ids = {}
        self.values = {
            "uid": member_api.member["uid"],
            "assigneeUid": member_api.member["uid"],
            "attendeeUids": [member_api.member["uid"]],
            "code": api.team["inviteCode"],
            "teamName": api.team["name"],
        }

    @classmethod
    async def prepare(cls, app, operation, mailbox):
        api = await ApiClient(app).sign_up()
        team = cls(api, await ApiClient(app).sign_up(inviteCode=api.team["inviteCode"]))
        if TAGS_WITHOUT_RECORDS.isdisjoint(operation.definition["tags"]):
            await team.add_records()
            await team.add_chat(app.state.context)
        if operation.path == "/auth/password-reset/confirm":
            await api.post("/auth/password-reset", json={"email": api.member["email"]})
            team.values["code"] = await mailbox.receive_reset_code(api.member["email"])
        return team

    async def add_records(self):
        ids = self.record_ids
        ids["attachments"] = (await upload_file(self.api))["id"]
        for record_type in DEFAULT_FIELDS:
            fields = {}
            if record_type == "contacts":
                fields = {"clientId": ids["clients"], "phone": CUSTOMER_PHONE}
            ids[record_type] = (await create_record(self.api, record_type, **fields))["id"]
        self.values |= {
            "attachmentIds": [ids["attachments"]],
            "attachmentId": ids["attachments"],
            "clientId": ids["clients"],
            "contactId": ids["contacts"],
            "projectId": ids["projects"],
            "renewedFromId": ids["contracts"],
            "seriesId": ids["events"],
            "since": await pull_cursor(self.api),
        }

    async def add_chat(self, context):
        self.chat = await ConnectedTeam.connect(self.api, context)
        await self.chat.receive()
        self.record_ids["conversations"] = (await self.chat.receive(phone="+34600000102"))["id"]
        self.chat.plan_failure()
        failed_message = await self.chat.send()
        page = await self.api.get(await self.chat.get_path("messages"), params={"limit": 1})
        self.values |= self.chat.number.get_credentials() | {
            "before": page.json()["nextCursor"],
            "hub.verify_token": (await self.api.get("/team/whatsapp")).json()["verifyToken"],
            "messageId": failed_message["id"],
        }
