"""Queries and transactions on catalog revisions."""

import hashlib
import json
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, func, select, text
from sqlalchemy.orm import defer

from catalog_server.config import API_BIND_KEY
from catalog_server.database import CatalogRevision, db
from catalog_server.errors import CatalogError

NEWEST_FIRST = select(CatalogRevision).order_by(CatalogRevision.number.desc())
CURRENT_REVISION = NEWEST_FIRST.where(CatalogRevision.withdrawn_at.is_(None)).limit(1)
CURRENT_DOCUMENT = CURRENT_REVISION.with_only_columns(CatalogRevision.document, CatalogRevision.sha256)


def find_current_document() -> Row[str, str] | None:
    """Return `document` and `sha256` of the current revision, without the cost of a session and a transaction."""
    with db.engines[API_BIND_KEY].connect() as connection:
        return connection.execute(CURRENT_DOCUMENT).first()


def find_current_revision() -> CatalogRevision | None:
    """Return the revision that the API serves: the highest one that has not been withdrawn."""
    return db.session.scalar(CURRENT_REVISION)


def list_revisions() -> Sequence[CatalogRevision]:
    return db.session.scalars(NEWEST_FIRST.options(defer(CatalogRevision.document))).all()


def publish_revision(catalog: dict[str, Any]) -> bool:
    """Store a validated `catalog` in one transaction. Return False if it is already published."""
    number = catalog["revision"]
    document = json.dumps(catalog, ensure_ascii=False, separators=(",", ":"), sort_keys=True)
    sha256 = hashlib.sha256(document.encode()).hexdigest()

    with db.session.begin():
        # Serializes concurrent publishers. This lock mode does not block readers.
        db.session.execute(text(f"LOCK TABLE {CatalogRevision.__tablename__} IN EXCLUSIVE MODE"))
        existing = db.session.get(CatalogRevision, number)
        current = find_current_revision()
        if existing is not None:
            if existing.withdrawn_at is not None:
                raise create_conflict_error(f"Revision {number} was withdrawn, and its number cannot be reused.")
            if existing.sha256 != sha256:
                raise create_conflict_error(f"Revision {number} is already published with different content.")
            return False
        if current is not None and number < current.number:
            raise create_conflict_error(f"Revision {number} is below the current revision, {current.number}.")
        db.session.add(
            CatalogRevision(number=number, document=document, sha256=sha256, profile_count=len(catalog["profiles"]))
        )
    return True


def create_conflict_error(reason: str) -> CatalogError:
    next_number = db.session.execute(select(func.max(CatalogRevision.number))).scalar_one() + 1
    return CatalogError(f'{reason} Set "revision" to {next_number} in the file.')


def withdraw_revision(number: int) -> bool:
    """Stop serving revision `number`, permanently. Return False if it is already withdrawn."""
    with db.session.begin():
        revision = db.session.get(CatalogRevision, number, with_for_update=True)
        if revision is None:
            raise CatalogError(f"Revision {number} does not exist. `flask catalog list` shows the revisions.")
        if revision.withdrawn_at is not None:
            return False
        revision.withdrawn_at = func.now()
    return True
