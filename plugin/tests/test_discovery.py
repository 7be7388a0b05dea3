import errno
import socket
import struct
from ipaddress import IPv4Interface

import pytest

from fake_network import FakeNetwork
from lineselect.network.interfaces import parse_ip_address_table, parse_socket_addresses


def create_network(*interfaces):
    network = FakeNetwork()
    network.interfaces = list(map(IPv4Interface, interfaces))
    return network


def list_destinations(simulation):
    return {endpoint[0] for _, endpoint in simulation.network.sent}


@pytest.mark.parametrize("xplane_version", [11, 12])
def test_hello_describes_the_simulator(start_simulation, xplane_version):
    (hello,) = start_simulation(xplane_version=xplane_version).list_announcements()
    expected = {"t": "hello", "name": "SIM-PC", "sim": xplane_version, "acf": "B738", "port": 49801}
    expected |= {"protocolVersion": 2, "usesDefaultFms": True, "positions": ["pilot", "copilot"]}
    assert {name: hello[name] for name in expected} == expected


def test_announces_once_a_second(simulation):
    simulation.run_for(3100)
    assert len(simulation.list_announcements()) == 4


def test_enables_broadcast_on_its_socket(simulation):
    assert simulation.network.socket_options[socket.SOL_SOCKET, socket.SO_BROADCAST] == 1


def test_announces_on_each_subnet_and_skips_point_to_point_links(start_simulation):
    network = create_network("192.168.1.20/24", "10.8.0.2/16", "100.64.0.1/32", "127.0.0.1/8")
    assert list_destinations(start_simulation(network=network)) == {"192.168.1.255", "10.8.255.255", "127.0.0.1"}


def test_failure_on_one_interface_is_logged_once_and_spares_the_others(start_simulation):
    network = create_network("10.8.0.2/24", "192.168.1.20/24")
    network.send_errors["10.8.0.255"] = OSError(errno.ENETUNREACH, "Network is unreachable")
    simulation = start_simulation(network=network)
    simulation.run_for(2100)
    assert len(simulation.list_announcements()) == 3
    assert simulation.find_log_lines("Cannot send") == [
        "LineSelect: Cannot send to 10.8.0.255: Network is unreachable."
    ]


def test_announces_on_an_interface_that_appears_later(start_simulation):
    simulation = start_simulation(network=create_network())
    simulation.network.interfaces = [IPv4Interface("192.168.1.20/24")]
    simulation.run_for(4000)
    assert simulation.list_announcements() != []


def test_keeps_the_known_interfaces_when_listing_them_fails(simulation):
    simulation.network.interface_error = OSError(errno.ENOMEM, "Out of memory")
    simulation.run_for(5100)
    assert len(simulation.list_announcements()) == 6


@pytest.mark.parametrize(("address", "expected"), [("127.0.0.1", "127.0.0.1"), ("10.8.0.2", "10.8.0.255")])
def test_configured_address_limits_announcements_to_its_interface(start_simulation, address, expected):
    simulation = start_simulation(network=create_network("10.8.0.2/24", "192.168.1.20/24"), config={"address": address})
    assert list_destinations(simulation) == {expected}


def test_port_in_use_is_logged_once_and_retried(start_simulation):
    network = FakeNetwork()
    network.bind_error = OSError(errno.EADDRINUSE, "Address already in use")
    simulation = start_simulation(network=network)
    simulation.run_for(7000)
    assert len(simulation.find_log_lines("UDP port 49801 is in use")) == 1
    assert network.sent == []

    network.bind_error = None
    simulation.run_for(2100)
    assert simulation.list_announcements() != []


def test_other_bind_error_names_its_cause(start_simulation):
    network = FakeNetwork()
    network.bind_error = OSError(errno.EACCES, "Permission denied")
    assert start_simulation(network=network).find_log_lines("Cannot open UDP 0.0.0.0:49801: Permission denied")


def test_installation_id_survives_a_restart_and_the_generation_rises(simulation):
    simulation.restart_plugin()
    first, second = simulation.list_announcements()
    assert second["installationId"] == first["installationId"]
    assert second["generation"] > first["generation"]


def test_installations_have_different_ids(start_simulation):
    assert len({start_simulation().list_announcements()[0]["installationId"] for _ in range(2)}) == 2


def test_damaged_installation_id_is_replaced_by_a_stable_one(simulation):
    (simulation.host.preferences_directory / "LineSelect.id").write_bytes(b"\xff\0")
    simulation.restart_plugin()
    simulation.restart_plugin()
    _, second, third = simulation.list_announcements()
    assert second["installationId"] == third["installationId"]


def test_installation_id_is_stable_when_its_file_cannot_be_written(simulation):
    path = simulation.host.preferences_directory / "LineSelect.id"
    path.unlink()
    path.mkdir()
    simulation.restart_plugin()
    simulation.restart_plugin()
    _, second, third = simulation.list_announcements()
    assert second["installationId"] == third["installationId"]
    assert simulation.find_log_lines("Cannot write")


def test_parses_linux_socket_addresses():
    family = struct.pack("=HH", socket.AF_INET, 0)
    interface = parse_socket_addresses(family + bytes([192, 168, 1, 20]), family + bytes([255, 255, 254, 0]), False)
    assert interface == IPv4Interface("192.168.1.20/23")


def test_parses_macos_socket_addresses_with_a_truncated_netmask():
    interface = parse_socket_addresses(bytes([16, 2, 0, 0, 10, 1, 2, 3]), bytes([6, 0, 0, 0, 255, 255, 99, 99]), True)
    assert interface == IPv4Interface("10.1.2.3/16")


def test_skips_socket_addresses_of_other_families():
    assert parse_socket_addresses(struct.pack("=H6x", socket.AF_INET6), bytes(8), False) is None


def test_parses_the_windows_address_table_without_disconnected_adapters():
    def pack_row(address, state):
        return (
            socket.inet_aton(address)
            + bytes(4)
            + socket.inet_aton("255.255.255.0")
            + struct.pack("<IIHH", 1, 65535, 0, state)
        )

    rows = [pack_row("192.168.1.20", 0x05), pack_row("10.0.0.5", 0x09), pack_row("0.0.0.0", 0x01)]
    table = struct.pack("<I", len(rows)) + b"".join(rows) + bytes(100)
    assert parse_ip_address_table(table) == [IPv4Interface("192.168.1.20/24")]
