"""Exactly-once, ordered delivery of version 2 input."""

from collections.abc import Callable

from ..network.transport import Endpoint
from .messages import Input

INPUT_TIMEOUT_MS = 2000
REORDER_WINDOW = 64
MAX_STREAM_COUNT = 128
MAX_STREAMS_PER_SOURCE = 4


def is_input_current(message: Input, generation: int, now_ms: int) -> bool:
    """Returns False for input that was pressed too long ago or in another aircraft."""
    is_expired = message.pressed_at_ms is not None and now_ms - message.pressed_at_ms > INPUT_TIMEOUT_MS
    return not is_expired and message.generation in (None, generation)


class InputStream:
    def __init__(self, source: Endpoint) -> None:
        self.source = source
        self.accepted_seq = 0
        self._pending: dict[int, Input] = {}

    def receive(self, seq: int, message: Input, accept: Callable[[Input], bool]) -> None:
        """Offers each input to `accept` in order of `seq`. One that it refuses is offered again if it is resent."""
        if self.accepted_seq < seq <= self.accepted_seq + REORDER_WINDOW:
            self._pending[seq] = message
        while (next_message := self._pending.pop(self.accepted_seq + 1, None)) and accept(next_message):
            self.accepted_seq += 1


class StreamTable:
    """Streams have no timeout, because an app continues its stream after an outage of any length."""

    def __init__(self, is_subscriber: Callable[[Endpoint], bool]) -> None:
        self._is_subscriber = is_subscriber
        # Ordered from the least to the most recently used.
        self._streams: dict[str, InputStream] = {}

    def get_stream(self, stream_id: str, source: Endpoint) -> InputStream:
        """Returns the stream, which is created if necessary. A subscriber's stream yields only to its own."""
        stream = self._streams.pop(stream_id, None)
        if stream is None:
            own_ids = [other_id for other_id, other in self._streams.items() if other.source == source]
            if len(own_ids) >= MAX_STREAMS_PER_SOURCE:
                del self._streams[own_ids[0]]
            elif len(self._streams) >= MAX_STREAM_COUNT:
                # Subscribers own at most half of the table, so another source's stream always exists.
                streams = self._streams.items()
                del self._streams[
                    next(other_id for other_id, other in streams if not self._is_subscriber(other.source))
                ]
            stream = InputStream(source)
        self._streams[stream_id] = stream
        return stream
