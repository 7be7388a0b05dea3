"""Writes rows as an aircraft's datarefs: the inverse of each decoder.

`bytes` is a byte array dataref and a list is an int array. A style that the aircraft lacks becomes the nearest one.
"""

from collections.abc import Callable
from typing import TypeAlias

from lineselect.decoders.common import assign_rows, pair_names, parse_style
from lineselect.screen import COLOR_MASK, COLORS, COLUMN_COUNT, INVERSE_FLAG, SMALL_FLAG, STYLE_DIGITS, Row
from lineselect.validation import JsonObject

Contents: TypeAlias = dict[str, bytes | list[int]]

DEFAULT_FMS_COLOR_CODES = {"cyan": 1, "red": 2, "yellow": 3, "green": 4, "magenta": 5, "amber": 6, "white": 7}


def get_row(rows: list[Row], index: int) -> tuple[str, list[int]]:
    """Returns the text and the style codes of a row, padded to the full width."""
    row = rows[index] if index < len(rows) else Row()
    return row.text.ljust(COLUMN_COUNT), [STYLE_DIGITS.index(digit) for digit in row.styles.ljust(COLUMN_COUNT, "0")]


def encode_glyphs(text: str, display: JsonObject) -> str:
    return text.translate({ord(glyph): source for source, glyph in display.get("glyphs", {}).items()})


def find_code(table: dict[str, str], value: str) -> int:
    return next((int(code) for code, item in table.items() if item == value), 0)


def encode_styled_lines(display: JsonObject, rows: list[Row]) -> Contents:
    contents: Contents = {}
    for index, (text_name, style_name) in enumerate(pair_names(display["text"], display["style"])):
        text, codes = get_row(rows, index)
        contents[text_name] = text.encode()
        contents[style_name] = bytes(
            DEFAULT_FMS_COLOR_CODES[COLORS[code & COLOR_MASK]]
            | (0 if code & SMALL_FLAG else 0x80)
            | (0x40 if code & INVERSE_FLAG else 0)
            for code in codes
        )
    return contents


def encode_coded_lines(display: JsonObject, rows: list[Row]) -> Contents:
    contents: Contents = {}
    for index, (text_name, style_name) in enumerate(pair_names(display["text"], display["style"])):
        text, codes = get_row(rows, index)
        contents[text_name] = encode_glyphs(text, display).encode()
        contents[style_name] = [4 if code & SMALL_FLAG else 1 for code in codes]
    return contents


def encode_cell_arrays(display: JsonObject, rows: list[Row]) -> Contents:
    padded_rows = [get_row(rows, index) for index in range(14)]
    text = "".join(text for text, _ in padded_rows)
    codes = [code for _, row_codes in padded_rows for code in row_codes]
    name = f"{display['prefix']}symbols"
    return {
        name: encode_glyphs(text, display).replace(" ", "\0").encode("latin-1", "replace"),
        f"{name}Color": [find_code(display["colors"], COLORS[code & COLOR_MASK]) for code in codes],
        f"{name}Size": [find_code(display["sizes"], "small" if code & SMALL_FLAG else "large") for code in codes],
        f"{name}Effects": [1 if code & INVERSE_FLAG else 0 for code in codes],
    }


def find_nearest_layer(names_by_code: dict[int, str], code: int) -> str:
    """A difference in inverse video outweighs one in size, and that outweighs one in color."""
    return names_by_code[min(names_by_code, key=lambda other: ((other ^ code) & ~COLOR_MASK, other != code))]


def encode_layers(display: JsonObject, rows: list[Row]) -> Contents:
    cells_by_name: dict[str, list[str]] = {}
    layers_by_row: dict[int, dict[int, str]] = {}
    for group in display["groups"]:
        for index, name in assign_rows(group["name"], group["rows"]):
            for suffix, description in group["layers"].items():
                cells_by_name[name + suffix] = [" "] * COLUMN_COUNT
                if not description.endswith("symbols"):
                    layers_by_row.setdefault(index, {})[STYLE_DIGITS.index(parse_style(description))] = name + suffix
    for index, names_by_code in layers_by_row.items():
        text, codes = get_row(rows, index)
        for column, character in enumerate(encode_glyphs(text, display)):
            cells_by_name[find_nearest_layer(names_by_code, codes[column])][column] = character
    contents: Contents = {name: "".join(cells).encode() for name, cells in cells_by_name.items()}
    if "scrollIndicator" in display:
        contents[display["scrollIndicator"]] = [0]
    return contents


def encode_markup(display: JsonObject, rows: list[Row]) -> Contents:
    """Writes each row into its left-aligned field, with a color token at each change of color where there is one."""
    tokens_by_action = {action: token for token, action in display.get("tokens", {}).items()}
    contents: Contents = {}
    for field in display["fields"]:
        for index, name in assign_rows(field["name"], field["rows"]):
            text, codes = get_row(rows, index)
            markup, previous_color = "", "white"
            for character, code in zip(text.rstrip(), codes, strict=False):
                color = COLORS[code & COLOR_MASK]
                markup += tokens_by_action.get(color, "") if color != previous_color else ""
                markup += encode_glyphs(character, display)
                previous_color = color
            contents[name] = b"" if field.get("align") == "right" else markup.encode("latin-1", "replace") + b"\0"
    return contents


def encode_civa_fields(display: JsonObject, rows: list[Row]) -> Contents:
    names = [display["left"], display["right"], display["waypoint"]]
    return {name: row.text.encode().ljust(8, b"\0") for name, row in zip(names, rows, strict=True)}


ENCODERS: dict[str, Callable[[JsonObject, list[Row]], Contents]] = {
    "styledLines": encode_styled_lines,
    "codedLines": encode_coded_lines,
    "cellArrays": encode_cell_arrays,
    "layers": encode_layers,
    "markup": encode_markup,
    "civaFields": encode_civa_fields,
}


def encode_rows(display: JsonObject, rows: list[Row]) -> Contents:
    return ENCODERS[display["decoder"]](display, rows)
