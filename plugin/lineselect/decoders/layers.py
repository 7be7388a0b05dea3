"""One string dataref per row and style, drawn over each other: the Zibo 737, ToLiss and the Sparky 747."""

import re
from collections import defaultdict
from functools import partial
from itertools import compress
from typing import NamedTuple

from ..screen import COLUMN_COUNT, INVERSE_DIGITS, Row, create_row, encode_style
from ..validation import JsonObject, ProfileError, check_fields
from .common import Section, Source, Values, assign_rows, create_glyph_table, parse_style

BLANK_STYLE = encode_style("white")
SCRATCHPAD_ROW_INDEX = 13
COLUMNS = tuple(range(COLUMN_COUNT))
OPACITY_TABLE = bytes(code not in b" \0" for code in range(256))
WORD_GAP_PATTERN = re.compile(r"(?<=[^ \0]) (?=[^ \0])")
# The last two cells of the last row for each value of the `scrollIndicator` dataref.
SCROLL_ARROWS = {1: "↑↓", 2: "↑ ", 3: " ↓"}


class Layer(NamedTuple):
    source: Source
    style: str
    symbol_cells: dict[str, tuple[str, str]]
    """The glyph and style of each character that has its own, in a symbol layer."""


def parse_layer(name: str, description: str, symbols: dict[str, list[str]]) -> Layer:
    size, _, color = description.partition(" ")
    if color != "symbols":
        return Layer(Source(name), parse_style(description), {})
    cells = {character: (glyph, parse_style(f"{size} {color}")) for character, (glyph, color) in symbols.items()}
    return Layer(Source(name), parse_style(f"{size} white"), cells)


def decode_row(layers: list[Layer], glyph_table: list[str], values: Values) -> list[Row]:
    """Later layers cover earlier ones. An element of `values` beyond `layers` is the scroll indicator."""
    characters = [" "] * COLUMN_COUNT
    styles = [BLANK_STYLE] * COLUMN_COUNT
    for (_, style, symbol_cells), layer_values in zip(layers, values, strict=False):
        content = bytearray(layer_values).rstrip(b" \0")
        if not content:
            continue
        text = content.decode("utf-8", "replace")
        # Most cells of a layer are transparent, and `compress` skips them without a Python loop.
        one_byte_cells = content if content.isascii() else text.encode("ascii", "replace")
        for column in compress(COLUMNS, one_byte_cells.translate(OPACITY_TABLE)):
            character = characters[column] = text[column]
            styles[column] = style
            if character in symbol_cells:
                characters[column], styles[column] = symbol_cells[character]
        if style in INVERSE_DIGITS:
            # A single space between inverse words belongs to the same bar, unless another layer fills it.
            for gap in WORD_GAP_PATTERN.finditer(text, 0, COLUMN_COUNT):
                if characters[gap.start()] == " ":
                    styles[gap.start()] = style
    if len(values) > len(layers) and values[-1]:
        for column, arrow in enumerate(SCROLL_ARROWS.get(values[-1][0], ""), start=COLUMN_COUNT - 2):
            if arrow != " ":
                characters[column], styles[column] = arrow, BLANK_STYLE
    return [create_row("".join(characters).translate(glyph_table), "".join(styles))]


def build_sections(options: JsonObject) -> list[Section]:
    check_fields(
        options,
        "display",
        {"groups": list[JsonObject], "glyphs": dict[str, str]},
        {"symbols": dict[str, list[str]], "isUppercase": bool, "scrollIndicator": str},
    )
    symbols = options.get("symbols", {})
    if any(len(cell) != 2 or len(cell[0]) != 1 for cell in symbols.values()):
        raise ProfileError(f"each value of display.symbols must be [glyph, color], not {symbols}")
    glyph_table = create_glyph_table(options["glyphs"], options.get("isUppercase", False))

    layers_by_row: defaultdict[int, list[Layer]] = defaultdict(list)
    for group in options["groups"]:
        check_fields(group, "display.groups[]", {"name": str, "rows": list[int], "layers": dict[str, str]})
        for row_index, name in assign_rows(group["name"], group["rows"]):
            for suffix, description in group["layers"].items():
                layers_by_row[row_index].append(parse_layer(name + suffix, description, symbols))

    sections = []
    for row_index in range(max(layers_by_row, default=0) + 1):
        layers = layers_by_row[row_index]
        decode = partial(decode_row, layers, glyph_table)
        sections.append(Section([layer.source for layer in layers], decode, row_index == SCRATCHPAD_ROW_INDEX))
    if "scrollIndicator" in options:
        sections[-1].sources.append(Source(options["scrollIndicator"], 1, is_text=False))
    return sections
