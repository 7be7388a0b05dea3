"""The entry point that gunicorn and the `flask` command load."""

import sys

from catalog_server import create_app
from catalog_server.config import ConfigurationError

try:
    app = create_app()
except ConfigurationError as error:
    sys.exit(f"Error: {error}")
