"""All fixtures are synthetic: they follow the published encodings, and none was captured from a simulator."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fake_xplane.aircraft import get_profiles
from lineselect.screen import COLUMN_COUNT, STYLE_DIGITS, Row
from lineselect.screen import encode_style as style

FMS = "sim/cockpit2/radios/indicators/fms_cdu1_"
ZIBO = "laminar/B738/fmc1/"
TOLISS = "AirbusFBW/MCDU1"
FLIGHT_FACTOR = "1-sim/cduL/display/symbols"
WHITE, GREEN, SMALL_GREEN = style("white"), style("green"), style("green", is_small=True)
# One aircraft for each distinct `display` object.
DISPLAY_AIRCRAFT_KEYS = [
    "B738",
    "CL650",
    "B738_ZIBO",
    "A319_TOLISS",
    "B744_SPARKY",
    "B757_FLIGHTFACTOR",
    "B777_FLIGHTFACTOR",
]
DISPLAY_AIRCRAFT_KEYS += ["MD11", "B733_IXEG", "B748_SSG", "B742_FELIS_LTN92", "CIVA"]


def decode_synthetic(aircraft_key, synthetic_datarefs):
    """Returns the pilot's rows for the given dataref contents. Every other dataref is empty."""
    sections = get_profiles()[aircraft_key].units["pilot"].sections
    assert set(synthetic_datarefs) <= {source.name for section in sections for source in section.sources}
    contents = {
        name: list(value.encode() if isinstance(value, str) else value) for name, value in synthetic_datarefs.items()
    }
    return [
        row
        for sources, decode, _ in sections
        for row in decode([contents.get(source.name, [])[: source.element_count] for source in sources])
    ]


class TestStyledLines:
    @staticmethod
    def decode_title(text, codes):
        return decode_synthetic("B738", {f"{FMS}text_line0": text, f"{FMS}style_line0": codes})[0]

    def test_multibyte_glyphs_take_one_cell_and_one_style_byte(self):
        row = self.decode_title("☐°←→↑↓Δ⬡◀▶A", [0x87] * 10 + [0x84])
        assert row == Row("☐°←→↑↓Δ⬡◀▶A", WHITE * 10 + GREEN)

    def test_colors(self):
        colors = ["white", "cyan", "red", "yellow", "green", "magenta", "amber", "white", "white"]
        assert self.decode_title("X" * 9, range(0x80, 0x89)).styles == "".join(map(style, colors))

    def test_size_inverse_and_effects(self):
        row = self.decode_title("ABCDE", [0x04, 0xC4, 0x94, 0xA4, 0xB4])
        assert row == Row("ABCDE", SMALL_GREEN + style("green", is_inverse=True) + GREEN * 3, "00123")

    def test_keeps_trailing_inverse_and_underlined_spaces(self):
        assert self.decode_title("A", [0x87, 0xC7, 0x97, 0xA7]).text == "A  "

    def test_stops_at_nul_and_replaces_invalid_utf8(self):
        assert self.decode_title(b"A\xffB\0OLD", []).text == "A\ufffdB"

    @pytest.mark.parametrize(("scratchpad", "expected"), [("   ", "MESSAGE"), ("KSEA", "KSEA")])
    def test_message_line_shows_while_the_scratchpad_is_blank(self, scratchpad, expected):
        rows = decode_synthetic("B738", {f"{FMS}text_line13": scratchpad, f"{FMS}text_line14": "MESSAGE"})
        assert [row.text for row in rows[13:]] == [expected]

    def test_challenger_has_15_rows_and_ignores_its_unknown_style_bits(self):
        prefix = "CL650/CDU/1/screen/"
        rows = decode_synthetic("CL650", {f"{prefix}text_line14": "AB", f"{prefix}style_line14": [0xF4, 0x04]})
        assert rows[14:] == [Row("AB", GREEN + SMALL_GREEN)]


class TestLayers:
    def test_zibo_colors_and_sizes(self):
        layers = {"L": "A", "S": " B", "G": "  C", "M": "   D", "I": "    E", "C": "\0\0\0\0\0F"}
        row = decode_synthetic("B738_ZIBO", {f"{ZIBO}Line00_{suffix}": text for suffix, text in layers.items()})[0]
        styles = [WHITE, style("white", True), GREEN, style("magenta"), style("white", False, True), style("cyan")]
        assert row == Row("ABCDEF", "".join(styles))

    def test_zibo_rows_and_glyphs(self):
        rows = decode_synthetic(
            "B738_ZIBO", {f"{ZIBO}Line03_X": "270`", f"{ZIBO}Line03_L": "**", f"{ZIBO}Line_entry": "="}
        )
        assert {index: row.text for index, row in enumerate(rows) if row.text} == {5: "270°", 6: "☐☐", 13: "*"}

    def test_inverse_words_form_one_bar_but_separate_fields_do_not(self):
        row = decode_synthetic("B738_ZIBO", {f"{ZIBO}Line01_I": " A B  C   "})[2]
        assert row == Row(" A B  C", "0ggg00g")

    def test_toliss_colors_and_glyphs(self):
        layers = {"w": "`", "g": " |", "b": "  C", "y": "   D", "a": "    E", "m": "     F"}
        row = decode_synthetic("A319_TOLISS", {f"{TOLISS}cont2{suffix}": text for suffix, text in layers.items()})[4]
        assert row == Row("°ΔCDEF", "".join(map(style, ["white", "green", "cyan", "yellow", "amber", "magenta"])))

    def test_toliss_large_covers_small_and_amber_covers_white(self):
        layers = {"scont1g": "ab", "cont1g": "A", "spw": "WHITE", "spa": "AMBER"}
        rows = decode_synthetic("A319_TOLISS", {TOLISS + name: text for name, text in layers.items()})
        assert (rows[2], rows[13]) == (Row("Ab", GREEN + SMALL_GREEN), Row("AMBER", style("amber") * 5))

    def test_toliss_symbols_have_their_own_colors(self):
        row = decode_synthetic("A319_TOLISS", {f"{TOLISS}label1s": "012345ABE"})[1]
        colors = ["cyan", "cyan", "white", "white", "amber", "amber", "cyan", "cyan", "amber"]
        assert row == Row("←→←→←→[]☐", "".join(style(color, is_small=True) for color in colors))

    @pytest.mark.parametrize(("value", "expected"), [(0, ""), (1, "↑↓"), (2, "↑"), (3, " ↓")])
    def test_toliss_scroll_arrows(self, value, expected):
        assert decode_synthetic("A319_TOLISS", {f"{TOLISS}VertSlewKeys": [value]})[13].text[22:] == expected

    def test_sparky_is_green_uppercase_with_utf8_arrows(self):
        rows = decode_synthetic(
            "B744_SPARKY", {"laminar/B747/fms3/Line02_L": "←*`", "laminar/B747/fms3/Line02_S": "xxxnm"}
        )
        assert rows[1] == Row("←☐°NM", GREEN * 3 + SMALL_GREEN * 2)


class TestCellArrays:
    def test_757_glyphs_with_nul_as_a_blank_cell(self):
        rows = decode_synthetic("B757_FLIGHTFACTOR", {FLIGHT_FACTOR: bytes(24) + b"\x1d\x1c\0\x1e\x1f^_#*"})
        assert [row.text for row in rows[:3]] == ["", "☐° ↓→↑←#*", ""]

    def test_757_colors_sizes_and_hidden_cells(self):
        datarefs = {FLIGHT_FACTOR: "ABCD", f"{FLIGHT_FACTOR}Color": [0, 4, 4, 5], f"{FLIGHT_FACTOR}Size": [0, 1, 2, 0]}
        row = decode_synthetic("B757_FLIGHTFACTOR", datarefs)[0]
        assert row == Row("AB D", GREEN + SMALL_GREEN + WHITE + style("magenta"))

    def test_777_has_other_codes_and_inverse_video(self):
        attributes = {"": "#*CD", "Color": [1, 2, 3, 4], "Size": [1, 1, 2, 1], "Effects": [0, 0, 0, 1]}
        row = decode_synthetic(
            "B777_FLIGHTFACTOR", {FLIGHT_FACTOR + name: value for name, value in attributes.items()}
        )[0]
        assert row == Row("☐°CD", WHITE + style("magenta") + SMALL_GREEN + style("cyan", is_inverse=True))


def test_coded_lines_glyphs_and_sizes():
    prefix = "Rotate/aircraft/controls/cdu_0/mcdu_line_3_"
    rows = decode_synthetic("MD11", {f"{prefix}content": "→$`AB", f"{prefix}style": [1, 2, 4, 5]})
    assert rows[3] == Row("→☐°AB", GREEN * 2 + SMALL_GREEN + GREEN * 2)


class TestMarkup:
    @staticmethod
    def decode_ixeg(**fields):
        return decode_synthetic("B733_IXEG", {f"ixeg/733/FMC/cdu1D_{name}": value for name, value in fields.items()})

    def test_ixeg_aligns_fields_without_counting_markup(self):
        rows = self.decode_ixeg(line1L_t="origin", line1L_d="####", line1R_d=b"12\xa3NM\xa4\xfe")
        assert rows[1] == Row("ORIGIN", SMALL_GREEN * 6)
        assert rows[2].text == "☐☐☐☐" + "12NM".rjust(20)
        assert rows[2].styles[-4:] == GREEN * 2 + SMALL_GREEN * 2

    @pytest.mark.parametrize(
        ("markup", "expected"),
        [(b"&A B\xa4C'", Row("A BC°", "hhh11")), (b"$$AB C`", Row("AB C°", "hh111"))],
        ids=["terminator byte", "space"],
    )
    def test_ixeg_accepts_both_published_markups(self, markup, expected):
        assert self.decode_ixeg(title=markup)[0] == expected

    def test_ssg_colors_glyphs_and_small_label_rows(self):
        rows = decode_synthetic("B748_SSG", {"SSG/UFMC/LINE_1": "[];g=;cC$;pD;iE;wF", "SSG/UFMC/LINE_2": "a"})
        styles = WHITE + GREEN + style("cyan") + style("magenta") + style("magenta", is_inverse=True) + WHITE
        assert rows[:2] == [Row("☐°CDEF", styles), Row("A", style("white", is_small=True))]

    def test_ssg_overlong_line_loses_spaces_rather_than_text(self):
        rows = decode_synthetic("B748_SSG", {"SSG/UFMC/LINE_13": "<RTE 2 LEGS      RTE DATA>"})
        assert rows[12].text == "<RTE 2 LEGS    RTE DATA>"

    def test_ltn92_has_5_rows_of_16_characters(self):
        rows = decode_synthetic("B742_FELIS_LTN92", {"B742/LTN1/display_text_line5": "0123456789ABCDEFG\0"})
        assert [row.text for row in rows] == ["", "", "", "", "0123456789ABCDEF"]


def test_civa_fields_keep_unlit_digits():
    prefix = "de/philippmuenzel/xciva/cdu/display_"
    rows = decode_synthetic(
        "CIVA", {f"{prefix}left": b"\0 12.5 \0", f"{prefix}right": "12218.50X", f"{prefix}waypoint": "1 2"}
    )
    assert [row.text for row in rows] == ["  12.5 ", "12218.50", "1 2"]


MARKUP_BYTES = st.lists(st.sampled_from(b"\0\n A;gi$&[]#\xa3\xa4\xe2\x86\x90"), max_size=100)


@pytest.mark.parametrize("aircraft_key", DISPLAY_AIRCRAFT_KEYS)
@given(data=st.data())
def test_any_dataref_content_gives_well_formed_rows(aircraft_key, data):
    sources, decode, _ = data.draw(st.sampled_from(get_profiles()[aircraft_key].units["pilot"].sections))
    text_strategy, number_strategy = st.binary(max_size=100).map(list) | MARKUP_BYTES, st.lists(st.integers(-5, 300))
    values = [
        data.draw(text_strategy if source.is_text else number_strategy)[: source.element_count] for source in sources
    ]
    for row in decode(values):
        assert len(row.text) == len(row.styles) <= COLUMN_COUNT
        assert len(row.effects) in (0, len(row.text))
        assert set(row.styles) <= {digit for code, digit in enumerate(STYLE_DIGITS) if code % 8 != 7}
        assert all(character >= " " for character in row.text)
