"""Types and text handling that the decoders share."""

from collections.abc import Callable
from functools import cache
from string import ascii_uppercase
from typing import NamedTuple, TypeAlias

from ..screen import COLORS, COLUMN_COUNT, Row, encode_style
from ..validation import ProfileError, check_choice, expand_range

MAX_ROW_COUNT = 16
MAX_LINE_BYTE_COUNT = 4 * COLUMN_COUNT
CONTROL_CODES = frozenset([*range(0x20), *range(0x7F, 0xA0)])

Values: TypeAlias = list[list[int]]
"""The content of each source of a section. The list of an unresolved source is empty."""


class Source(NamedTuple):
    """A dataref and the number of elements to read. A text source must be a byte array."""

    name: str
    element_count: int = MAX_LINE_BYTE_COUNT
    is_text: bool = True


class Section(NamedTuple):
    """Consecutive rows that are decoded again only when one of `sources` has changed."""

    sources: list[Source]
    decode: Callable[[Values], list[Row]]
    is_scratchpad: bool = False
    """True if typed characters are known to appear in these rows."""


@cache
def parse_style(description: str) -> str:
    """Returns the style digit of a description such as "small white" or "large green inverse"."""
    size, color, flag = [*description.split(), "", "", ""][:3]
    check_choice(size, ("large", "small"), f"the size of style {description!r}")
    check_choice(color, COLORS, f"the color of style {description!r}")
    if description.split()[2:] not in ([], ["inverse"]):
        raise ProfileError(f"style {description!r} may only end with 'inverse'")
    return encode_style(color, size == "small", flag == "inverse")


def create_glyph_table(glyphs: dict[str, str], is_uppercase: bool = False) -> list[str]:
    """Returns a `str.translate` table that applies `glyphs` and blanks the other control characters.

    A list is several times faster than a dict, in which every unchanged character is a failed lookup.
    """
    table = [" " if code in CONTROL_CODES else chr(code) for code in range(256)]
    if is_uppercase:
        table[ord("a") : ord("z") + 1] = ascii_uppercase
    for character, glyph in glyphs.items():
        if len(character) != 1 or ord(character) >= len(table) or len(glyph) != 1:
            raise ProfileError(
                f"display.glyphs must map a Latin-1 character to one glyph, not {character!r} to {glyph!r}"
            )
        table[ord(character)] = glyph
    return table


PLAIN_GLYPH_TABLE = create_glyph_table({})


def decode_c_string(values: list[int]) -> str:
    """Decodes UTF-8 up to the first NUL."""
    return bytes(values).partition(b"\0")[0].decode("utf-8", "replace")


def decode_line(values: list[int], glyph_table: list[str]) -> str:
    """Decodes NUL-terminated UTF-8 to exactly COLUMN_COUNT characters."""
    return decode_c_string(values)[:COLUMN_COUNT].translate(glyph_table).ljust(COLUMN_COUNT)


def pair_names(first_template: str, second_template: str) -> list[tuple[str, str]]:
    """Expands two range templates that each name one dataref per row."""
    first_names, second_names = expand_range(first_template), expand_range(second_template)
    if len(first_names) != len(second_names) or len(first_names) > MAX_ROW_COUNT:
        raise ProfileError(f"{first_template} and {second_template} must name equally many rows, up to {MAX_ROW_COUNT}")
    return list(zip(first_names, second_names, strict=True))


def assign_rows(template: str, row_indices: list[int]) -> list[tuple[int, str]]:
    """Pairs each of `row_indices` with one name of the range `template`."""
    names = expand_range(template)
    if len(names) != len(row_indices) or not all(0 <= index < MAX_ROW_COUNT for index in row_indices):
        raise ProfileError(f"{template} needs {len(names)} rows from 0 to {MAX_ROW_COUNT - 1}, not {row_indices}")
    return list(zip(row_indices, names, strict=True))


def parse_code_table(table: dict[str, str]) -> dict[int, str]:
    """Converts the keys of a JSON object, which are always strings, to the numeric codes that they spell."""
    if not all(code.isdecimal() for code in table):
        raise ProfileError(f"the keys of {table} must be decimal numbers")
    return {int(code): value for code, value in table.items()}
