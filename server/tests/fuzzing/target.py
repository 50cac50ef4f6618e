from tests.fuzzing.encoding import encode_request, list_locations, replace_value
from tests.fuzzing.teams import PreparedTeam
from tests.fuzzing.valid_requests import build_valid_request

# After a success, the same request would stop at its first check.
SINGLE_USE_OPERATIONS = {
    "DELETE /account",
    "DELETE /team",
    "DELETE /team/members/{uid}",
    "POST /auth/password-reset/confirm",
    "POST /auth/signout",
    "PUT /account/password",
    "PUT /team/owner",
}


class Target:
    """Sends changed copies of an operation's valid request, as a signed-in member."""

    def __init__(self, app, mailbox, operation, variant):
        self.app, self.mailbox, self.operation, self.variant = app, mailbox, operation, variant

    async def replace_team(self):
        self.team = await PreparedTeam.prepare(self.app, self.operation, self.mailbox)

    def build_request(self):
        return build_valid_request(self.operation, self.team, self.variant)

    def list_locations(self):
        locations = list_locations(self.build_request())
        return [item for item in locations if len(item) > 1 or item == ("body",)]

    async def send(self, changes, *, is_retry=False):
        request, name = self.build_request(), str(self.operation)
        # An outer change replaces an inner one.
        for location, value in sorted(changes, key=lambda change: -len(change[0])):
            request = replace_value(request, location, value)
        app_secret = self.team.chat and self.team.chat.number.app_secret
        api = self.team.member_api if name == "DELETE /account" else self.team.api
        response = await api.request(
            **encode_request(self.operation, request, app_secret=app_secret)
        )

        # A new team resets every rate limit but the one of a changed email.
        is_limited = response.status_code == 429 and not is_retry
        if is_limited or (response.is_success and name in SINGLE_USE_OPERATIONS):
            await self.replace_team()
        return await self.send(changes, is_retry=True) if is_limited else response

    async def list_server_errors(self, change_sets):
        """Also run the jobs and read the team back, since a stored value can fail later."""
        errors = []
        for changes in change_sets:
            try:
                response = await self.send(changes)
            except Exception as error:
                errors.append(f"{changes!r:.200}: {error!r:.200}")
            else:
                if response.is_server_error:
                    errors.append(f"{changes!r:.200}: {response.text}")
        await self.app.state.context.job_queue.run_jobs(self.app.state.context)
        for path in ("/sync", "/conversations", "/exports/team"):
            if (await self.team.api.get(path)).is_server_error:
                errors.append(f"GET {path}")
        return errors
