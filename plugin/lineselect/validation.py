"""Checks and name templates that the profile loader and the decoders share."""

import re
from collections.abc import Collection
from typing import Any, TypeAlias, get_args, get_origin

JsonObject: TypeAlias = dict[str, Any]

RANGE_PATTERN = re.compile(r"\{(?:([0-9]+)\.\.([0-9]+)|([A-Z])\.\.([A-Z]))\}")


class ProfileError(ValueError):
    """An aircraft profile is invalid."""


def matches_type(value: Any, expected_type: Any) -> bool:
    """Supports the JSON scalar types, `list[T]`, `dict[str, T]` and unions of these."""
    origin, arguments = get_origin(expected_type), get_args(expected_type)
    if origin is None:
        return expected_type is Any or type(value) is expected_type
    if origin is list:
        return isinstance(value, list) and all(matches_type(item, arguments[0]) for item in value)
    if origin is dict:
        return isinstance(value, dict) and all(matches_type(item, arguments[1]) for item in value.values())
    return any(matches_type(value, argument) for argument in arguments)


def check_fields(data: JsonObject, context: str, required: JsonObject, optional: JsonObject | None = None) -> None:
    """Raises ProfileError unless `data` has exactly the fields, with the types, of `required` and `optional`."""
    field_types = required | (optional or {})
    for name in required:
        if name not in data:
            raise ProfileError(f"{context} lacks the field {name!r}")
    for name, value in data.items():
        if name not in field_types:
            raise ProfileError(f"{context} has the unknown field {name!r}")
        if not matches_type(value, field_types[name]):
            raise ProfileError(f"{context}.{name} must be of type {field_types[name]}, not {value!r}")


def check_choice(value: str, choices: Collection[str], context: str) -> str:
    if value not in choices:
        raise ProfileError(f"{context} must be one of {', '.join(choices)}, not {value!r}")
    return value


def expand_range(template: str) -> dict[str, str]:
    """Maps each name that `template` denotes to its range item: `L{1..2}` gives `{"L1": "1", "L2": "2"}`.

    A leading zero, as in `{01..14}`, pads every item. A template without a range denotes itself.
    """
    match = RANGE_PATTERN.search(template)
    if match is None:
        return {template: ""}
    if match[1]:
        items = [str(number).zfill(len(match[1])) for number in range(int(match[1]), int(match[2]) + 1)]
    else:
        items = [chr(code) for code in range(ord(match[3]), ord(match[4]) + 1)]
    return {template.replace(match[0], item): item for item in items}


def substitute_variables(value: Any, variables: dict[str, str]) -> Any:
    """Replaces `{name}` in every string value of a JSON structure."""
    if isinstance(value, str):
        for name, replacement in variables.items():
            value = value.replace(f"{{{name}}}", replacement)
        return value
    if isinstance(value, list):
        return [substitute_variables(item, variables) for item in value]
    if isinstance(value, dict):
        return {name: substitute_variables(item, variables) for name, item in value.items()}
    return value
