"""Takes `key` and `knob` messages to the key dispatcher of their position."""

from .aircraft.identifiers import POSITIONS
from .aircraft.keys import Key, KeyDispatcher
from .aircraft.loaded_aircraft import Unit
from .aircraft.tracker import AircraftTracker
from .network.clients import Client, ClientTable
from .protocol.messages import Input
from .protocol.streams import StreamTable, is_input_current


def list_keys(unit: Unit | None, message: Input) -> list[Key]:
    """Returns the keys that `message` operates: none if the unit lacks the control, and one per step of a knob."""
    if unit is None:
        return []
    if message.step_count is None:
        return [unit.keys[message.control_id]] if message.control_id in unit.keys else []
    knob = unit.knobs.get(message.control_id)
    return [knob[message.step_count > 0]] * abs(message.step_count) if knob else []


class InputRouter:
    def __init__(self, tracker: AircraftTracker, clients: ClientTable) -> None:
        self._tracker = tracker
        self._streams = StreamTable(clients.is_subscriber)
        self._dispatchers = {position: KeyDispatcher() for position in POSITIONS}

    def route_unacknowledged(self, message: Input, client: Client, now_ms: int) -> None:
        """Handles version 1 input, which is dropped if the client recently sent the same `seq`."""
        if message.seq not in client.recent_seqs and self._accept(message, now_ms) and message.seq is not None:
            client.recent_seqs.append(message.seq)

    def route_stream(self, stream_id: str, seq: int, message: Input, client: Client, now_ms: int) -> int:
        """Handles version 2 input, and returns the highest `seq` of the stream that was accepted in order."""
        stream = self._streams.get_stream(stream_id, client.endpoint)
        stream.receive(seq, message, lambda next_message: self._accept(next_message, now_ms))
        return stream.accepted_seq

    def dispatch_keys(self, now_ms: int) -> dict[str, Key]:
        """Returns the keys that went down or up, by position."""
        dispatchers = self._dispatchers.items()
        return {position: key for position, dispatcher in dispatchers if (key := dispatcher.update(now_ms))}

    def reset(self) -> None:
        """Discards all queued input and releases every key."""
        for dispatcher in self._dispatchers.values():
            dispatcher.reset()

    def _accept(self, message: Input, now_ms: int) -> bool:
        aircraft = self._tracker.aircraft
        if aircraft is None or not is_input_current(message, self._tracker.generation, now_ms):
            return False
        keys = list_keys(aircraft.units.get(message.position), message)
        return self._dispatchers[message.position].enqueue(keys, message.action)
