"""Fixtures on a real PostgreSQL database, created on the server of TEST_DATABASE_URL and dropped afterwards."""

import json
import os
import uuid
from pathlib import Path

import pytest
from sqlalchemy import NullPool, create_engine, delete, text

from catalog_server import create_app
from catalog_server.config import parse_database_url
from catalog_server.database import CatalogRevision, db

BUNDLED_CATALOG_PATH = Path(__file__).parents[2] / "src/core/catalog/catalog.json"
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name AND usename = current_user"
)


@pytest.fixture(scope="session")
def admin_connection():
    url = os.environ.get("TEST_DATABASE_URL")
    if not url:
        pytest.exit("Set TEST_DATABASE_URL to an existing database, with a role that can create databases.", 1)
    with create_engine(
        parse_database_url(url), isolation_level="AUTOCOMMIT", poolclass=NullPool
    ).connect() as connection:
        yield connection


@pytest.fixture(scope="session")
def database_name(admin_connection):
    name = f"lineselect_test_{uuid.uuid4().hex}"
    admin_connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
    yield name
    admin_connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def database_url(admin_connection, database_name):
    return admin_connection.engine.url.set(database=database_name).render_as_string(hide_password=False)


@pytest.fixture
def app(database_url):
    """An application on a migrated database without revisions."""
    app = create_app({"DATABASE_URL": database_url})
    with app.app_context():
        result = app.test_cli_runner().invoke(args=["db", "upgrade"])
        assert result.exit_code == 0, result.output
        db.session.execute(delete(CatalogRevision))
        db.session.commit()
    yield app
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def run_flask(app):
    return lambda *args: app.test_cli_runner().invoke(args=[str(arg) for arg in args], catch_exceptions=False)


@pytest.fixture
def catalog():
    """A mutable copy of the bundled catalog, as revision 1."""
    return {**json.loads(BUNDLED_CATALOG_PATH.read_bytes()), "revision": 1}


@pytest.fixture
def publish_bytes(run_flask, tmp_path):
    def publish(content):
        path = tmp_path / "catalog.json"
        path.write_bytes(content)
        return run_flask("catalog", "publish", path)

    return publish


@pytest.fixture
def publish_catalog(publish_bytes):
    return lambda catalog, **fields: publish_bytes(json.dumps({**catalog, **fields}).encode())


@pytest.fixture
def set_database_available(app, admin_connection, database_name):
    """Simulates an outage of the test database alone, by closing its connections and refusing new ones."""

    def set_available(is_available):
        admin_connection.execute(text(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS {is_available}"))
        if not is_available:
            admin_connection.execute(TERMINATE_CONNECTIONS, {"name": database_name})

    yield set_available
    set_available(True)
