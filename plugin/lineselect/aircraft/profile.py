"""The validated form of an aircraft profile."""

import re
from dataclasses import dataclass
from typing import NamedTuple

from ..decoders import build_sections
from ..decoders.common import Section
from ..validation import JsonObject, ProfileError, check_choice, check_fields, substitute_variables
from .identifiers import KEY_IDS, KNOB_IDS, LAMPS_BY_UNIT_TYPE, POSITIONS

NAME_PATTERN = re.compile(r"([\w./-]+)(?:\[([0-9]+)\])?", re.ASCII)


class DatarefElement(NamedTuple):
    """A scalar dataref, or one element of an array dataref, written `name[offset]` in a profile."""

    name: str
    offset: int = 0


class Binding(NamedTuple):
    """A key runs `command` if that resolves, and otherwise pulses every one of `datarefs`."""

    command: str | None
    datarefs: tuple[DatarefElement, ...] = ()


class Signature(NamedTuple):
    """Every non-empty field must match: all of `datarefs`, and any one item of each other field."""

    icao_codes: list[str]
    authors: list[str]
    descriptions: list[str]
    datarefs: list[str]


class AircraftOption(NamedTuple):
    """A user option of the aircraft, which must have `value` for the profile to apply."""

    dataref: str
    value: int


@dataclass(frozen=True)
class UnitProfile:
    is_optional: bool
    display: JsonObject | None
    sections: list[Section]
    lamps: dict[str, DatarefElement]
    keys: dict[str, Binding]
    knobs: dict[str, tuple[Binding, Binding]]
    """The bindings that decrease and increase each knob by one step."""


@dataclass(frozen=True)
class Profile:
    name: str
    catalog_key: str | None
    priority: int
    uses_default_fms: bool
    unit_type: str
    signatures: list[Signature]
    option: AircraftOption | None
    units: dict[str, UnitProfile]


def parse_element(text: str) -> DatarefElement:
    match = NAME_PATTERN.fullmatch(text)
    if match is None:
        raise ProfileError(f"{text!r} is not a dataref or command name, or has an undefined variable")
    return DatarefElement(match[1], int(match[2] or 0))


def parse_binding(value: str | JsonObject, template: JsonObject, context: str) -> Binding:
    """A string `value` replaces `{key}` in `template`. An object is a complete binding."""
    data = substitute_variables(template, {"key": value}) if isinstance(value, str) else value
    check_fields(data, context, {}, {"command": str, "datarefs": list[str]})
    if not data.get("command") and not data.get("datarefs"):
        raise ProfileError(f"{context} needs a command or datarefs, from its own value or from keyTemplate")
    command = parse_element(data["command"]).name if "command" in data else None
    return Binding(command, tuple(map(parse_element, data.get("datarefs", []))))


def parse_signature(data: JsonObject) -> Signature:
    field_names = ("icaoCodes", "authors", "descriptions", "datarefs")
    check_fields(data, "signatures[]", {}, dict.fromkeys(field_names, list[str]))
    return Signature(*(data.get(name, []) for name in field_names))


def parse_unit(profile_data: JsonObject, position: str) -> UnitProfile:
    position_data = profile_data["positions"][position]
    context = f"positions.{position}"
    check_fields(position_data, context, {}, {"variables": dict[str, str], "lamps": dict[str, str], "isOptional": bool})
    data = substitute_variables(
        profile_data | {"lamps": profile_data.get("lamps", {}) | position_data.get("lamps", {})},
        profile_data.get("variables", {}) | position_data.get("variables", {}),
    )
    sections = build_sections(data["display"]) if "display" in data else []
    for section in sections:
        for source in section.sources:
            parse_element(source.name)

    template = data.get("keyTemplate", {})
    keys = {
        check_choice(key_id, KEY_IDS, "each key id"): parse_binding(value, template, f"keys.{key_id}")
        for key_id, value in data.get("keys", {}).items()
    }
    key_ids_by_binding: dict[Binding, str] = {}
    for key_id, binding in keys.items():
        if key_ids_by_binding.setdefault(binding, key_id) != key_id:
            raise ProfileError(f"keys {key_ids_by_binding[binding]} and {key_id} have the same binding")

    knobs = {}
    for knob_id, knob in data.get("knobs", {}).items():
        check_fields(knob, f"knobs.{knob_id}", {"decrease": str, "increase": str})
        knobs[check_choice(knob_id, KNOB_IDS, "each knob id")] = (
            parse_binding(knob["decrease"], template, f"knobs.{knob_id}"),
            parse_binding(knob["increase"], template, f"knobs.{knob_id}"),
        )
    lamps = {
        check_choice(lamp, LAMPS_BY_UNIT_TYPE[data["unitType"]], "each lamp"): parse_element(name)
        for lamp, name in data["lamps"].items()
    }
    return UnitProfile(position_data.get("isOptional", False), data.get("display"), sections, lamps, keys, knobs)


def parse_profile(name: str, data: JsonObject) -> Profile:
    """Validates the merged JSON of the profile file `name`."""
    check_fields(
        data,
        "the profile",
        {"priority": int, "unitType": str, "signatures": list[JsonObject], "positions": dict[str, JsonObject]},
        {
            "catalogKey": str,
            "usesDefaultFms": bool,
            "option": JsonObject,
            "variables": dict[str, str],
            "display": JsonObject,
            "lamps": dict[str, str],
            "keyTemplate": JsonObject,
            "keys": dict[str, str | JsonObject],
            "knobs": dict[str, JsonObject],
        },
    )
    unit_type = check_choice(data["unitType"], LAMPS_BY_UNIT_TYPE, "unitType")
    if "display" in data and (unit_type == "ins_civa") != (data["display"].get("decoder") == "civaFields"):
        raise ProfileError("unitType ins_civa and the decoder civaFields require each other")
    for position in data["positions"]:
        check_choice(position, POSITIONS, "each position")
    if "pilot" not in data["positions"]:
        raise ProfileError("positions lacks 'pilot'")
    if "option" in data:
        check_fields(data["option"], "option", {"dataref": str, "value": int})
    return Profile(
        name=name,
        catalog_key=data.get("catalogKey"),
        priority=data["priority"],
        uses_default_fms=data.get("usesDefaultFms", False),
        unit_type=unit_type,
        signatures=[parse_signature(signature) for signature in data["signatures"]],
        option=AircraftOption(**data["option"]) if "option" in data else None,
        units={position: parse_unit(data, position) for position in POSITIONS if position in data["positions"]},
    )
