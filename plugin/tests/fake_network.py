"""An in-memory UDP network for tests. Nothing here touches the computer's interfaces."""

from collections import deque
from ipaddress import IPv4Interface

from lineselect.network.transport import Datagram, Endpoint

RECEIVE_BUFFER_DATAGRAM_COUNT = 1024


class FakeSocket:
    def __init__(self, network: "FakeNetwork") -> None:
        self._network = network
        self._endpoint: Endpoint = ("0.0.0.0", 0)
        self.incoming: deque[Datagram | OSError] = deque()

    def setblocking(self, is_blocking: bool) -> None:
        if is_blocking:
            raise ValueError("a blocking socket would stall the flight loop")

    def setsockopt(self, level: int, option: int, value: int) -> None:
        self._network.socket_options[level, option] = value

    def bind(self, endpoint: Endpoint) -> None:
        if self._network.bind_error is not None:
            raise self._network.bind_error
        self._endpoint = endpoint
        self._network.bound_socket = self

    def getsockname(self) -> Endpoint:
        return self._endpoint

    def recvfrom(self, byte_count: int) -> Datagram:
        if not self.incoming:
            raise BlockingIOError
        item = self.incoming.popleft()
        if isinstance(item, OSError):
            raise item
        return item[0][:byte_count], item[1]

    def sendto(self, datagram: bytes, endpoint: Endpoint) -> None:
        if endpoint[0] in self._network.send_errors:
            raise self._network.send_errors[endpoint[0]]
        self._network.sent.append((datagram, endpoint))

    def close(self) -> None:
        if self._network.bound_socket is self:
            self._network.bound_socket = None


class FakeNetwork:
    def __init__(self) -> None:
        self.interfaces = [IPv4Interface("192.168.1.20/24")]
        self.interface_error: OSError | None = None
        self.bind_error: OSError | None = None
        self.send_errors: dict[str, OSError] = {}
        self.socket_options: dict[tuple[int, int], int] = {}
        self.bound_socket: FakeSocket | None = None
        self.sent: list[Datagram] = []

    def create_socket(self) -> FakeSocket:
        return FakeSocket(self)

    def list_interfaces(self) -> list[IPv4Interface]:
        if self.interface_error is not None:
            raise self.interface_error
        return self.interfaces

    def deliver(self, item: Datagram | OSError) -> None:
        """Queues a datagram, or an error, for the plugin. A full buffer drops it, as the operating system does."""
        if self.bound_socket is not None and len(self.bound_socket.incoming) < RECEIVE_BUFFER_DATAGRAM_COUNT:
            self.bound_socket.incoming.append(item)
