"""Reads one unit's screen and lamps."""

from ..decoders.common import Section, Source, Values
from ..screen import Row, Screen
from .datarefs import Reader


class SectionReader:
    """Reads into two alternating buffers, so that an unchanged section costs one comparison and no decoding."""

    def __init__(self, section: Section, readers_by_source: dict[Source, Reader | None]) -> None:
        readers = [readers_by_source[source] for source in section.sources]
        self._decode = section.decode
        self._readers = [(index, *reader) for index, reader in enumerate(readers) if reader is not None]
        self._values: Values = [[] for _ in readers]
        self._decoded_values: Values = [[] for _ in readers]
        self.rows = self._decode(self._decoded_values)
        self.is_scratchpad = section.is_scratchpad

    def update_rows(self) -> bool:
        """Returns True if a source has changed since the previous call."""
        values = self._values
        for index, get_array, handle, element_count in self._readers:
            get_array(handle, values[index], 0, element_count)
        if values == self._decoded_values:
            return False
        self.rows = self._decode(values)
        self._values, self._decoded_values = self._decoded_values, values
        return True


class Display:
    def __init__(self, section_readers: list[SectionReader], lamp_readers: dict[str, Reader]) -> None:
        """The last element that each of `lamp_readers` reads is the lamp's brightness."""
        self._section_readers = section_readers
        self._lamp_readers = lamp_readers
        self._scratchpad_reader = next((reader for reader in section_readers if reader.is_scratchpad), None)

    @property
    def has_scratchpad(self) -> bool:
        return self._scratchpad_reader is not None

    def poll_scratchpad(self) -> bool:
        """Reads only the scratchpad, and returns True if it has changed since the previous read."""
        return self._scratchpad_reader is not None and self._scratchpad_reader.update_rows()

    def read_screen(self) -> Screen:
        rows: list[Row] = []
        for section_reader in self._section_readers:
            section_reader.update_rows()
            rows += section_reader.rows
        lit_lamps = [
            lamp
            for lamp, reader in self._lamp_readers.items()
            if len(values := reader.read()) == reader.element_count and values[-1] > 0
        ]
        return Screen(tuple(rows), tuple(lit_lamps))
