"""Decides in which simulator frames a unit's display is read."""

from .aircraft.identifiers import POSITIONS

POLL_INTERVAL_MS = 50
FAST_POLL_DURATION_MS = 250
# A screen that changed in this many consecutive reads is polled in every other interval, until a read finds no change.
THROTTLED_CHANGE_COUNT = 2


class PollSchedule:
    def __init__(self, position: str) -> None:
        # Each position polls in another phase of the interval, which spreads the work over the simulator's frames.
        self._offset_ms = round(POSITIONS.index(position) * POLL_INTERVAL_MS / len(POSITIONS))
        self._next_poll_ms = 0
        self._consecutive_change_count = 0
        self._fast_screen_poll_end_ms = 0
        self._fast_scratchpad_poll_end_ms = 0

    def start_fast_screen_polling(self, now_ms: int) -> None:
        self._fast_screen_poll_end_ms = now_ms + FAST_POLL_DURATION_MS

    def start_fast_scratchpad_polling(self, now_ms: int) -> None:
        self._fast_scratchpad_poll_end_ms = now_ms + FAST_POLL_DURATION_MS

    def is_screen_due(self, now_ms: int) -> bool:
        return now_ms >= self._next_poll_ms or now_ms < self._fast_screen_poll_end_ms

    def is_scratchpad_due(self, now_ms: int) -> bool:
        return now_ms < self._fast_scratchpad_poll_end_ms

    def record_screen_read(self, has_changed: bool, now_ms: int) -> None:
        self._consecutive_change_count = self._consecutive_change_count + 1 if has_changed else 0
        interval_count = 2 if self._consecutive_change_count >= THROTTLED_CHANGE_COUNT else 1
        interval_start_ms = now_ms - (now_ms + self._offset_ms) % POLL_INTERVAL_MS
        self._next_poll_ms = interval_start_ms + interval_count * POLL_INTERVAL_MS
