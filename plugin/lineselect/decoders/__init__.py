"""One decoder per screen encoding family. A decoder turns a profile's `display` object into sections."""

from collections.abc import Callable

from ..validation import JsonObject, check_choice
from . import cell_arrays, civa_fields, coded_lines, layers, markup, styled_lines
from .common import Section

SECTION_BUILDERS: dict[str, Callable[[JsonObject], list[Section]]] = {
    "styledLines": styled_lines.build_sections,
    "layers": layers.build_sections,
    "cellArrays": cell_arrays.build_sections,
    "codedLines": coded_lines.build_sections,
    "markup": markup.build_sections,
    "civaFields": civa_fields.build_sections,
}


def build_sections(display: JsonObject) -> list[Section]:
    """Validates `display` and returns its sections from top to bottom."""
    options = dict(display)
    decoder_name = check_choice(str(options.pop("decoder", None)), SECTION_BUILDERS, "display.decoder")
    return SECTION_BUILDERS[decoder_name](options)
