"""Serves the LineSelect aircraft catalog."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_smorest import Api

from catalog_server import api, cli, errors
from catalog_server.config import load_config
from catalog_server.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Build the application without connecting to the database. Raises ConfigurationError."""
    app = Flask(__name__, static_folder=None)
    app.config.update(load_config(environment))
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Api(app).register_blueprint(api.blueprint)
    errors.register_error_handlers(app)
    app.cli.add_command(cli.catalog_commands)
    return app
