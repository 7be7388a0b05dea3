"""Flask configuration from environment variables."""

from collections.abc import Mapping

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

API_BIND_KEY = "api"
DRIVER_NAME = "postgresql+psycopg"
ACCEPTED_SCHEMES = ("postgresql", "postgres", DRIVER_NAME)
EXPECTED_FORMAT = "Expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE."

# An unreachable database must fail a request before the app's 10 s timeout. Query parameters of the URL override these.
DEFAULT_CONNECTION_OPTIONS = {"connect_timeout": "3", "tcp_user_timeout": "3000"}


class ConfigurationError(Exception):
    """An environment variable is missing or invalid. The message never quotes its value."""


def parse_database_url(text: str) -> URL:
    """Convert a libpq-style URL to a SQLAlchemy URL for psycopg 3."""
    if not text:
        raise ConfigurationError(f"DATABASE_URL is not set. {EXPECTED_FORMAT}")
    if text.count("@") > 1:
        # The rest of the password would be parsed as the host name, which connection errors quote.
        raise ConfigurationError('DATABASE_URL contains more than one "@". Write it as %40 in a user name or password.')
    try:
        url = make_url(text)
    except (ArgumentError, ValueError):
        raise ConfigurationError(f"DATABASE_URL is not a valid URL. {EXPECTED_FORMAT}") from None
    if url.drivername not in ACCEPTED_SCHEMES:
        raise ConfigurationError(f"DATABASE_URL is not a PostgreSQL URL. {EXPECTED_FORMAT}")
    if not url.database:
        raise ConfigurationError(f"DATABASE_URL names no database. {EXPECTED_FORMAT}")
    return url.set(drivername=DRIVER_NAME, query={**DEFAULT_CONNECTION_OPTIONS, **url.query})


def load_config(environment: Mapping[str, str]) -> dict[str, object]:
    url = parse_database_url(environment.get("DATABASE_URL", "").strip())
    return {
        "SQLALCHEMY_DATABASE_URI": url,
        # A request runs one SELECT, so autocommit saves its BEGIN and ROLLBACK round trips.
        # pool_pre_ping replaces connections that a database restart has closed.
        "SQLALCHEMY_BINDS": {API_BIND_KEY: {"url": url, "isolation_level": "AUTOCOMMIT", "pool_pre_ping": True}},
        "API_TITLE": "LineSelect aircraft catalog",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }
