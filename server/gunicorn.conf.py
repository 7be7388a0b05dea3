"""Production settings. gunicorn loads this file from the working directory."""

import logging
import os

wsgi_app = "wsgi:app"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Reports a configuration error once instead of once per worker. No database connection exists before the fork.
preload_app = True
control_socket_disable = True

# An access log that is enabled with --access-logfile holds no address or user agent.
access_log_format = "%(m)s %(U)s %(s)s %(M)sms"


def redact_invalid_request(record: logging.LogRecord) -> bool:
    """Remove the client address and the quoted request text from gunicorn's warning about a malformed request."""
    if record.getMessage().startswith("Invalid request from ip="):
        record.msg, record.args = "Invalid request", ()
    return True


logging.getLogger("gunicorn.error").addFilter(redact_invalid_request)
