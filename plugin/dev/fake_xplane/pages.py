"""Synthetic pages that put the most load on a decoder and on the frame encoder."""

from random import Random

from lineselect.screen import COLORS, COLUMN_COUNT, Row, encode_style

CHARACTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789/.°☐"
STYLES = [encode_style(color, is_small) for color in COLORS for is_small in (False, True)]


def create_dense_page(random: Random, row_count: int = 14) -> list[Row]:
    """Returns a page with a random character, color and size in every cell."""
    return [
        Row("".join(random.choices(CHARACTERS, k=COLUMN_COUNT)), "".join(random.choices(STYLES, k=COLUMN_COUNT)))
        for _ in range(row_count)
    ]
