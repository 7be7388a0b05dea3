"""A profile with its names resolved in the running simulator."""

from dataclasses import dataclass
from functools import partial

from ..decoders.common import Source
from ..system import XPlaneApi
from .datarefs import Reader, UnresolvedNames, find_reader, find_writer
from .detection import Identity
from .display import Display, SectionReader
from .identifiers import CHARACTER_KEY_IDS, KEY_IDS, KNOB_IDS
from .keys import CommandKey, DatarefKey, Key
from .profile import Binding, Profile, UnitProfile


@dataclass(frozen=True)
class Unit:
    display: Display | None
    """None if the screen cannot be read."""
    keys: dict[str, Key]
    knobs: dict[str, tuple[Key, Key]]

    def find_scratchpad_keys(self) -> set[Key]:
        """Returns the keys whose result is known to appear in the scratchpad."""
        if self.display is None or not self.display.has_scratchpad:
            return set()
        return {key for key_id, key in self.keys.items() if key_id in CHARACTER_KEY_IDS}


class LoadedAircraft:
    def __init__(self, xp: XPlaneApi, profile: Profile, identity: Identity) -> None:
        self._xp = xp
        self.profile = profile
        self.identity = identity
        self.key = profile.catalog_key or f"ICAO:{identity.icao_code}"
        self.unresolved_names = UnresolvedNames()
        self.units: dict[str, Unit] = {}
        for position, unit_profile in profile.units.items():
            display = self._resolve_display(unit_profile)
            if display is not None or not unit_profile.is_optional:
                self.units[position] = Unit(display, *self._resolve_controls(unit_profile))
        available_ids = {control_id for unit in self.units.values() for control_id in (*unit.keys, *unit.knobs)}
        self.unavailable_key_ids = [key_id for key_id in (*KEY_IDS, *KNOB_IDS) if key_id not in available_ids]

    def _resolve_reader(self, source: Source) -> Reader | None:
        return self.unresolved_names.resolve(f"dataref {source.name}", partial(find_reader, self._xp, source))

    def _resolve_display(self, unit_profile: UnitProfile) -> Display | None:
        sections = unit_profile.sections
        readers = {source: self._resolve_reader(source) for section in sections for source in section.sources}
        if not any(reader and source.is_text for source, reader in readers.items()):
            return None
        lamp_readers = {
            lamp: reader
            for lamp, element in unit_profile.lamps.items()
            if (reader := self._resolve_reader(Source(element.name, element.offset + 1, is_text=False)))
        }
        return Display([SectionReader(section, readers) for section in sections], lamp_readers)

    def _find_key(self, binding: Binding) -> Key | None:
        if binding.command is not None and (handle := self._xp.findCommand(binding.command)) is not None:
            return CommandKey(self._xp, handle)
        writers = [writer for element in binding.datarefs if (writer := find_writer(self._xp, element))]
        return DatarefKey(writers) if writers else None

    def _resolve_key(self, binding: Binding) -> Key | None:
        label = f"command {binding.command}" if binding.command else f"dataref {binding.datarefs[0].name}"
        return self.unresolved_names.resolve(label, partial(self._find_key, binding))

    def _resolve_controls(self, unit_profile: UnitProfile) -> tuple[dict[str, Key], dict[str, tuple[Key, Key]]]:
        keys = {key_id: key for key_id, binding in unit_profile.keys.items() if (key := self._resolve_key(binding))}
        knobs = {}
        for knob_id, bindings in unit_profile.knobs.items():
            decrease_key, increase_key = map(self._resolve_key, bindings)
            if decrease_key and increase_key:
                knobs[knob_id] = (decrease_key, increase_key)
        return keys, knobs
