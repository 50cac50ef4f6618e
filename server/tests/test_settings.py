import pytest

from cartera.database import get_namespace
from cartera.main import create_app
from cartera.settings import DatabaseSettings


@pytest.mark.parametrize("secret_key", ["", "changeme", "a" * 64])
def test_production_refuses_a_weak_secret_key(monkeypatch, secret_key):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///cartera")
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        create_app()


def test_each_database_has_its_own_redis_namespace():
    first = DatabaseSettings(database_url="postgresql:///first")
    second = DatabaseSettings(database_url="postgresql:///second")

    assert get_namespace(first) != get_namespace(second)
