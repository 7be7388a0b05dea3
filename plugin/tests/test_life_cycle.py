import errno
import json
import socket
import subprocess
import sys
from pathlib import Path

import pytest

DEV_DIRECTORY = Path(__file__).parents[1] / "dev"


def test_stop_closes_the_socket_and_removes_the_menu_and_the_flight_loops(simulation):
    simulation.host.stop_plugin()
    simulation.run_for(2000)
    assert (simulation.network.bound_socket, simulation.xp.menus) == (None, [])
    assert len(simulation.list_announcements()) == 1


def test_enabling_again_applies_a_changed_config(simulation):
    simulation.host.plugin.XPluginDisable()
    simulation.host.write_config({"name": "Renamed"})
    assert simulation.host.plugin.XPluginEnable() == 1
    simulation.run_frames()
    assert simulation.connect_client().get_last("hello")["name"] == "Renamed"


def test_a_failing_screen_is_unsupported_and_logged_once_while_the_other_unit_works(start_simulation):
    simulation = start_simulation(expects_errors=True)
    simulation.xp.datarefs["sim/cockpit2/radios/indicators/fms_cdu1_text_line3"].values = None
    pilot_client, copilot_client = simulation.connect_client(), simulation.connect_client("copilot")
    simulation.run_for(2000)
    assert pilot_client.get_last("cdu")["status"] == "unsupported"
    assert "rows" in copilot_client.get_last("cdu")
    assert len(simulation.find_log_lines("Error in reading the pilot screen")) == 1


def test_a_failing_command_does_not_escape_the_flight_loop_or_block_later_keys(start_simulation):
    simulation = start_simulation(expects_errors=True)
    simulation.xp.commands["sim/FMS/key_A"].handler = lambda phase: 1 / 0
    client = simulation.connect_client()
    client.press_keys("AAB")
    simulation.run_for(100)
    assert client.get_scratchpad() == "B"
    assert len(simulation.find_log_lines("ZeroDivisionError")) == 1


@pytest.mark.parametrize(
    "error",
    [ConnectionResetError(), OSError(10040, "Message too long"), OSError(errno.ENETDOWN, "Network is down")],
    ids=["Windows port unreachable", "Windows oversized datagram", "other"],
)
def test_a_receive_error_loses_no_key(simulation, client, error):
    simulation.network.deliver(error)
    client.press_keys("A")
    simulation.run_for(100)
    assert client.get_scratchpad() == "A"


def test_report_has_the_identity_and_the_unresolved_names(start_simulation):
    simulation = start_simulation("A333", xplane_version=11)
    lines = simulation.write_report().splitlines()
    assert simulation.xp.menus[0].item_names == ["Write aircraft report"]
    assert {"ICAO code: A333", "Profile: A333", "X-Plane version: 11550", "command sim/FMS/perf"} <= set(lines)
    assert "dataref sim/cockpit2/radios/indicators/fms_cdu3_text_line0" in lines
    assert "command sim/FMS/prog" not in lines


def test_report_that_cannot_be_written_tells_the_pilot(simulation):
    (simulation.directory / "LineSelect report.txt").mkdir()
    simulation.xp.menus[0].handler(None, None)
    assert "could not save the report" in simulation.xp.spoken_texts[-1]


def test_report_without_an_aircraft_tells_the_pilot(simulation):
    simulation.host.plugin.XPluginDisable()
    simulation.xp.menus[0].handler(None, None)
    assert "no aircraft" in simulation.xp.spoken_texts[-1]


def test_host_process_performs_actions_until_its_input_closes():
    actions = [{"action": "loadAircraft", "aircraft": "MD11"}, {"action": "restartPlugin"}, {"action": "fly"}]
    actions.append({"action": "step", "frameCount": 2})
    with socket.socket(socket.AF_INET, socket.SOCK_DGRAM) as listener:
        listener.bind(("127.0.0.1", 0))
        listener.settimeout(5)
        options = ["--stepped", "--port", "0", "--discovery-port", str(listener.getsockname()[1])]
        output = subprocess.check_output(
            [sys.executable, "-S", DEV_DIRECTORY / "run_host.py", *options],
            input="".join(f"{json.dumps(action)}\n" for action in actions),
            text=True,
        )
        hellos = [json.loads(listener.recv(2048)) for _ in range(2)]
    events = [event for event in map(json.loads, output.splitlines()) if event["event"] != "log"]
    assert [event["event"] for event in events] == ["ready", "error", "stepped"]
    assert [(hello["acf"], hello["port"]) for hello in hellos] == [
        ("B738", events[0]["port"]),
        ("MD11", events[0]["port"]),
    ]
