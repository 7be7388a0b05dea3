"""The plugin's dependencies on the simulator and on the operating system."""

import socket
import time
from collections.abc import Callable
from dataclasses import dataclass
from ipaddress import IPv4Interface
from typing import Any, TypeAlias

from .network.interfaces import list_interfaces

XPlaneApi: TypeAlias = Any
"""The `XPPython3.xp` module."""

Handle: TypeAlias = Any
"""An opaque dataref, command or menu handle."""


def get_monotonic_ms() -> int:
    # perf_counter has sub-millisecond resolution on Windows, where monotonic has 16 ms before Python 3.13.
    return time.perf_counter_ns() // 1_000_000


def get_wall_clock_ms() -> int:
    return time.time_ns() // 1_000_000


def create_udp_socket() -> socket.socket:
    return socket.socket(socket.AF_INET, socket.SOCK_DGRAM)


@dataclass(frozen=True)
class System:
    """Clocks and network access. The defaults are those of the operating system."""

    get_monotonic_ms: Callable[[], int] = get_monotonic_ms
    get_wall_clock_ms: Callable[[], int] = get_wall_clock_ms
    create_udp_socket: Callable[[], socket.socket] = create_udp_socket
    list_interfaces: Callable[[], list[IPv4Interface]] = list_interfaces
    get_host_name: Callable[[], str] = socket.gethostname


class Interval:
    """A periodic timer that the flight loop polls. It is due at the first poll."""

    def __init__(self, period_ms: int) -> None:
        self._period_ms = period_ms
        self._due_ms: int | None = None

    def poll(self, now_ms: int) -> bool:
        """Returns True, and starts the next period, if the timer is due."""
        if self._due_ms is not None and now_ms < self._due_ms:
            return False
        self._due_ms = now_ms + self._period_ms
        return True

    def expire(self) -> None:
        """Makes the timer due at the next poll."""
        self._due_ms = None
