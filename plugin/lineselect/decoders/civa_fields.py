"""The three ASCII displays of a CIVA, returned as the rows left, right and FROM-TO."""

from ..screen import Row, encode_style
from ..validation import JsonObject, check_fields
from .common import PLAIN_GLYPH_TABLE, Section, Source, Values

FIELD_NAMES = ("left", "right", "waypoint")
MAX_FIELD_LENGTH = 8


def decode_field(values: Values) -> list[Row]:
    # Trailing spaces are unlit digits, which determine the alignment, so they are kept.
    text = bytes(values[0]).rstrip(b"\0").decode("latin-1").translate(PLAIN_GLYPH_TABLE)
    return [Row(text, encode_style("amber") * len(text))]


def build_sections(options: JsonObject) -> list[Section]:
    check_fields(options, "display", dict.fromkeys(FIELD_NAMES, str))
    return [Section([Source(options[name], MAX_FIELD_LENGTH)], decode_field) for name in FIELD_NAMES]
