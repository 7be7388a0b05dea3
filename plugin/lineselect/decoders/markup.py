"""Aligned text fields with optional inline markup: the IXEG 737, the SSG 747-8 and the LTN-92."""

import re
from collections import defaultdict
from functools import partial
from typing import NamedTuple

from ..screen import (
    COLOR_MASK,
    COLORS,
    COLUMN_COUNT,
    INVERSE_FLAG,
    SMALL_FLAG,
    STYLE_DIGITS,
    Row,
    create_row,
)
from ..validation import JsonObject, ProfileError, check_choice, check_fields
from .common import Section, Source, Values, assign_rows, create_glyph_table, parse_style

MAX_FIELD_BYTE_COUNT = 160
# The style bits that each action keeps, and those that it sets. A color ends inverse video.
STYLE_ACTIONS = {"small": (~0, SMALL_FLAG), "inverse": (~0, INVERSE_FLAG), "ignore": (~0, 0)} | {
    color: (~(COLOR_MASK | INVERSE_FLAG), index) for index, color in enumerate(COLORS)
}


class Field(NamedTuple):
    source: Source
    style_code: int
    is_right_aligned: bool


def decode_text(values: list[int]) -> str:
    content = bytes(values).partition(b"\0")[0]
    try:
        return content.decode("utf-8")
    except UnicodeDecodeError:
        return content.decode("latin-1")


def fit_width(text: str, styles: str, width: int) -> tuple[str, str]:
    """Shortens the longest runs of spaces in an overlong line, so that its right-aligned part stays visible."""
    while len(text.rstrip(" ")) > width and " " in text.rstrip(" "):
        start = max(re.finditer(" +", text.rstrip(" ")), key=lambda gap: len(gap[0])).start()
        text, styles = text[:start] + text[start + 1 :], styles[:start] + styles[start + 1 :]
    return text[:width], styles[:width]


class MarkupDecoder:
    def __init__(self, options: JsonObject) -> None:
        self._column_count: int = options.get("columnCount", COLUMN_COUNT)
        if not 1 <= self._column_count <= COLUMN_COUNT:
            raise ProfileError(f"display.columnCount must be from 1 to {COLUMN_COUNT}, not {self._column_count}")
        glyphs: dict[str, str] = options.get("glyphs", {})
        self._ligatures = {sequence: glyph for sequence, glyph in glyphs.items() if len(sequence) > 1}
        single_glyphs = {character: glyph for character, glyph in glyphs.items() if character not in self._ligatures}
        self._glyph_table = create_glyph_table(single_glyphs, options.get("isUppercase", False))
        if options.get("dropsHighBytes"):
            self._glyph_table[0x80:] = [""] * 0x80
        self._actions = {
            token: STYLE_ACTIONS[check_choice(action, STYLE_ACTIONS, f"display.tokens[{token!r}]")]
            for token, action in options.get("tokens", {}).items()
        }
        self._reset_tokens: list[str] = options.get("resetTokens", [])
        tokens = sorted([*self._actions, *self._reset_tokens], key=len, reverse=True)
        self._token_pattern = re.compile(f"({'|'.join(map(re.escape, tokens)) or '(?!)'})")

    def _decode_field(self, field: Field, values: list[int]) -> tuple[str, str]:
        markup = decode_text(values)
        for sequence, glyph in self._ligatures.items():
            markup = markup.replace(sequence, glyph)
        # Aircraft versions end a style differently: the first of `resetTokens` that the field contains applies.
        reset_token = next((token for token in self._reset_tokens if token in markup), None)
        text = styles = ""
        style_code = field.style_code
        for part in self._token_pattern.split(markup):
            if part in self._actions:
                kept_bits, set_bits = self._actions[part]
                style_code = style_code & kept_bits | set_bits
                continue
            if part == reset_token:
                style_code = field.style_code
            characters = part.translate(self._glyph_table)
            text += characters
            styles += STYLE_DIGITS[style_code] * len(characters)
        return fit_width(text, styles, self._column_count)

    def decode_row(self, fields: list[Field], values: Values) -> list[Row]:
        characters = [" "] * self._column_count
        styles = [STYLE_DIGITS[0]] * self._column_count
        for field, field_values in zip(fields, values, strict=True):
            text, field_styles = self._decode_field(field, field_values)
            start = self._column_count - len(text) if field.is_right_aligned else 0
            for column, (character, style) in enumerate(zip(text, field_styles, strict=True), start):
                if character != " " or characters[column] == " ":
                    characters[column], styles[column] = character, style
        return [create_row("".join(characters), "".join(styles))]


def build_sections(options: JsonObject) -> list[Section]:
    check_fields(
        options,
        "display",
        {"fields": list[JsonObject]},
        {"columnCount": int, "isUppercase": bool, "dropsHighBytes": bool, "resetTokens": list[str]}
        | dict.fromkeys(["tokens", "glyphs"], dict[str, str]),
    )
    decoder = MarkupDecoder(options)
    fields_by_row: defaultdict[int, list[Field]] = defaultdict(list)
    for field in options["fields"]:
        check_fields(
            field, "display.fields[]", {"name": str, "rows": list[int], "style": str}, {"labelStyle": str, "align": str}
        )
        alignment = check_choice(field.get("align", "left"), ("left", "right"), "display.fields[].align")
        for row_index, name in assign_rows(field["name"], field["rows"]):
            is_label_row = row_index % 2 == 1 and row_index < 13
            style = parse_style(field.get("labelStyle", field["style"]) if is_label_row else field["style"])
            source = Source(name, MAX_FIELD_BYTE_COUNT)
            fields_by_row[row_index].append(Field(source, STYLE_DIGITS.index(style), alignment == "right"))
    return [
        Section([field.source for field in fields], partial(decoder.decode_row, fields))
        for fields in (fields_by_row[row_index] for row_index in range(max(fields_by_row, default=0) + 1))
    ]
