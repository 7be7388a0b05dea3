"""The `flask catalog` commands."""

from datetime import UTC
from pathlib import Path

import click
from flask.cli import AppGroup

from catalog_server.catalog_file import read_catalog_file
from catalog_server.errors import report_database_errors
from catalog_server.revisions import find_current_revision, list_revisions, publish_revision, withdraw_revision
from catalog_server.schemas import MAX_REVISION

catalog_commands = AppGroup("catalog", help="Publish, list and withdraw catalog revisions.")


def describe_current_revision() -> str:
    current = find_current_revision()
    if current is None:
        return "No revision is being served."
    return f"Serving revision {current.number} ({current.profile_count} profiles, SHA-256 {current.sha256[:12]})."


@catalog_commands.command("publish")
@click.argument("file", type=click.Path(path_type=Path))
@report_database_errors()
def run_publish(file: Path) -> None:
    """Validate FILE and publish it as a new revision."""
    catalog = read_catalog_file(file)
    outcome = "published" if publish_revision(catalog) else "is already published"
    click.echo(f"Revision {catalog['revision']} {outcome}. {describe_current_revision()}")


@catalog_commands.command("list")
@report_database_errors()
def run_list() -> None:
    """List every revision, newest first."""
    current = find_current_revision()
    click.echo("REVISION  STATUS      PROFILES  PUBLISHED (UTC)   SHA-256")
    for revision in list_revisions():
        status = "current" if revision is current else "withdrawn" if revision.withdrawn_at else "superseded"
        click.echo(
            f"{revision.number:<8}  {status:<10}  {revision.profile_count:<8}  "
            f"{revision.published_at.astimezone(UTC):%Y-%m-%d %H:%M}  {revision.sha256[:12]}"
        )


@catalog_commands.command("withdraw")
@click.argument("revision", type=click.IntRange(1, MAX_REVISION))
@report_database_errors()
def run_withdraw(revision: int) -> None:
    """Stop serving REVISION, permanently."""
    outcome = "withdrawn" if withdraw_revision(revision) else "is already withdrawn"
    click.echo(f"Revision {revision} {outcome}. {describe_current_revision()}")
