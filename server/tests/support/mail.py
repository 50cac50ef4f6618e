import re


class Mailbox:
    """Reads what the app has mailed, through the real SMTP client and the development server."""

    def __init__(self, inbox, context, job_queue):
        self.inbox = inbox
        self.context = context
        self.job_queue = job_queue

    async def receive_mails(self, recipient):
        """Run the triggered jobs, and return the mail of `recipient`, newest first."""
        await self.job_queue.run_jobs(self.context)
        return self.inbox.list_mails(recipient)

    async def receive_reset_code(self, recipient):
        mails = await self.receive_mails(recipient)
        return re.search(r"\d{4} \d{4}", mails[0].text)[0]
