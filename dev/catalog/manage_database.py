"""Creates or drops the database that DATABASE_URL names: `manage_database.py create|drop`."""

import os
import sys

from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from catalog_server.config import ConfigurationError, parse_database_url
from catalog_server.errors import describe_database_error


def run_action(action: str) -> None:
    url = parse_database_url(os.environ["DATABASE_URL"])
    engine = create_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        exists = connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": url.database})
        if action == "create" and not exists:
            connection.execute(text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"))
        elif action == "drop" and exists:
            connection.execute(text(f"DROP DATABASE {quoted_name} WITH (FORCE)"))


try:
    run_action(sys.argv[1])
except ConfigurationError as error:
    sys.exit(str(error))
except DBAPIError as error:
    sys.exit(describe_database_error(error))
