"""Runs Alembic on the application's database, for the `flask db` commands."""

from logging.config import fileConfig

from alembic import context

from catalog_server.database import Base, db
from catalog_server.errors import report_database_errors

assert context.config.config_file_name is not None
fileConfig(context.config.config_file_name, disable_existing_loggers=False)

with report_database_errors(), db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
