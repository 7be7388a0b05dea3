"""Reads and validates a catalog file."""

import json
from collections import Counter
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from marshmallow import RAISE, ValidationError
from marshmallow.exceptions import SCHEMA

from catalog_server.errors import CatalogError
from catalog_server.schemas import CatalogSchema

MAX_FILE_BYTES = 1_000_000


def read_catalog_file(path: Path) -> dict[str, Any]:
    """Return the catalog in `path`, or raise a CatalogError that names the location of each problem."""
    path = path.absolute()
    try:
        with path.open("rb") as file:
            content = file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise CatalogError(f"Cannot read {path}: {error.strerror}.") from error
    if len(content) > MAX_FILE_BYTES:
        raise CatalogError(f"{path} is larger than the limit of 1 MB ({MAX_FILE_BYTES:,} bytes).")

    catalog = parse_json_object(content, path)
    try:
        CatalogSchema().load(catalog, unknown=RAISE)
    except ValidationError as error:
        problems = "".join(f"\n  {problem}" for problem in describe_problems(error.messages, catalog))
        raise CatalogError(f"{path} is not a valid catalog:{problems}") from error
    return catalog


def parse_json_object(content: bytes, path: Path) -> dict[str, Any]:
    try:
        value = json.loads(content, object_pairs_hook=build_unique_object)
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise CatalogError(f"{path} is not valid UTF-8 at line {line_number}. Save it as UTF-8.") from error
    except (ValueError, RecursionError) as error:
        raise CatalogError(f"{path} is not valid JSON: {error}") from error
    if not isinstance(value, dict):
        raise CatalogError(f'{path} must contain one JSON object with "revision" and "profiles".')
    return value


def build_unique_object(pairs: list[tuple[str, Any]]) -> dict[str, Any]:
    """Refuse a repeated member name, of which json.loads would silently keep the last value."""
    members = dict(pairs)
    if len(members) < len(pairs):
        [(repeated_name, _)] = Counter(name for name, _ in pairs).most_common(1)
        owner = f"profile {members['key']}" if "key" in members else f"the object with {', '.join(members)}"
        raise ValueError(f'the field "{repeated_name}" is repeated in {owner}.')
    return members


def describe_problems(messages: Any, catalog: dict[str, Any]) -> Iterator[str]:
    """Yield lines such as `profiles[3] (C750): unitTypes.pilot: Must be one of ...`."""
    for field_path, message in flatten_messages(messages):
        match field_path:
            case ("profiles", int(index), *profile_path):
                profile = catalog["profiles"][index]
                key = profile.get("key") if isinstance(profile, dict) else None
                profile_label = f"profiles[{index}] ({key})" if key else f"profiles[{index}]"
                parts = [profile_label, ".".join(map(str, profile_path)), message]
            case _:
                parts = [".".join(map(str, field_path)), message]
        yield ": ".join(part for part in parts if part)


def flatten_messages(
    messages: Any, field_path: tuple[str | int, ...] = ()
) -> Iterator[tuple[tuple[str | int, ...], str]]:
    if isinstance(messages, dict):
        for name, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, field_path if name == SCHEMA else (*field_path, name))
    else:
        yield from ((field_path, message) for message in messages)
