"""Feeds key presses to one unit, through commands or dataref pulses."""

from collections import deque
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Literal, TypeAlias

from ..system import Handle, XPlaneApi

MAX_QUEUED_INPUT_COUNT = 32
MAX_HOLD_MS = 3000
# No add-on documents how long it needs to sample a key dataref. This is two frames at 60 fps.
MIN_PULSE_MS = 30

Action: TypeAlias = Literal["tap", "press", "release"]


class CommandKey:
    min_duration_ms = 0

    def __init__(self, xp: XPlaneApi, handle: Handle) -> None:
        self._xp = xp
        self._handle = handle

    def tap(self) -> None:
        self._xp.commandOnce(self._handle)

    def set_pressed(self, is_pressed: bool) -> None:
        if is_pressed:
            self._xp.commandBegin(self._handle)
        else:
            self._xp.commandEnd(self._handle)


class DatarefKey:
    min_duration_ms = MIN_PULSE_MS

    def __init__(self, writers: list[Callable[[int], object]]) -> None:
        self._writers = writers

    def set_pressed(self, is_pressed: bool) -> None:
        for write in self._writers:
            write(int(is_pressed))


Key: TypeAlias = CommandKey | DatarefKey


@dataclass(frozen=True)
class PressedKey:
    key: Key
    pressed_ms: int
    is_held: bool


class KeyDispatcher:
    """Performs at most one press or release per simulator frame, in the order of the queue."""

    def __init__(self) -> None:
        self._queue: deque[tuple[Key, Action]] = deque()
        self._pressed: PressedKey | None = None
        self._released_key: Key | None = None
        self._released_ms = 0

    def enqueue(self, keys: Sequence[Key], action: Action) -> bool:
        """Queues all of `keys` and returns True, or none of them if the queue has no room."""
        if len(self._queue) + len(keys) > MAX_QUEUED_INPUT_COUNT:
            return False
        self._queue.extend((key, action) for key in keys)
        return True

    def reset(self) -> None:
        """Discards the queue and releases the pressed key."""
        self._queue.clear()
        self._release_key()

    def update(self, now_ms: int) -> Key | None:
        """Returns the key that went down or up, if any, after which the screen may change."""
        if self._pressed is not None:
            return self._update_pressed_key(self._pressed, now_ms)
        # A release that reaches the front of the queue refers to a key that is already up.
        while self._queue and self._queue[0][1] == "release":
            self._queue.popleft()
        if not self._queue:
            return None
        key, action = self._queue[0]
        if key is self._released_key and now_ms - self._released_ms < key.min_duration_ms:
            return None
        self._queue.popleft()
        if action == "tap" and isinstance(key, CommandKey):
            key.tap()
        else:
            self._pressed = PressedKey(key, now_ms, is_held=action == "press")
            key.set_pressed(True)
        return key

    def _update_pressed_key(self, pressed: PressedKey, now_ms: int) -> Key | None:
        # Any queued input ends a hold: either it is the release, or the release was lost.
        is_holding = pressed.is_held and not self._queue
        if now_ms - pressed.pressed_ms < (MAX_HOLD_MS if is_holding else pressed.key.min_duration_ms):
            return None
        self._released_key, self._released_ms = pressed.key, now_ms
        self._release_key()
        return pressed.key

    def _release_key(self) -> None:
        pressed, self._pressed = self._pressed, None
        if pressed is not None:
            pressed.key.set_pressed(False)
