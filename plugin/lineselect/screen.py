"""The cell format between every decoder and the wire: parallel strings with one character per cell."""

from typing import NamedTuple

COLORS = ("white", "green", "cyan", "magenta", "amber", "red", "yellow")
STYLE_DIGITS = "0123456789abcdefghijklmnopqrstuv"
COLOR_MASK = 7
SMALL_FLAG = 8
INVERSE_FLAG = 16
INVERSE_DIGITS = frozenset(STYLE_DIGITS[INVERSE_FLAG:])
COLUMN_COUNT = 24


class Row(NamedTuple):
    """`styles` is as long as `text`. So is `effects`, unless no cell has an effect, when it is empty."""

    text: str = ""
    styles: str = ""
    effects: str = ""


class Screen(NamedTuple):
    rows: tuple[Row, ...]
    lit_lamps: tuple[str, ...] = ()


def encode_style(color: str, is_small: bool = False, is_inverse: bool = False) -> str:
    return STYLE_DIGITS[COLORS.index(color) + SMALL_FLAG * is_small + INVERSE_FLAG * is_inverse]


def create_row(text: str, styles: str, effects: str = "") -> Row:
    """Returns the row without its trailing blank cells. An inverse or underlined space is not blank."""
    length = len(text.rstrip(" "))
    if effects or not INVERSE_DIGITS.isdisjoint(styles[length:]):
        for index in range(length, len(text)):
            if styles[index] in INVERSE_DIGITS or effects[index : index + 1] in ("1", "3"):
                length = index + 1
    effects = effects[:length]
    return Row(text[:length], styles[:length], effects if effects.strip("0") else "")
