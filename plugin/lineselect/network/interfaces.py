"""Lists the computer's IPv4 interfaces through the operating system, with no DNS lookup and no route."""

import ctypes
import struct
import sys
from ipaddress import IPv4Address, IPv4Interface

AF_INET = 2
IFF_UP = 0x1
IFF_BROADCAST = 0x2
SOCKADDR_PREFIX_SIZE = 8

# MIB_IPADDRROW: dwAddr, dwIndex, dwMask, dwBCastAddr, dwReasmSize, unused1, wType.
IP_ADDRESS_ROW = struct.Struct("<4s4x4s10xH")
IP_ADDRESS_TABLE_SIZE = 4 + 256 * IP_ADDRESS_ROW.size
MIB_IPADDR_DISCONNECTED = 0x08
MIB_IPADDR_DELETED = 0x40


class InterfaceAddress(ctypes.Structure):
    """The leading members of `struct ifaddrs`, which Linux and macOS share."""

    _fields_ = (
        ("next", ctypes.c_void_p),
        ("name", ctypes.c_char_p),
        ("flags", ctypes.c_uint),
        ("address", ctypes.c_void_p),
        ("netmask", ctypes.c_void_p),
    )


def create_interface(address: bytes, netmask: bytes) -> IPv4Interface:
    return IPv4Interface((IPv4Address(address), int.from_bytes(netmask, "big").bit_count()))


def parse_socket_addresses(address: bytes, netmask: bytes, has_length_byte: bool) -> IPv4Interface | None:
    """Parses the first bytes of two `struct sockaddr`, and returns None for a family other than IPv4.

    On macOS the first byte is `sa_len`, and a netmask may end before its trailing zero bytes.
    """
    family = address[1] if has_length_byte else int.from_bytes(address[:2], sys.byteorder)
    if family != AF_INET:
        return None
    if has_length_byte:
        netmask = netmask[: netmask[0]].ljust(SOCKADDR_PREFIX_SIZE, b"\0")
    return create_interface(address[4:8], netmask[4:8])


def parse_ip_address_table(table: bytes) -> list[IPv4Interface]:
    """Parses a Windows MIB_IPADDRTABLE."""
    row_count = int.from_bytes(table[:4], "little")
    rows = IP_ADDRESS_ROW.iter_unpack(table[4 : 4 + row_count * IP_ADDRESS_ROW.size])
    return [
        create_interface(address, netmask)
        for address, netmask, state in rows
        if any(address) and not state & (MIB_IPADDR_DISCONNECTED | MIB_IPADDR_DELETED)
    ]


if sys.platform == "win32":
    IP_HELPER = ctypes.WinDLL("iphlpapi")

    def list_interfaces() -> list[IPv4Interface]:
        """Returns the connected interfaces, or raises OSError."""
        table = ctypes.create_string_buffer(IP_ADDRESS_TABLE_SIZE)
        error_code = IP_HELPER.GetIpAddrTable(table, ctypes.byref(ctypes.c_ulong(len(table))), False)
        if error_code != 0:
            raise ctypes.WinError(error_code)
        return parse_ip_address_table(table.raw)

else:
    LIBC = ctypes.CDLL(None, use_errno=True)

    def list_interfaces() -> list[IPv4Interface]:
        """Returns the interfaces that are up and can broadcast, or raises OSError."""
        head = ctypes.c_void_p()
        if LIBC.getifaddrs(ctypes.byref(head)) != 0:
            raise OSError(ctypes.get_errno(), "getifaddrs failed")
        interfaces = []
        try:
            pointer = head.value
            while pointer:
                entry = InterfaceAddress.from_address(pointer)
                pointer = entry.next
                if entry.address and entry.netmask and entry.flags & IFF_UP and entry.flags & IFF_BROADCAST:
                    address = ctypes.string_at(entry.address, SOCKADDR_PREFIX_SIZE)
                    netmask = ctypes.string_at(entry.netmask, SOCKADDR_PREFIX_SIZE)
                    interfaces.append(parse_socket_addresses(address, netmask, sys.platform == "darwin"))
        finally:
            LIBC.freeifaddrs(head)
        return [interface for interface in interfaces if interface is not None]
