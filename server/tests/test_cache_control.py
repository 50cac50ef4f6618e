import pytest


@pytest.mark.parametrize("path", ["/team", "/sync", "/conversations"])
async def test_response_is_never_cached(owner_api, path):
    response = await owner_api.get(path)

    assert (response.status_code, response.headers["cache-control"]) == (200, "no-store")
