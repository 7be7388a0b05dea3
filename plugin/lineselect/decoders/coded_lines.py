"""A UTF-8 text line and one style code per character, whose meaning the profile gives: the Rotate MD-11."""

from ..screen import COLUMN_COUNT, Row, create_row
from ..validation import JsonObject, check_fields
from .common import Section, Source, Values, create_glyph_table, decode_line, pair_names, parse_code_table, parse_style


def build_sections(options: JsonObject) -> list[Section]:
    check_fields(
        options,
        "display",
        {"text": str, "style": str, "defaultStyle": str, "styles": dict[str, str], "glyphs": dict[str, str]},
    )
    glyph_table = create_glyph_table(options["glyphs"])
    default_style = parse_style(options["defaultStyle"])
    styles_by_code = {code: parse_style(text) for code, text in parse_code_table(options["styles"]).items()}

    def decode_section(values: Values) -> list[Row]:
        styles = "".join([styles_by_code.get(code, default_style) for code in values[1]])
        return [create_row(decode_line(values[0], glyph_table), styles.ljust(COLUMN_COUNT, default_style))]

    return [
        Section([Source(text_name), Source(style_name, COLUMN_COUNT, is_text=False)], decode_section)
        for text_name, style_name in pair_names(options["text"], options["style"])
    ]
