"""Polls one position's screen and sends its frames."""

from .aircraft.display import Display
from .aircraft.keys import Key
from .aircraft.loaded_aircraft import LoadedAircraft
from .logger import Logger
from .network.clients import Client
from .network.transport import Transport
from .poll_schedule import PollSchedule
from .protocol.frames import encode_frame
from .screen import Screen

REPEAT_DELAYS_MS = (50, 150)


class FramePublisher:
    def __init__(self, position: str, transport: Transport, logger: Logger) -> None:
        self._position = position
        self._transport = transport
        self._logger = logger
        self._schedule = PollSchedule(position)
        self._is_first_poll = True
        self._repeat_times_ms: list[int] = []
        self._display: Display | None = None
        self._scratchpad_keys: set[Key] = set()
        self._unit_type = ""
        self._generation = 0
        self._seq = 0
        self._screen: Screen | None = None
        self._datagrams_by_version: dict[int, list[bytes]] = {}

    def set_aircraft(self, aircraft: LoadedAircraft, generation: int) -> None:
        unit = aircraft.units.get(self._position)
        self._display = unit.display if unit else None
        self._scratchpad_keys = unit.find_scratchpad_keys() if unit else set()
        self._unit_type = aircraft.profile.unit_type
        self._generation = generation
        self._is_first_poll = True

    def start_fast_polling(self, key: Key, now_ms: int) -> None:
        """Polls the part of the screen that `key` changes. A scratchpad is 3 of the ToLiss's 147 datarefs."""
        if key in self._scratchpad_keys:
            self._schedule.start_fast_scratchpad_polling(now_ms)
        else:
            self._schedule.start_fast_screen_polling(now_ms)

    def publish(self, clients: list[Client], now_ms: int) -> None:
        """Sends the current frame to those of `clients` that need it. Nothing is read without a subscriber."""
        subscribers = [client for client in clients if self._position in client.subscriptions]
        if not subscribers:
            return
        has_changed = self._poll_screen(now_ms)
        is_repeat_due = bool(self._repeat_times_ms) and now_ms >= self._repeat_times_ms[0]
        if is_repeat_due:
            del self._repeat_times_ms[0]
        for client in subscribers:
            subscription = client.subscriptions[self._position]
            if has_changed or subscription.is_reply_due or (is_repeat_due and subscription.protocol_version == 2):
                subscription.is_reply_due = False
                for datagram in self._get_datagrams(subscription.protocol_version):
                    self._transport.send(datagram, client.endpoint)

    def _poll_screen(self, now_ms: int) -> bool:
        """Reads the screen if that is due, and returns True if there is a new frame."""
        try:
            if not self._is_read_due(now_ms):
                return False
            screen = self._display.read_screen() if self._display else None
        except Exception as error:
            # The app then shows this unit as unsupported rather than frozen, and the other units are unaffected.
            self._logger.log_exception(f"reading the {self._position} screen", error)
            screen = None
        has_changed = self._is_first_poll or screen != self._screen
        self._is_first_poll = False
        self._schedule.record_screen_read(has_changed, now_ms)
        if has_changed:
            self._screen = screen
            self._seq += 1
            self._datagrams_by_version = {}
            self._repeat_times_ms = [now_ms + delay_ms for delay_ms in REPEAT_DELAYS_MS]
        return has_changed

    def _is_read_due(self, now_ms: int) -> bool:
        """A changed scratchpad makes the whole screen due, so that a frame never mixes two pages."""
        if self._is_first_poll or self._schedule.is_screen_due(now_ms):
            return True
        return (
            self._display is not None and self._schedule.is_scratchpad_due(now_ms) and self._display.poll_scratchpad()
        )

    def _get_datagrams(self, protocol_version: int) -> list[bytes]:
        if protocol_version not in self._datagrams_by_version:
            self._datagrams_by_version[protocol_version] = encode_frame(
                position=self._position,
                unit_type=self._unit_type,
                seq=self._seq,
                generation=self._generation,
                screen=self._screen,
                protocol_version=protocol_version,
            )
        return self._datagrams_by_version[protocol_version]
