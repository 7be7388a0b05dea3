"""Parallel arrays with one element per cell: the FlightFactor 757, 767 and 777."""

from functools import lru_cache

from ..screen import COLORS, COLUMN_COUNT, Row, create_row, encode_style
from ..validation import JsonObject, check_choice, check_fields
from .common import Section, Source, Values, create_glyph_table, parse_code_table

ROW_COUNT = 14
CELL_COUNT = ROW_COUNT * COLUMN_COUNT
HIDDEN_STYLE = "-"
SIZES = ("large", "small", "hidden")


def pad_cells(values: list[int]) -> list[int]:
    return values + [0] * (CELL_COUNT - len(values))


def build_sections(options: JsonObject) -> list[Section]:
    check_fields(
        options,
        "display",
        {"prefix": str, "defaultColor": str, "defaultSize": str, "inverseEffects": list[int]}
        | dict.fromkeys(["colors", "sizes", "glyphs"], dict[str, str]),
    )
    glyph_table = create_glyph_table(options["glyphs"])
    colors, sizes = parse_code_table(options["colors"]), parse_code_table(options["sizes"])
    default_color: str = options["defaultColor"]
    default_size: str = options["defaultSize"]
    for color in [*colors.values(), default_color]:
        check_choice(color, COLORS, "each color of display")
    for size in [*sizes.values(), default_size]:
        check_choice(size, SIZES, "each size of display")

    @lru_cache(maxsize=256)
    def get_style(color_code: int, size_code: int, effect_code: int) -> str:
        size = sizes.get(size_code, default_size)
        if size == "hidden":
            return HIDDEN_STYLE
        color = colors.get(color_code, default_color)
        return encode_style(color, size == "small", effect_code in options["inverseEffects"])

    def decode_section(values: Values) -> list[Row]:
        symbols, color_codes, size_codes, effect_codes = map(pad_cells, values)
        text = bytes(symbols).decode("latin-1").translate(glyph_table)
        styles = "".join(map(get_style, color_codes, size_codes, effect_codes))
        if HIDDEN_STYLE in styles:
            text = "".join(" " if style == HIDDEN_STYLE else cell for cell, style in zip(text, styles, strict=True))
            styles = styles.replace(HIDDEN_STYLE, encode_style("white"))
        return [
            create_row(text[start : start + COLUMN_COUNT], styles[start : start + COLUMN_COUNT])
            for start in range(0, CELL_COUNT, COLUMN_COUNT)
        ]

    prefix = options["prefix"]
    attribute_sources = [
        Source(f"{prefix}symbols{attribute}", CELL_COUNT, is_text=False) for attribute in ("Color", "Size", "Effects")
    ]
    return [Section([Source(f"{prefix}symbols", CELL_COUNT), *attribute_sources], decode_section)]
