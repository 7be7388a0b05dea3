"""The id by which the app recognises this installation at any address."""

import uuid
from contextlib import suppress
from pathlib import Path

from .logger import Logger

INSTALLATION_ID_FILE_NAME = "LineSelect.id"


def load_installation_id(directory: Path, host_name: str, logger: Logger) -> str:
    """Returns the id stored in `directory`, and stores a new one if it is missing or damaged."""
    path = directory / INSTALLATION_ID_FILE_NAME
    with suppress(OSError, ValueError):
        return str(uuid.UUID(path.read_text(encoding="ascii").strip()))
    installation_id = str(uuid.uuid4())
    try:
        directory.mkdir(parents=True, exist_ok=True)
        path.write_text(f"{installation_id}\n", encoding="ascii")
    except OSError as error:
        logger.log(f"Cannot write {path}: {error.strerror}. The installation id is derived from the computer's name.")
        return str(uuid.uuid5(uuid.NAMESPACE_URL, ascii((host_name, str(directory)))))
    return installation_id
