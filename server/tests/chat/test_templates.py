import pytest

from tests.support.api import get_error
from tests.support.whatsapp import get_past_time


@pytest.fixture
async def closed_chat(team):
    await team.receive(timestamp=get_past_time(days=2))
    return team


async def list_templates(api):
    return (await api.get("/team/whatsapp/templates")).json()["items"]


async def post_template(team, name, *parameters):
    body = {"name": name, "language": "en", "parameters": parameters}
    return await team.api.post(await team.get_path("template-messages"), json=body)


async def test_member_lists_only_the_templates_that_can_be_sent(team, member_api):
    names = {template["name"] for template in await list_templates(member_api)}

    assert names == {"follow_up", "meeting_reminder", "hello"}


async def test_team_without_a_number_has_no_templates(owner_api):
    assert await list_templates(owner_api) == []


async def test_parameters_are_numbered_across_header_and_body(team):
    templates = {template["name"]: template for template in await list_templates(team.api)}

    template = templates["meeting_reminder"]
    assert template["text"].startswith("See you {{1}}\n\nHi {{2}}, our meeting starts at {{3}}.")
    assert template["parameters"][1] == {"name": "first_name", "example": "Marta"}


async def test_listing_is_cached(team):
    first_listing = await list_templates(team.api)
    team.number.has_templates = False

    assert await list_templates(team.api) == first_listing


@pytest.mark.parametrize(
    ("name", "parameters", "text"),
    [
        ("hello", [], "Hello!"),
        ("follow_up", ["{{2}}", "the\n\tlogo"], "Hi {{2}}, we have an update on the logo."),
        ("meeting_reminder", ["Friday", "Ana", "9:00"], "See you Friday\n\nHi Ana"),
    ],
)
async def test_template_goes_out_while_the_window_is_closed(closed_chat, name, parameters, text):
    await post_template(closed_chat, name, *parameters)
    await closed_chat.run_jobs()

    message = await closed_chat.get_last_message()
    assert (message["status"], message["detailType"]) == ("sent", "template")
    assert message["text"].startswith(text)


async def test_template_does_not_open_the_window(closed_chat):
    await post_template(closed_chat, "hello")

    assert get_error(await closed_chat.post_message()) == (409, "window_closed", None)


async def test_unapproved_template_is_refused(closed_chat):
    response = await post_template(closed_chat, "summer_offer")

    assert get_error(response)[:2] == (422, "template_unavailable")


async def test_missing_parameter_is_refused(closed_chat):
    response = await post_template(closed_chat, "follow_up", "Ana")

    assert get_error(response) == (422, "validation_failed", {"parameters": "invalid"})
