import json

from hypothesis import given
from hypothesis import strategies as st

from lineselect.protocol.frames import encode_frame
from lineselect.screen import COLORS, Row, Screen, create_row, encode_style

STYLES = st.tuples(st.sampled_from(COLORS), st.booleans(), st.booleans())
CELLS = st.tuples(st.sampled_from(' A"\\☐°𝄞'), STYLES, st.sampled_from("0000123"))
GRIDS = st.lists(st.lists(CELLS, max_size=24), min_size=1, max_size=16)


def encode(screen, protocol_version=2, unit_type="fmc"):
    return encode_frame(
        position="pilot", unit_type=unit_type, seq=7, generation=9, screen=screen, protocol_version=protocol_version
    )


def create_screen(grid):
    return Screen(
        tuple(
            Row(
                "".join(character for character, _, _ in cells),
                "".join(encode_style(*style) for _, style, _ in cells),
                "".join(effect for _, _, effect in cells),
            )
            for cells in grid
        )
    )


def test_style_digit_follows_the_protocol():
    assert [encode_style("white"), encode_style("cyan", True), encode_style("yellow", True, True)] == ["0", "a", "u"]


def test_version_2_frame():
    (datagram,) = encode(Screen((create_row("A☐  ", "0400"), Row()), ("exec",)))
    expected = (
        '{"t":"cdu","pos":"pilot","seq":7,"generation":9,"ann":{"exec":true},"rows":["A☐",""],"styles":["04",""]}'
    )
    assert datagram.decode() == expected


def test_version_2_effects_are_parallel_to_every_row():
    (datagram,) = encode(Screen((Row("AB", "00", "02"), Row("C", "0"))))
    assert json.loads(datagram)["effects"] == ["02", "0"]


def test_version_2_splits_a_large_frame_into_numbered_parts():
    datagrams = encode(Screen((Row("☐" * 24, "4" * 24, "1" * 24),) * 15, ("msg",)))
    parts = list(map(json.loads, datagrams))
    assert [(part["part"], part["of"], part["seq"], part["ann"]) for part in parts] == [
        (1, 2, 7, {"msg": True}),
        (2, 2, 7, {"msg": True}),
    ]


@given(GRIDS, st.integers(1, 16))
def test_version_2_parts_fit_a_datagram_and_restore_the_screen(grid, repeat_count):
    screen = create_screen((grid * repeat_count)[:16])
    datagrams = encode(screen)
    assert max(map(len, datagrams)) <= 1472
    rows = [
        Row(*cells)
        for part in map(json.loads, datagrams)
        for cells in zip(part["rows"], part["styles"], part.get("effects", [""] * len(part["rows"])), strict=True)
    ]
    assert tuple(rows) == screen.rows


@given(GRIDS)
def test_version_1_sends_each_row_as_24_cell_objects(grid):
    parts = list(map(json.loads, encode(create_screen(grid), protocol_version=1)))
    assert [(part["part"], part["of"]) for part in parts] == [(index + 1, len(grid)) for index in range(len(grid))]
    for part, cells in zip(parts, grid, strict=True):
        padded_cells = cells + [(" ", ("white", False, False), "0")] * (24 - len(cells))
        expected = [
            {"ch": character, "size": "S" if is_small else "L", "color": color, "inverse": is_inverse}
            for character, (color, is_small, is_inverse), _ in padded_cells
        ]
        assert part["lines"] == [expected]
        assert part["ann"] == dict.fromkeys(["exec", "msg", "dspy", "fail", "ofst"], False)


def test_civa_frame_has_fields_and_from_to():
    (datagram,) = encode(Screen((Row("4726.9"), Row("12218.5"), Row("1 2"))), unit_type="ins_civa")
    frame = json.loads(datagram)
    assert (frame["t"], frame["left"], frame["right"], frame["wptDisplay"]) == ("ins", "4726.9", "12218.5", 12)
    assert "rows" not in frame


def test_ltn92_frame_has_rows_and_lights():
    (datagram,) = encode(Screen((Row("POS"),) * 5, ("warn",)), protocol_version=1, unit_type="ins_ltn92")
    frame = json.loads(datagram)
    assert (frame["rows"], frame["left"], frame["right"]) == (["POS"] * 5, "", "")
    assert [lamp for lamp, is_lit in frame["lights"].items() if is_lit] == ["warn"]
