"""A team that is connected to the WhatsApp stand-in, seen from both sides."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, update

from cartera.chat.jobs import trigger_due_work
from cartera.chat.models import pending_downloads, pending_sends
from dev.whatsapp import webhooks
from dev.whatsapp.customers import CustomerMessage, receive_customer_message
from dev.whatsapp.numbers import Failure, create_number

CUSTOMER_PHONE = "+34600000101"


def get_past_time(**duration):
    return (datetime.now(UTC) - timedelta(**duration)).replace(microsecond=0)


class ConnectedTeam:
    """The stand-in sends no statuses by itself here, so that each test decides their order."""

    def __init__(self, api, context, number):
        self.api = api
        self.context = context
        self.number = number

    @classmethod
    async def connect(cls, api, context):
        number = create_number()
        number.statuses = []
        response = await api.put("/team/whatsapp", json=number.get_credentials())
        assert response.status_code == 200, response.text
        return cls(api, context, number)

    def build_message(self, **fields):
        """Return the `contacts` and `messages` of a customer's webhook."""
        return receive_customer_message(self.number, CustomerMessage(**fields))

    async def post_webhook(self, **value):
        entry = webhooks.build_entry(self.number, **value)
        request = webhooks.build_request(self.number.app_secret, entry)
        response = await self.api.post("/webhooks/whatsapp", **request)
        assert response.status_code == 200, response.text

    async def receive(self, **fields):
        """Deliver a customer's message, and return the conversation that was active last."""
        await self.post_webhook(**self.build_message(**{"text": "Hello", **fields}))
        return await self.get_conversation()

    async def post_status(self, status, *, code=None, send_index=-1):
        send = self.number.accepted_requests[send_index]
        await self.post_webhook(statuses=[webhooks.build_status(send, status, code)])

    def plan_failure(self, **fields):
        self.number.failures.append(Failure(**fields))

    async def list_conversations(self):
        return (await self.api.get("/conversations")).json()["items"]

    async def get_conversation(self):
        return (await self.list_conversations())[0]

    async def get_path(self, suffix):
        return f"/conversations/{(await self.get_conversation())['id']}/{suffix}"

    async def list_messages(self):
        return (await self.api.get(await self.get_path("messages"))).json()["items"]

    async def get_last_message(self):
        return (await self.list_messages())[0]

    async def get_last_outcome(self):
        message = await self.get_last_message()
        return message["status"], message["errorCode"]

    async def post_message(self, **fields):
        body = fields if "kind" in fields else {"kind": "text", "text": "On it", **fields}
        return await self.api.post(await self.get_path("messages"), json=body)

    async def send(self, **fields):
        """Post a message, run the worker's jobs, and return the message as it then is."""
        response = await self.post_message(**fields)
        assert response.status_code == 201, response.text
        await self.run_jobs()
        return await self.get_last_message()

    async def retry_last_message(self):
        message = await self.get_last_message()
        return await self.api.post(await self.get_path(f"messages/{message['id']}/retry"))

    def list_sent_texts(self):
        return [request["text"]["body"] for request in self.number.accepted_requests]

    async def run_jobs(self):
        await self.context.job_queue.run_jobs(self.context)

    async def expire_delays(self):
        """Make the team's backoffs and outcome timeouts due."""
        async with self.context.begin() as transaction:
            for queue in (pending_sends, pending_downloads):
                await transaction.execute(
                    update(queue)
                    .where(queue.c.team_id == UUID(self.api.team["id"]))
                    .values(next_attempt_at=func.now())
                )

    async def run_delayed_jobs(self):
        await self.expire_delays()
        await trigger_due_work(self.context)
        jobs = self.context.job_queue.jobs
        jobs[:] = [job for job in jobs if str(job[1]["team_id"]) == self.api.team["id"]]
        await self.run_jobs()
