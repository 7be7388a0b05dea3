"""A UTF-8 text line and one style byte per character: X-Plane's default FMS and the Challenger 650."""

from ..screen import COLUMN_COUNT, Row, create_row, encode_style
from ..validation import JsonObject, check_fields
from .common import PLAIN_GLYPH_TABLE, Section, Source, Values, decode_line, pair_names

LARGE_BIT = 0x80
INVERSE_BIT = 0x40
FLASHING_BIT = 0x20
UNDERLINE_BIT = 0x10
COLOR_BITS = 0x0F
# Code 0 is black, which the cell format lacks, and codes 8 to 15 are undefined: these are drawn white.
COLORS_BY_CODE = {1: "cyan", 2: "red", 3: "yellow", 4: "green", 5: "magenta", 6: "amber", 7: "white"}

STYLE_TABLE = "".join(
    encode_style(COLORS_BY_CODE.get(code & COLOR_BITS, "white"), not code & LARGE_BIT, bool(code & INVERSE_BIT))
    for code in range(256)
).encode()
EFFECT_TABLE = "".join(str(bool(code & UNDERLINE_BIT) + 2 * bool(code & FLASHING_BIT)) for code in range(256)).encode()


def build_sections(options: JsonObject) -> list[Section]:
    check_fields(
        options, "display", {"text": str, "style": str}, {"lastLineIsOverlay": bool, "ignoresAttributeBits": bool}
    )
    style_mask = LARGE_BIT | COLOR_BITS if options.get("ignoresAttributeBits") else 0xFF

    def decode_row(text_values: list[int], style_values: list[int]) -> Row:
        codes = bytes([code & style_mask for code in style_values]).ljust(COLUMN_COUNT, bytes([LARGE_BIT]))
        text = decode_line(text_values, PLAIN_GLYPH_TABLE)
        return create_row(text, codes.translate(STYLE_TABLE).decode(), codes.translate(EFFECT_TABLE).decode())

    def decode_section(values: Values) -> list[Row]:
        row = decode_row(values[0], values[1])
        return [decode_row(values[2], values[3]) if len(values) > 2 and not row.text else row]

    line_sources = [
        [Source(text_name), Source(style_name, COLUMN_COUNT, is_text=False)]
        for text_name, style_name in pair_names(options["text"], options["style"])
    ]
    if options.get("lastLineIsOverlay"):
        # The message line below the scratchpad is shown in the scratchpad's row while that is blank.
        line_sources[-2:] = [[source for sources in line_sources[-2:] for source in sources]]
    return [Section(sources, decode_section) for sources in line_sources]
