import re

from dev.mail.inbox import inbox
from tests.faults.probes import open_chat, post_text, wait_for_last_message
from tests.support.api import PASSWORD, put_new_record
from tests.support.servers import subscribe_to_updates, wait_until

PRIVATE_TEXT = "Confidential4821"


def list_logged_values(deployment, values):
    logs = deployment.read_logs() + deployment.postgres.process.read_log()
    return [value for value in values if value in logs]


def add_failing_check(deployment, table, condition):
    """PostgreSQL quotes the whole row in the DETAIL of the resulting error."""
    deployment.postgres.execute(
        f"ALTER TABLE {table} ADD CONSTRAINT planned_failure CHECK ({condition}) NOT VALID"
    )


async def test_api_and_worker_start_and_stop_without_a_warning(deployment, api_server, worker):
    await wait_until(lambda: deployment.postgres.execute("SELECT name FROM job_runs"))

    await api_server.process.stop()
    exit_code = await worker.stop()

    assert exit_code == 0
    assert re.findall(r"(?im)^.*(?:warning|traceback| error ).*", deployment.read_logs()) == []


async def test_account_requests_log_no_credential(deployment, api_server, worker, owner_api):
    email, invite_code = owner_api.member["email"], owner_api.team["inviteCode"]

    async with subscribe_to_updates(api_server.url, owner_api.token):
        await owner_api.get(f"/join/{invite_code}")
    await owner_api.post("/auth/signin", json={"email": email, "password": PRIVATE_TEXT})
    await owner_api.post("/auth/password-reset", json={"email": email})
    await wait_until(lambda: inbox.list_mails(email))

    reset_code = re.search(r"\d{4} \d{4}", inbox.list_mails(email)[0].text)[0]
    secrets = [owner_api.token, PASSWORD, PRIVATE_TEXT, invite_code, reset_code]
    assert "GET /join/" in deployment.read_logs()
    assert list_logged_values(deployment, secrets) == []


async def test_chat_logs_no_text_or_whatsapp_secret(deployment, worker, owner_api):
    team = await open_chat(owner_api)
    verify_token = (await owner_api.get("/team/whatsapp")).json()["verifyToken"]
    handshake = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "1"}
    credentials = team.number.get_credentials()

    await owner_api.get("/webhooks/whatsapp", params=handshake)
    await team.receive(text=PRIVATE_TEXT)
    await owner_api.get("/messages", params={"query": PRIVATE_TEXT})
    team.number.revoke_token()
    await post_text(team, PRIVATE_TEXT)
    await wait_for_last_message(team, "errorCode", "token_revoked")

    secrets = [PRIVATE_TEXT, verify_token, credentials["accessToken"], credentials["appSecret"]]
    assert "GET /messages" in deployment.read_logs()
    assert list_logged_values(deployment, [*secrets, "appsecret_proof"]) == []


async def test_database_error_of_a_request_is_logged_without_its_row(deployment, owner_api):
    add_failing_check(deployment, "clients", "false")

    await put_new_record(owner_api, "clients", notes=PRIVATE_TEXT)
    await wait_until(lambda: "planned_failure" in deployment.read_logs())

    assert list_logged_values(deployment, [PRIVATE_TEXT]) == []


async def test_database_error_of_a_job_is_logged_without_its_row(deployment, worker, owner_api):
    team = await open_chat(owner_api)
    add_failing_check(deployment, "messages", "status <> 'sent'")

    await post_text(team, PRIVATE_TEXT)
    await wait_until(lambda: "planned_failure" in worker.read_log())

    assert list_logged_values(deployment, [PRIVATE_TEXT]) == []
