"""Small models of a CDU, an LTN-92 and a CIVA, which react to key ids."""

from typing import Protocol

from lineselect.screen import COLUMN_COUNT, Row, encode_style

WHITE = encode_style("white")
LABEL = encode_style("cyan", is_small=True)
TYPED_CHARACTERS = {"DOT": ".", "SLASH": "/", "SP": " ", "PLUS_MINUS": "-", "MINUS": "-", "PLUS": "+"}
LEGS = (
    ("164°", "7NM", "SUMMA", "250/10000"),
    ("141°", "52NM", "LTJ", "290/FL240"),
    ("168°", "98NM", "DSD", ".780/FL350"),
    ("171°", "121NM", "LKV", ".780/FL350"),
    ("186°", "143NM", "FMG", ".780/FL350"),
    ("218°", "84NM", "LEGGS", "280/FL240"),
    ("229°", "46NM", "BDEGA", "250/11000"),
    ("140°", "12NM", "CORKK", "230/ 8000"),
    ("140°", "9NM", "BRIXX", "210/ 6000"),
    ("284°", "15NM", "KSFO", "145/   13"),
)
LEGS_PER_PAGE = 5


class Avionics(Protocol):
    lit_lamps: set[str]

    def press_key(self, key_id: str) -> None: ...

    def turn_knob(self, knob_id: str, step_count: int) -> None: ...

    def render_rows(self) -> list[Row]: ...


def compose_row(left: str, left_style: str = WHITE, right: str = "", right_style: str = WHITE) -> Row:
    gap_width = COLUMN_COUNT - len(right)
    return Row(left.ljust(gap_width)[:gap_width] + right, left_style * gap_width + right_style * len(right))


class Cdu:
    """Starts on a LEGS page. A left line-select key enters the scratchpad as a waypoint and lights EXEC."""

    def __init__(self) -> None:
        self.lit_lamps: set[str] = set()
        self._page_name = "LEGS"
        self._page_index = 0
        self._scratchpad = ""
        self._active_waypoints = [leg[2] for leg in LEGS]
        self._waypoints = list(self._active_waypoints)

    def press_key(self, key_id: str) -> None:
        if len(key_id) == 1 or key_id in TYPED_CHARACTERS:
            self._scratchpad = (self._scratchpad + TYPED_CHARACTERS.get(key_id, key_id))[:COLUMN_COUNT]
        elif key_id == "CLR":
            self._scratchpad = "" if self._scratchpad == "DELETE" else self._scratchpad[:-1]
        elif key_id == "DEL":
            self._scratchpad = self._scratchpad or "DELETE"
        elif key_id == "EXEC":
            self._active_waypoints = list(self._waypoints)
        elif key_id in ("PREV_PAGE", "NEXT_PAGE"):
            self._page_index = 1 - self._page_index
        elif len(key_id) == 2 and key_id[1].isdigit():
            self._select_line(key_id)
        else:
            self._page_name, self._page_index = key_id, 0
        self.lit_lamps = set() if self._waypoints == self._active_waypoints else {"exec"}

    def turn_knob(self, knob_id: str, step_count: int) -> None:
        raise ValueError(f"a CDU has no knob {knob_id}")

    def _select_line(self, key_id: str) -> None:
        leg_index = self._page_index * LEGS_PER_PAGE + int(key_id[1]) - 1
        if self._page_name != "LEGS":
            self._page_name = "LEGS" if key_id == "L1" else self._page_name
        elif key_id == "L6":
            self._waypoints = list(self._active_waypoints)
        elif key_id[0] == "L" and self._scratchpad:
            self._waypoints[leg_index] = "☐☐☐☐☐" if self._scratchpad == "DELETE" else self._scratchpad[:12]
            self._scratchpad = ""
        elif key_id[0] == "L":
            self._scratchpad = self._waypoints[leg_index]

    def render_rows(self) -> list[Row]:
        if self._page_name != "LEGS":
            rows = [compose_row(self._page_name.replace("_", " ").center(COLUMN_COUNT)), Row(), compose_row("<LEGS")]
            return [*rows, *[Row()] * 10, compose_row(self._scratchpad)]
        is_modified = bool(self.lit_lamps)
        title = f" {'MOD' if is_modified else 'ACT'} RTE 1 LEGS"
        rows = [compose_row(title, encode_style("cyan"), f"{self._page_index + 1}/2", encode_style("white", True))]
        for leg_index in range(self._page_index * LEGS_PER_PAGE, (self._page_index + 1) * LEGS_PER_PAGE):
            course, distance, _, constraint = LEGS[leg_index]
            style = encode_style("magenta") if leg_index == 0 else WHITE
            rows.append(compose_row(f" {course} {distance:>7}", LABEL))
            rows.append(compose_row(self._waypoints[leg_index], style, constraint, encode_style("green")))
        rows.append(compose_row("-" * COLUMN_COUNT, LABEL))
        rows.append(compose_row("<ERASE" if is_modified else "", WHITE, "RTE DATA>"))
        return [*rows, compose_row(self._scratchpad)]


class Ltn92:
    """Keys type into the fourth line, and ENT moves that line into the third."""

    DIGITS_BY_LETTER = dict(zip("EFGLMNSTU", "123456789", strict=True))

    def __init__(self) -> None:
        self.lit_lamps: set[str] = set()
        self._is_numeric = False
        self._waypoint = "SUMMA"
        self._entry = ""

    def press_key(self, key_id: str) -> None:
        if key_id == "A_N":
            self._is_numeric = not self._is_numeric
        elif key_id == "CLR":
            self._entry = self._entry[:-1]
        elif key_id == "ENT":
            self._waypoint, self._entry = self._entry or self._waypoint, ""
        elif key_id == "HLD":
            self.lit_lamps ^= {"alert"}
        else:
            character = self.DIGITS_BY_LETTER.get(key_id, key_id) if self._is_numeric else key_id
            self._entry = (self._entry + character)[:12]

    def turn_knob(self, knob_id: str, step_count: int) -> None:
        raise ValueError(f"an LTN-92 has no knob {knob_id}")

    def render_rows(self) -> list[Row]:
        mode = "NUMERIC" if self._is_numeric else "ALPHA"
        lines = ["N 47 26.9", "W122 18.5", f"WPT {self._waypoint}", self._entry, mode]
        return [Row(line, encode_style("green") * len(line)) for line in lines]


class Civa:
    """Starts at POS. At WPT, digits and INSERT load the latitude and then the longitude of the selected waypoint."""

    READINGS = (
        ("268.4", "487"),
        ("271.0", "3"),
        ("1.5", "5"),
        ("4726.9", "12218.5"),
        None,
        ("302", "37.2"),
        ("285", "64"),
        ("268", "0  45"),
    )

    def __init__(self) -> None:
        self.lit_lamps: set[str] = set()
        self._selector_index = 3
        self._thumbwheel = 0
        self._waypoints = [["0", "0"] for _ in range(10)]
        self._field_index = 0
        self._entry = ""
        self._from_to = "01"
        self._is_changing_leg = False

    def press_key(self, key_id: str) -> None:
        if key_id.isdigit():
            self._entry = (self._entry + key_id)[-6:]
        elif key_id == "WYPT_CHG":
            self._is_changing_leg, self._entry = True, ""
        elif key_id in ("INSERT", "CLEAR"):
            if key_id == "INSERT" and self._entry and self._is_changing_leg:
                self._from_to = self._entry.zfill(2)[-2:]
            elif key_id == "INSERT" and self._entry:
                self._waypoints[self._thumbwheel][self._field_index] = self._entry
                self._field_index = 1 - self._field_index
            self._is_changing_leg, self._entry = False, ""

    def turn_knob(self, knob_id: str, step_count: int) -> None:
        if knob_id == "SELECTOR":
            self._selector_index = min(max(self._selector_index + step_count, 0), len(self.READINGS) - 1)
        else:
            self._thumbwheel = (self._thumbwheel + step_count) % 10
        self._field_index = 0

    def render_rows(self) -> list[Row]:
        fields = list(self.READINGS[self._selector_index] or self._waypoints[self._thumbwheel])
        if self._entry and not self._is_changing_leg:
            fields[self._field_index] = self._entry
        texts = [fields[0].rjust(6), fields[1].rjust(7), " ".join(self._from_to)]
        return [Row(text, encode_style("amber") * len(text)) for text in texts]


def create_avionics(unit_type: str) -> Avionics:
    if unit_type == "ins_civa":
        return Civa()
    return Ltn92() if unit_type == "ins_ltn92" else Cdu()
