"""The work of one simulator frame: detection, receiving, keys, frames and announcements."""

from collections.abc import Callable
from typing import TypeAlias

from . import PLUGIN_VERSION
from .aircraft.identifiers import POSITIONS
from .aircraft.loaded_aircraft import LoadedAircraft
from .aircraft.tracker import AircraftChange, AircraftTracker
from .config import Config
from .input_router import InputRouter
from .logger import Logger
from .network.announcer import Announcer
from .network.clients import MAX_CLIENT_COUNT, SUBSCRIPTION_DURATION_MS, ClientTable, Subscription, is_local_address
from .network.transport import Endpoint, Transport
from .protocol.messages import (
    PROTOCOL_VERSION,
    MalformedMessageError,
    Message,
    Ping,
    Subscribe,
    encode_message,
    parse_message,
)
from .protocol.streams import INPUT_TIMEOUT_MS
from .publisher import FramePublisher
from .system import Interval, System
from .validation import JsonObject

HEARTBEAT_INTERVAL_MS = 1000
Replies: TypeAlias = dict[tuple[Endpoint, str], JsonObject]
"""The replies of one frame, by recipient and subject."""


class Bridge:
    """Exists while the plugin is enabled."""

    def __init__(
        self,
        *,
        system: System,
        config: Config,
        tracker: AircraftTracker,
        logger: Logger,
        installation_id: str,
        simulator_version: int,
    ) -> None:
        self._config = config
        self._tracker = tracker
        self._logger = logger
        self._installation_id = installation_id
        self._simulator_version = simulator_version
        self._transport = Transport(system, config, logger)
        self._announcer = Announcer(system, config, self._transport, logger)
        self._clients = ClientTable()
        self._input_router = InputRouter(tracker, self._clients)
        self._publishers = {position: FramePublisher(position, self._transport, logger) for position in POSITIONS}
        self._heartbeat_interval = Interval(HEARTBEAT_INTERVAL_MS)
        self._previous_frame_ms: int | None = None
        self._is_backlog_expired = False
        self._dropped_datagram_count = 0
        self._operated_positions: list[str] = []
        """The positions at which a key went down or up in this frame."""

    def begin_frame(self, now_ms: int) -> None:
        """Runs before the flight model."""
        self._run_step(self._discard_expired_input, now_ms)
        self._run_step(self._track_aircraft, now_ms)
        self._run_step(self._receive_messages, now_ms)
        self._run_step(self._dispatch_keys, now_ms)
        self._run_step(self._publish_other_units, now_ms)
        self._run_step(self._send_heartbeat, now_ms)

    def finish_frame(self, now_ms: int) -> None:
        """Runs after the flight model, by when an aircraft may already have drawn the result of this frame's key."""
        if self._operated_positions:
            self._run_step(self._publish_operated_units, now_ms)

    def unload_aircraft(self) -> None:
        self._tracker.invalidate()
        self._input_router.reset()

    def close(self) -> None:
        self._transport.close()
        self.unload_aircraft()

    def describe_network(self) -> dict[str, object]:
        return {
            "UDP port": self._transport.port,
            "Announcing on": ", ".join(self._announcer.addresses),
            "Connected devices": len(self._clients.list_subscribers()),
            "Dropped datagrams": self._dropped_datagram_count + self._transport.oversized_datagram_count,
        }

    def _run_step(self, step: Callable[[int], None], now_ms: int) -> None:
        """A step that raises is logged and does not prevent the later steps."""
        try:
            step(now_ms)
        except Exception as error:
            self._logger.log_exception(step.__name__.lstrip("_"), error)

    def _discard_expired_input(self, now_ms: int) -> None:
        # X-Plane suspends flight loops while it loads and in its menus. Keys from before must not fire afterwards.
        previous_frame_ms, self._previous_frame_ms = self._previous_frame_ms, now_ms
        if previous_frame_ms is not None and now_ms - previous_frame_ms > INPUT_TIMEOUT_MS:
            self._is_backlog_expired = True
            self._input_router.reset()

    def _track_aircraft(self, now_ms: int) -> None:
        change = self._tracker.update(now_ms)
        aircraft = self._tracker.aircraft
        if change is None or aircraft is None:
            return
        for publisher in self._publishers.values():
            publisher.set_aircraft(aircraft, self._tracker.generation)
        self._heartbeat_interval.expire()
        if change is AircraftChange.REPLACED:
            self._send_to_subscribers({"t": "acf", "acf": aircraft.key, "generation": self._tracker.generation})
            self._input_router.reset()
        self._send_to_subscribers(self._create_hello(aircraft, now_ms))

    def _receive_messages(self, now_ms: int) -> None:
        if not self._transport.ensure_open(now_ms):
            return
        datagrams = self._transport.receive_datagrams()
        if self._is_backlog_expired:
            # The app takes a new socket every 2 s of silence. Its closed ones would fill the client table.
            datagrams = [datagram for datagram in datagrams if self._clients.is_subscriber(datagram[1])]
        selected_datagrams = self._clients.select_datagrams(datagrams)
        self._dropped_datagram_count += len(datagrams) - len(selected_datagrams)
        # Repeated messages within one frame share a reply. For a stream, that is the latest ack.
        replies: Replies = {}
        for datagram, endpoint in selected_datagrams:
            message = self._parse_datagram(datagram, endpoint)
            # Of a backlog only the renewals apply. The app resends the input that is still current.
            if message is not None and (isinstance(message, Subscribe) or not self._is_backlog_expired):
                self._handle_message(message, endpoint, replies, now_ms)
        for (endpoint, _), reply in replies.items():
            self._transport.send(encode_message(reply), endpoint)
        self._clients.remove_expired(now_ms)
        if self._transport.is_drained:
            self._is_backlog_expired = False

    def _parse_datagram(self, datagram: bytes, endpoint: Endpoint) -> Message | None:
        if not self._config.allow_public_addresses and not is_local_address(endpoint[0]):
            self._drop_datagram("public", endpoint, "it is not a local address; see allow_public_addresses")
            return None
        try:
            return parse_message(datagram)
        except MalformedMessageError as error:
            self._drop_datagram("malformed", endpoint, str(error))
            return None

    def _drop_datagram(self, category: str, endpoint: Endpoint, reason: str) -> None:
        self._dropped_datagram_count += 1
        self._logger.log_once(f"drop {category}", f"Dropped a datagram from {endpoint[0]}: {reason}.")

    def _handle_message(self, message: Message, endpoint: Endpoint, replies: Replies, now_ms: int) -> None:
        client = self._clients.admit_client(endpoint, now_ms)
        if client is None:
            self._drop_datagram("clients", endpoint, f"{MAX_CLIENT_COUNT} devices are already connected")
        elif isinstance(message, Subscribe):
            expiry_ms = now_ms + SUBSCRIPTION_DURATION_MS
            client.subscriptions[message.position] = Subscription(message.protocol_version, expiry_ms)
            if self._tracker.aircraft is not None:
                replies[endpoint, f"hello {message.position}"] = self._create_hello(self._tracker.aircraft, now_ms)
        elif isinstance(message, Ping):
            echo = {} if message.sent_at_ms is None else {"sentAtMs": message.sent_at_ms}
            replies[endpoint, f"pong {message.sent_at_ms}"] = {"t": "pong", **echo}
        elif message.stream_id is not None and message.seq is not None:
            accepted_seq = self._input_router.route_stream(message.stream_id, message.seq, message, client, now_ms)
            if accepted_seq > 0:
                ack = {"t": "ack", "streamId": message.stream_id, "seq": accepted_seq}
                replies[endpoint, f"ack {message.stream_id}"] = ack
        else:
            self._input_router.route_unacknowledged(message, client, now_ms)

    def _dispatch_keys(self, now_ms: int) -> None:
        keys_by_position = self._input_router.dispatch_keys(now_ms)
        self._operated_positions = list(keys_by_position)
        for position, key in keys_by_position.items():
            self._publishers[position].start_fast_polling(key, now_ms)

    def _publish_other_units(self, now_ms: int) -> None:
        self._publish_units([position for position in POSITIONS if position not in self._operated_positions], now_ms)

    def _publish_operated_units(self, now_ms: int) -> None:
        self._publish_units(self._operated_positions, now_ms)

    def _publish_units(self, positions: list[str], now_ms: int) -> None:
        subscribers = self._clients.list_subscribers()
        if subscribers and self._tracker.aircraft is not None:
            for position in positions:
                self._publishers[position].publish(subscribers, now_ms)

    def _send_heartbeat(self, now_ms: int) -> None:
        aircraft = self._tracker.aircraft
        if aircraft is not None and self._transport.ensure_open(now_ms) and self._heartbeat_interval.poll(now_ms):
            self._send_to_subscribers({"t": "keepalive"})
            self._announcer.announce(encode_message(self._create_hello(aircraft, now_ms)), now_ms)

    def _send_to_subscribers(self, message: JsonObject) -> None:
        for client in self._clients.list_subscribers():
            self._transport.send(encode_message(message), client.endpoint)

    def _create_hello(self, aircraft: LoadedAircraft, now_ms: int) -> JsonObject:
        return {
            "t": "hello",
            "name": self._config.name,
            "sim": self._simulator_version,
            "acf": aircraft.key,
            "port": self._transport.port,
            "protocolVersion": PROTOCOL_VERSION,
            "pluginVersion": PLUGIN_VERSION,
            "installationId": self._installation_id,
            "generation": self._tracker.generation,
            "pluginTimeMs": now_ms,
            "usesDefaultFms": aircraft.profile.uses_default_fms,
            "positions": list(aircraft.units),
            "unavailableKeyIds": aircraft.unavailable_key_ids,
        }
