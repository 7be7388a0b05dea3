"""The SQLAlchemy extension and the models."""

from datetime import datetime

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, String, Text, func
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention={"pk": "pk_%(table_name)s"})


db = SQLAlchemy(model_class=Base)


class CatalogRevision(Base):
    """One published catalog. Only `withdrawn_at` changes after the insert."""

    __tablename__ = "catalog_revisions"

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # The response body. Text rather than JSONB keeps it byte-identical, so `sha256` is a strong ETag.
    document: Mapped[str] = mapped_column(Text)
    sha256: Mapped[str] = mapped_column(String(64))
    profile_count: Mapped[int]
    published_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())
    withdrawn_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
