"""Polls one position's screen and sends its frames."""

from .aircraft.display import Display
from .aircraft.identifiers import POSITIONS
from .aircraft.loaded_aircraft import LoadedAircraft
from .logger import Logger
from .network.clients import Client
from .network.transport import Transport
from .protocol.frames import encode_frame
from .screen import Screen

POLL_INTERVAL_MS = 50
FAST_POLL_DURATION_MS = 250
REPEAT_DELAYS_MS = (50, 150)


class FramePublisher:
    def __init__(self, position: str, transport: Transport, logger: Logger) -> None:
        self._position = position
        self._transport = transport
        self._logger = logger
        # Each position polls in another phase of the interval, which spreads the work over the simulator's frames.
        self._poll_offset_ms = round(POSITIONS.index(position) * POLL_INTERVAL_MS / len(POSITIONS))
        self._poll_index: int | None = None
        self._fast_poll_end_ms = 0
        self._repeat_times_ms: list[int] = []
        self._display: Display | None = None
        self._unit_type = ""
        self._generation = 0
        self._seq = 0
        self._screen: Screen | None = None
        self._datagrams_by_version: dict[int, list[bytes]] = {}

    def set_aircraft(self, aircraft: LoadedAircraft, generation: int) -> None:
        unit = aircraft.units.get(self._position)
        self._display = unit.display if unit else None
        self._unit_type = aircraft.profile.unit_type
        self._generation = generation
        self._poll_index = None

    def start_fast_polling(self, now_ms: int) -> None:
        self._fast_poll_end_ms = now_ms + FAST_POLL_DURATION_MS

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
        poll_index = (now_ms + self._poll_offset_ms) // POLL_INTERVAL_MS
        if poll_index == self._poll_index and now_ms >= self._fast_poll_end_ms:
            return False
        is_first_poll = self._poll_index is None
        self._poll_index = poll_index
        screen = self._read_screen()
        if screen == self._screen and not is_first_poll:
            return False
        self._screen = screen
        self._seq += 1
        self._datagrams_by_version = {}
        self._repeat_times_ms = [now_ms + delay_ms for delay_ms in REPEAT_DELAYS_MS]
        return True

    def _read_screen(self) -> Screen | None:
        try:
            return self._display.read_screen() if self._display else None
        except Exception as error:
            # The app then shows this unit as unsupported rather than frozen, and the other units are unaffected.
            self._logger.log_exception(f"reading the {self._position} screen", error)
            return None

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
