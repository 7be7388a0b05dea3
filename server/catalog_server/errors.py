"""Turns exceptions into JSON responses and command-line messages."""

from collections.abc import Iterator
from contextlib import contextmanager

from click import ClickException
from flask import Flask, Response, current_app, jsonify
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import DBAPIError
from werkzeug.exceptions import HTTPException, ServiceUnavailable

RETRY_AFTER_S = 5


class CatalogError(ClickException):
    """A catalog file or operation was refused. Commands print the message and exit with status 1."""


def describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable):
        return "The database has no catalog tables. Run `flask db upgrade`."
    first_line = str(error.orig).partition("\n")[0]
    return f"Cannot use the database that DATABASE_URL names: {first_line}"


@contextmanager
def report_database_errors() -> Iterator[None]:
    """Make a command print one line instead of a traceback when the database fails."""
    try:
        yield
    except DBAPIError as error:
        raise ClickException(describe_database_error(error)) from error


def handle_http_error(error: HTTPException) -> Response:
    """Replace flask-smorest's handler, which drops the exception's headers, such as Allow and Retry-After."""
    response = jsonify(code=error.code, status=error.name, message=error.description)
    response.status_code = error.code or 500
    response.headers.extend((name, value) for name, value in error.get_headers() if name != "Content-Type")
    response.cache_control.no_store = True
    return response


def handle_database_error(error: DBAPIError) -> Response:
    current_app.logger.error(describe_database_error(error))
    return handle_http_error(ServiceUnavailable("The database is unavailable.", retry_after=RETRY_AFTER_S))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(DBAPIError, handle_database_error)
