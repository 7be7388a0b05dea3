"""Registers an aircraft's datarefs and commands, and connects them to the avionics models.

The names come from the plugin's own profiles, so only the tests against X-Plane's name lists can find a wrong one.
"""

import re
from collections.abc import Callable
from functools import cache, partial

from lineselect.aircraft.detection import IDENTITY_SOURCES, Identity
from lineselect.aircraft.profile import Binding, Profile, UnitProfile
from lineselect.aircraft.profile_loader import load_profiles
from lineselect.screen import Row

from .api import Dataref, FakeXPlaneApi
from .avionics import create_avionics
from .encoders import encode_rows

UNKNOWN_AIRCRAFT_PREFIX = "ICAO:"
NAMES_MISSING_IN_XPLANE_11 = re.compile(
    r"sim/CDU3/|sim/.*/fms_cdu3_|sim/FMS2?/(airport|up|down|perf|fuel_pred|data|menu|key_overfly|sec_fpln|atc_comm)$"
)
XPLANE_11_TEXT_LINE_SIZE = 96
MAX_ARRAY_LENGTH = 28


@cache
def get_profiles() -> dict[str, Profile]:
    return {profile.name: profile for profile in load_profiles()[0]}


def find_profile(aircraft_key: str) -> Profile:
    """Accepts a profile name, which for a catalog aircraft is its key, or `ICAO:<code>`."""
    name = "OTHER_AIRCRAFT" if aircraft_key.startswith(UNKNOWN_AIRCRAFT_PREFIX) else aircraft_key
    if name not in get_profiles():
        raise ValueError(f"unknown aircraft {aircraft_key!r}; use ICAO:<code> or one of {', '.join(get_profiles())}")
    return get_profiles()[name]


def create_identity(aircraft_key: str) -> Identity:
    if aircraft_key.startswith(UNKNOWN_AIRCRAFT_PREFIX):
        return Identity(aircraft_key.removeprefix(UNKNOWN_AIRCRAFT_PREFIX), "", "")
    signature = find_profile(aircraft_key).signatures[0]
    return Identity(*(next(iter(texts), "") for texts in signature[:3]))


def register_identity(xp: FakeXPlaneApi, identity: Identity) -> None:
    for source, text in zip(IDENTITY_SOURCES, identity, strict=True):
        xp.register_dataref(source.name, xp.Type_Data, list(text.encode().ljust(source.element_count, b"\0")))


class FakeUnit:
    def __init__(self, xp: FakeXPlaneApi, unit_type: str, unit_profile: UnitProfile) -> None:
        self._xp = xp
        self._profile = unit_profile
        self._avionics = create_avionics(unit_type)
        self._key_datarefs: list[tuple[Dataref, int, Callable[[], None]]] = []
        self._pressed_elements: set[tuple[Dataref, int]] = set()
        self._is_redraw_due = True
        for key_id, binding in unit_profile.keys.items():
            self._register_binding(binding, partial(self._avionics.press_key, key_id))
        for knob_id, bindings in unit_profile.knobs.items():
            for step_count, binding in zip((-1, 1), bindings, strict=True):
                self._register_binding(binding, partial(self._avionics.turn_knob, knob_id, step_count))
        self.update()

    def _is_available(self, name: str) -> bool:
        return self._xp.xplane_version > 11 or not NAMES_MISSING_IN_XPLANE_11.match(name)

    def _register_binding(self, binding: Binding, operate: Callable[[], None]) -> None:
        def handle_command(phase: str) -> None:
            if phase != "end":
                operate()
                self._is_redraw_due = True

        if binding.command is not None:
            if self._is_available(binding.command):
                self._xp.register_command(binding.command, handle_command)
            return
        for name, offset in binding.datarefs:
            existing = self._xp.datarefs.get(name)
            # The second key that names a dataref shows that it is an array.
            is_array = offset > 0 or any(dataref is existing for dataref, _, _ in self._key_datarefs)
            type_mask, length = (self._xp.Type_IntArray, MAX_ARRAY_LENGTH) if is_array else (self._xp.Type_Int, 1)
            self._xp.register_dataref(name, type_mask, [0] * length, is_writable=True)
        name, offset = binding.datarefs[0]
        self._key_datarefs.append((self._xp.datarefs[name], offset, partial(handle_command, "once")))

    def update(self) -> None:
        """Runs once per frame, after the plugin: a key dataref acts on its rising edge, and the screen is redrawn."""
        for dataref, offset, operate in self._key_datarefs:
            if not dataref.values[offset]:
                self._pressed_elements.discard((dataref, offset))
            elif (dataref, offset) not in self._pressed_elements:
                self._pressed_elements.add((dataref, offset))
                operate()
        if self._is_redraw_due:
            self._is_redraw_due = False
            self.show_rows(self._avionics.render_rows())
            for lamp in self._profile.lamps:
                self.set_lamp(lamp, float(lamp in self._avionics.lit_lamps))

    def show_rows(self, rows: list[Row]) -> None:
        """Replaces the screen until the next key press."""
        contents = encode_rows(self._profile.display, rows) if self._profile.display else {}
        for name, content in contents.items():
            if not self._is_available(name):
                continue
            if isinstance(content, list):
                self._xp.register_dataref(name, self._xp.Type_IntArray if content[1:] else self._xp.Type_Int, content)
                continue
            is_fixed_size = self._xp.xplane_version == 11 and name.startswith("sim/") and "text_line" in name
            padded_content = content.ljust(XPLANE_11_TEXT_LINE_SIZE, b"\0") if is_fixed_size else content
            self._xp.register_dataref(name, self._xp.Type_Data, list(padded_content))

    def set_lamp(self, lamp: str, brightness: float) -> None:
        name, offset = self._profile.lamps[lamp]
        existing = self._xp.datarefs.get(name)
        values = existing.values if existing is not None and existing.is_good else []
        values += [0] * (offset + 1 - len(values))
        is_integer = name.startswith("sim/") or len(values) > 1
        values[offset] = round(brightness) if is_integer else brightness
        integer_type = self._xp.Type_IntArray if len(values) > 1 else self._xp.Type_Int
        self._xp.register_dataref(name, integer_type if is_integer else self._xp.Type_Float, values)


class FakeAircraft:
    def __init__(self, xp: FakeXPlaneApi, profile: Profile) -> None:
        for name in profile.signatures[0].datarefs:
            xp.register_dataref(name, xp.Type_Int, [0])
        if profile.option is not None:
            xp.register_dataref(profile.option.dataref, xp.Type_Int, [profile.option.value])
        self.units = {position: FakeUnit(xp, profile.unit_type, unit) for position, unit in profile.units.items()}

    def update(self) -> None:
        for unit in self.units.values():
            unit.update()


def unload_aircraft(xp: FakeXPlaneApi) -> None:
    """Orphans the add-on's datarefs and detaches its commands. X-Plane's own names stay."""
    for dataref in xp.datarefs.values():
        dataref.is_good = dataref.name.startswith("sim/")
    for command in xp.commands.values():
        command.handler = None
