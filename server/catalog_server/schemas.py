"""The catalog format. It validates published files, and openapi.json and the app's schemas are generated from it.

`Meta.unknown = EXCLUDE` leaves the objects open in OpenAPI, so installed apps ignore fields that are added later.
Publishing loads every level with `unknown=RAISE` to catch misspelt field names.
"""

import unicodedata
from collections.abc import Callable
from typing import Any

from marshmallow import EXCLUDE, RAISE, Schema, ValidationError, fields, validate, validates_schema

POSITIONS = ("pilot", "copilot", "engineer")
UNIT_TYPES = ("fmc", "mcdu", "ins_civa", "ins_ltn92")
SUPPORT_LEVELS = ("supported", "experimental", "unsupported")
TIERS = ("free", "plus", "pro")
MAX_TEXT_LENGTH = 64
MAX_REVISION = 2**31 - 1


def validate_text(text: str) -> None:
    if not text.isprintable() or text != text.strip():
        raise ValidationError(f"Must be printable text without leading or trailing spaces, got {text!r}.")
    if not unicodedata.is_normalized("NFC", text):
        raise ValidationError(f"Must use precomposed characters (Unicode NFC), got {text!a}.")


def create_text_field(description: str, pattern: str | None = None) -> fields.String:
    validators: list[Callable[[str], object]] = [validate.Length(min=1, max=MAX_TEXT_LENGTH), validate_text]
    if pattern is not None:
        validators.append(validate.Regexp(pattern, error="Must match {regex}, got {input!r}."))
    return fields.String(required=True, validate=validators, metadata={"description": description})


def create_choice_field(choices: tuple[str, ...], *, required: bool = True) -> fields.String:
    validator = validate.OneOf(choices, error="Must be one of {choices}, got {input!r}.")
    return fields.String(required=required, validate=validator)


class UnitTypesSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    pilot = create_choice_field(UNIT_TYPES)
    copilot = create_choice_field(UNIT_TYPES, required=False)
    engineer = create_choice_field(UNIT_TYPES, required=False)


class AircraftProfileSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    key = create_text_field("The aircraft key that the plugin reports.", pattern="^[A-Z0-9_]+$")
    display_name = create_text_field("The name that the app shows.")
    developer = create_text_field("The maker of the simulator aircraft.")
    support_level = create_choice_field(SUPPORT_LEVELS)
    layout_id = create_text_field("A key layout of the app.", pattern="^[a-z][A-Za-z0-9]*$")
    positions = fields.List(create_choice_field(POSITIONS), required=True, validate=validate.Length(min=1))
    unit_types = fields.Nested(UnitTypesSchema, required=True, unknown=RAISE)
    tier_required = create_choice_field(TIERS)

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        """Use camelCase names in JSON."""
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)

    @validates_schema
    def validate_positions(self, profile: dict[str, Any], **_: Any) -> None:
        positions, unit_types = profile["positions"], profile["unit_types"]
        if len(set(positions)) < len(positions):
            raise ValidationError(f"Must not repeat a position, got {', '.join(positions)}.", "positions")
        if set(positions) != set(unit_types):
            raise ValidationError(
                f"Must have one entry for each of positions ({', '.join(positions)}), got {', '.join(unit_types)}.",
                "unitTypes",
            )


class CatalogSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    revision = fields.Integer(required=True, strict=True, validate=validate.Range(min=1, max=MAX_REVISION))
    profiles = fields.List(
        fields.Nested(AircraftProfileSchema, unknown=RAISE), required=True, validate=validate.Length(min=1)
    )

    @validates_schema
    def validate_unique_keys(self, catalog: dict[str, Any], **_: Any) -> None:
        first_indexes: dict[str, int] = {}
        errors = {}
        for index, profile in enumerate(catalog["profiles"]):
            first_index = first_indexes.setdefault(profile["key"], index)
            if first_index != index:
                errors[index] = {"key": [f"Duplicates the key of profiles[{first_index}]."]}
        if errors:
            raise ValidationError({"profiles": errors})


class HealthSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    status = create_choice_field(("ok",))
