import traceback

import pytest

from catalog_server import create_app
from catalog_server.config import ConfigurationError, parse_database_url


@pytest.mark.parametrize("scheme", ["postgresql", "postgres"])
def test_connects_with_either_scheme(app, database_url, scheme):
    url = database_url.replace("postgresql+psycopg", scheme)

    assert create_app({"DATABASE_URL": url}).test_client().get("/health").status_code == 200


def test_url_options_override_the_default_timeouts():
    assert parse_database_url("postgres://127.0.0.1/catalog?connect_timeout=9").query["connect_timeout"] == "9"


def test_requires_database_url():
    with pytest.raises(ConfigurationError, match="DATABASE_URL is not set"):
        create_app({})


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        ("user:s3cret@127.0.0.1/catalog", "not a valid URL"),
        ("postgres://user:s3cret/catalog", "not a valid URL"),
        ("mysql://user:s3cret@127.0.0.1/catalog", "not a PostgreSQL URL"),
        ("postgres://user:s3cret@127.0.0.1", "names no database"),
        ("postgres://user:my@s3cret@127.0.0.1/catalog", "%40"),
    ],
)
def test_refuses_an_invalid_url_without_showing_the_password(url, expected_message):
    with pytest.raises(ConfigurationError, match=expected_message) as raised:
        create_app({"DATABASE_URL": url})

    assert "s3cret" not in "".join(traceback.format_exception(raised.value))


@pytest.mark.parametrize("command", ["catalog list", "catalog withdraw 1", "db upgrade"])
def test_commands_report_a_connection_failure_in_one_line(tmp_path, command):
    app = create_app({"DATABASE_URL": f"postgres://user:s3cret@/catalog?host={tmp_path}"})

    result = app.test_cli_runner().invoke(args=command)

    assert result.exit_code == 1
    assert result.output.startswith("Error: Cannot use the database that DATABASE_URL names:")
    assert len(result.output.splitlines()) == 1
    assert "s3cret" not in result.output
