"""The bounded table of clients and their subscriptions."""

from collections import Counter, deque
from dataclasses import dataclass, field
from functools import lru_cache
from ipaddress import IPv4Address

from .transport import Datagram, Endpoint

MAX_CLIENT_COUNT = 16
SUBSCRIPTION_DURATION_MS = 5000
RECENT_SEQ_COUNT = 128
MAX_HANDLED_COUNT_PER_FRAME = 128
SUBSCRIBER_RANK_ADVANTAGE = 16


@lru_cache(maxsize=256)
def is_local_address(address: str) -> bool:
    """Returns True for loopback, private and link-local addresses."""
    return IPv4Address(address).is_private


@dataclass
class Subscription:
    protocol_version: int
    expiry_ms: int
    is_reply_due: bool = True


@dataclass
class Client:
    endpoint: Endpoint
    expiry_ms: int = 0
    subscriptions: dict[str, Subscription] = field(default_factory=dict)
    recent_seqs: deque[int] = field(default_factory=lambda: deque(maxlen=RECENT_SEQ_COUNT))
    """The `seq` values of the version 1 input that was last executed."""


class ClientTable:
    def __init__(self) -> None:
        self._clients: dict[Endpoint, Client] = {}

    def admit_client(self, endpoint: Endpoint, now_ms: int) -> Client | None:
        """Returns the client at `endpoint`, or None if it is new and every slot belongs to a subscriber."""
        client = self._clients.get(endpoint)
        if client is None:
            if len(self._clients) >= MAX_CLIENT_COUNT:
                idle_client = next((other for other in self._clients.values() if not other.subscriptions), None)
                if idle_client is None:
                    return None
                del self._clients[idle_client.endpoint]
            client = self._clients[endpoint] = Client(endpoint)
        client.expiry_ms = now_ms + SUBSCRIPTION_DURATION_MS
        return client

    def remove_expired(self, now_ms: int) -> None:
        for client in list(self._clients.values()):
            for position, subscription in list(client.subscriptions.items()):
                if now_ms >= subscription.expiry_ms:
                    del client.subscriptions[position]
            if now_ms >= client.expiry_ms:
                del self._clients[client.endpoint]

    def is_subscriber(self, endpoint: Endpoint) -> bool:
        return endpoint in self._clients and bool(self._clients[endpoint].subscriptions)

    def list_subscribers(self) -> list[Client]:
        return [client for client in self._clients.values() if client.subscriptions]

    def select_datagrams(self, datagrams: list[Datagram]) -> list[Datagram]:
        """Limits one frame's datagrams by round-robin over the sources, with priority for subscribers."""
        if len(datagrams) <= MAX_HANDLED_COUNT_PER_FRAME:
            return datagrams
        ranks = Counter({client.endpoint: -SUBSCRIBER_RANK_ADVANTAGE for client in self.list_subscribers()})
        ranked_indices = []
        for index, (_, endpoint) in enumerate(datagrams):
            ranks[endpoint] += 1
            ranked_indices.append((ranks[endpoint], index))
        return [datagrams[index] for _, index in sorted(ranked_indices)[:MAX_HANDLED_COUNT_PER_FRAME]]
