"""Sends `hello` to every network that the computer is on."""

from ipaddress import IPv4Address

from ..config import ANY_ADDRESS, Config
from ..logger import Logger
from ..system import Interval, System
from .transport import Transport

INTERFACE_REFRESH_INTERVAL_MS = 3000
LOOPBACK_ADDRESS = "127.0.0.1"
MAX_BROADCAST_PREFIX_LENGTH = 30


class Announcer:
    """Uses each subnet's own broadcast address: 255.255.255.255 leaves on one interface, and needs a default route."""

    def __init__(self, system: System, config: Config, transport: Transport, logger: Logger) -> None:
        self._system = system
        self._config = config
        self._transport = transport
        self._logger = logger
        self._refresh_interval = Interval(INTERFACE_REFRESH_INTERVAL_MS)
        self.addresses: list[str] = []

    def announce(self, hello: bytes, now_ms: int) -> None:
        if self._refresh_interval.poll(now_ms):
            addresses = self._list_addresses()
            if addresses != self.addresses:
                self.addresses = addresses
                destinations = ", ".join(addresses) or "no network"
                self._logger.log(f"Announcing on {destinations}, UDP port {self._config.discovery_port}.")
        for address in self.addresses:
            self._transport.send(hello, (address, self._config.discovery_port))

    def _list_addresses(self) -> list[str]:
        bound_address = self._config.address
        if IPv4Address(bound_address).is_loopback:
            return [LOOPBACK_ADDRESS]
        try:
            interfaces = self._system.list_interfaces()
        except OSError as error:
            self._logger.log_once("interfaces", f"Cannot list the network interfaces: {error.strerror}.")
            return self.addresses
        broadcast_addresses = {
            str(interface.network.broadcast_address)
            for interface in interfaces
            if bound_address in (ANY_ADDRESS, str(interface.ip))
            and not interface.ip.is_loopback
            and interface.network.prefixlen <= MAX_BROADCAST_PREFIX_LENGTH
        }
        return sorted(broadcast_addresses) + ([LOOPBACK_ADDRESS] if bound_address == ANY_ADDRESS else [])
