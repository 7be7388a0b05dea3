"""Serializes a screen as `cdu` or `ins` datagrams."""

import re
from collections.abc import Sequence
from functools import lru_cache

from ..aircraft.identifiers import CDU_LAMPS, INS_LAMPS
from ..screen import COLOR_MASK, COLORS, COLUMN_COUNT, INVERSE_FLAG, SMALL_FLAG, STYLE_DIGITS, Row, Screen
from ..validation import JsonObject
from .messages import MAX_DATAGRAM_BYTE_COUNT, encode_message


@lru_cache(maxsize=1024)
def encode_cell(character: str, style: str) -> bytes:
    code = STYLE_DIGITS.index(style)
    size = "S" if code & SMALL_FLAG else "L"
    color = COLORS[code & COLOR_MASK]
    return encode_message({"ch": character, "size": size, "color": color, "inverse": bool(code & INVERSE_FLAG)})


def encode_cdu_version_1(header: JsonObject, screen: Screen) -> list[bytes]:
    lamps = {lamp: lamp in screen.lit_lamps for lamp in CDU_LAMPS}
    # The parts share their header and most cells repeat, so each is serialized once and the bytes are joined.
    prefix = encode_message(header | {"ann": lamps, "of": len(screen.rows)}).removesuffix(b"}")
    datagrams = []
    for part, row in enumerate(screen.rows, start=1):
        cells = map(encode_cell, row.text.ljust(COLUMN_COUNT), row.styles.ljust(COLUMN_COUNT, STYLE_DIGITS[0]))
        datagrams.append(b'%b,"part":%d,"lines":[[%b]]}' % (prefix, part, b",".join(cells)))
    return datagrams


def encode_cdu_version_2(header: JsonObject, screen: Screen) -> list[bytes]:
    header = header | {"ann": dict.fromkeys(screen.lit_lamps, True)}
    has_effects = any(row.effects for row in screen.rows)

    def encode_part(rows: Sequence[Row], numbering: JsonObject) -> bytes:
        message = header | numbering | {"rows": [row.text for row in rows], "styles": [row.styles for row in rows]}
        if has_effects:
            message["effects"] = [row.effects.ljust(len(row.text), "0") for row in rows]
        return encode_message(message)

    row_count = len(screen.rows)
    datagrams = [encode_part(screen.rows, {})]
    while max(map(len, datagrams)) > MAX_DATAGRAM_BYTE_COUNT:
        part_count = len(datagrams) + 1
        datagrams = [
            encode_part(
                screen.rows[index * row_count // part_count : (index + 1) * row_count // part_count],
                {"part": index + 1, "of": part_count},
            )
            for index in range(part_count)
        ]
    return datagrams


def encode_ins(header: JsonObject, unit_type: str, screen: Screen) -> bytes:
    texts = [row.text for row in screen.rows]
    fields: JsonObject = {"left": "", "right": "", "wptDisplay": 0, "rows": texts}
    if unit_type == "ins_civa":
        left, right, waypoint = texts
        fields = {"left": left, "right": right, "wptDisplay": int(re.sub("[^0-9]", "", waypoint)[:2] or 0)}
    return encode_message(header | fields | {"lights": {lamp: lamp in screen.lit_lamps for lamp in INS_LAMPS}})


def encode_frame(
    *, position: str, unit_type: str, seq: int, generation: int, screen: Screen | None, protocol_version: int
) -> list[bytes]:
    """Returns the datagrams of one frame. A `screen` of None is reported as unsupported."""
    is_ins = unit_type.startswith("ins_")
    header = {"t": "ins" if is_ins else "cdu", "pos": position, "seq": seq, "generation": generation}
    if screen is None:
        return [encode_message(header | {"status": "unsupported"})]
    if is_ins:
        return [encode_ins(header, unit_type, screen)]
    return encode_cdu_version_2(header, screen) if protocol_version == 2 else encode_cdu_version_1(header, screen)
