import json
import re
from pathlib import Path

import pytest

from fake_xplane.aircraft import get_profiles, register_identity
from lineselect.aircraft.detection import Identity

CATALOG = json.loads((Path(__file__).parents[2] / "src/core/catalog/catalog.json").read_text(encoding="utf-8"))
CATALOG_PROFILES = {profile["key"]: profile for profile in CATALOG["profiles"]}


def get_hello(simulation):
    return simulation.list_announcements()[-1]


def test_profiles_and_catalog_have_the_same_keys():
    assert {profile.catalog_key for profile in get_profiles().values()} - {None} == set(CATALOG_PROFILES)


@pytest.mark.parametrize("aircraft_key", CATALOG_PROFILES)
def test_serves_every_position_of_a_catalog_aircraft(start_simulation, aircraft_key):
    entry = CATALOG_PROFILES[aircraft_key]
    simulation = start_simulation(aircraft_key)
    hello = get_hello(simulation)
    assert (hello["acf"], hello["positions"]) == (aircraft_key, entry["positions"])
    assert hello["usesDefaultFms"] is (entry["tierRequired"] == "free")
    for position, unit_type in entry["unitTypes"].items():
        assert get_profiles()[aircraft_key].unit_type == unit_type
        client = simulation.connect_client(position)
        client.press_keys("0", pos=position)
        simulation.run_for(100)
        first_frame, *_, last_frame = client.list_messages("ins" if unit_type.startswith("ins") else "cdu")
        if entry["supportLevel"] == "unsupported":
            assert last_frame["status"] == "unsupported"
        else:
            assert last_frame["seq"] == first_frame["seq"] + 1
    assert max(len(datagram) for datagram, _ in simulation.network.sent) <= 1472


def test_stale_names_of_earlier_aircraft_do_not_mislead_detection(simulation):
    for aircraft_key in [*CATALOG_PROFILES, *reversed(CATALOG_PROFILES)]:
        simulation.host.load_aircraft(aircraft_key)
        simulation.run_frames()
        assert get_hello(simulation)["acf"] == aircraft_key


def test_fps_747_shares_the_catalog_key_of_the_ssg(start_simulation):
    simulation = start_simulation("B748_FPS")
    assert simulation.connect_client().get_last("cdu")["rows"][2].startswith("SUMMA")
    assert get_hello(simulation)["acf"] == "B748_SSG"


def test_unknown_aircraft_is_served_through_the_default_fms(start_simulation):
    client = start_simulation("ICAO:DH8D").connect_client()
    assert (client.get_last("hello")["acf"], client.get_last("hello")["usesDefaultFms"]) == ("ICAO:DH8D", True)
    assert client.get_last("cdu")["rows"][2].startswith("SUMMA")


@pytest.mark.parametrize(
    ("identity", "dataref_name"),
    [
        (Identity("MD88", "Rotate", ""), "Rotate/md80/instruments/cdu_line_01"),
        (Identity("E190", "X-Crafts", ""), "XCrafts/FMS/CDU_1_01"),
        (Identity("B462", "", ""), "FJCC/UFMC/LINE_1"),
        (Identity("A320", "FlightFactor", ""), "any/dataref"),
    ],
)
def test_unreadable_add_on_is_unsupported_and_never_reaches_the_default_fms(simulation, identity, dataref_name):
    register_identity(simulation.xp, identity)
    simulation.xp.register_dataref(dataref_name, simulation.xp.Type_Data, [0])
    simulation.run_for(1100)
    client = simulation.connect_client()
    client.press_keys("A")
    simulation.run_frames(2)
    hello = client.get_last("hello")
    assert (hello["acf"], hello["usesDefaultFms"]) == (f"ICAO:{identity.icao_code}", False)
    assert "A" in hello["unavailableKeyIds"]
    assert client.get_last("cdu")["status"] == "unsupported"
    assert simulation.list_commands() == []


def test_aircraft_change_sends_acf_and_a_frame_of_a_higher_generation(simulation, client):
    old_generation = client.get_last("cdu")["generation"]
    simulation.host.load_aircraft("B742_FELIS_LTN92")
    simulation.run_frames()
    message = client.get_last("acf")
    assert message["acf"] == client.get_last("hello")["acf"] == "B742_FELIS_LTN92"
    assert client.get_last("ins")["generation"] == message["generation"] > old_generation


def test_reloading_the_same_aircraft_raises_the_generation(simulation, client):
    simulation.host.load_aircraft("B738")
    simulation.run_frames()
    assert client.get_last("cdu")["generation"] > client.list_messages("cdu")[0]["generation"]


def test_loading_an_ai_aircraft_changes_nothing(simulation, client):
    simulation.host.send_message(simulation.xp.MSG_PLANE_LOADED, 3)
    simulation.run_for(1100)
    assert client.list_messages("acf") == []


def test_recovers_when_datarefs_appear_5_s_after_the_load(start_simulation):
    simulation = start_simulation("B738_ZIBO")
    simulation.host.load_aircraft("B738_ZIBO", dataref_delay_s=5)
    simulation.run_for(6100)
    client = simulation.connect_client()
    client.press_keys("A")
    simulation.run_for(100)
    assert simulation.list_command_names() == ["laminar/B738/button/fmc1_A"]
    assert client.get_scratchpad() == "A"


def test_names_that_appear_after_detection_are_resolved_in_the_same_generation(start_simulation):
    simulation = start_simulation("MD11")
    name = "Rotate/aircraft/controls_c/cdu_0/mcdu_key_A"
    command = simulation.xp.commands.pop(name)
    simulation.restart_plugin()
    client = simulation.connect_client()
    simulation.xp.commands[name] = command
    simulation.run_for(1100)
    client.press_keys("A")
    simulation.run_for(100)
    assert client.get_scratchpad() == "A"
    assert client.list_messages("acf") == []


@pytest.mark.parametrize(
    ("aircraft_key", "dataref_name", "value", "expected_key"),
    [
        ("B742_FELIS_LTN92", "B742/anim/nav_system_select", 0, "B742_FELIS_CIVA"),
        ("B742_FELIS_LTN92", "B742/anim/nav_system_select", 1, "B742_FELIS_FMC"),
        ("B742_FELIS_LTN92", "B742/anim/nav_system_select", 7, "ICAO:B742"),
        ("B738_ZIBO_FANS", "laminar/B738/fmc_type", 0, "B738_ZIBO"),
        ("B737_LEVELUP_FANS", "laminar/B738/fmc_type", 0, "B737_LEVELUP"),
    ],
)
def test_follows_an_option_that_changes_in_flight(start_simulation, aircraft_key, dataref_name, value, expected_key):
    simulation = start_simulation(aircraft_key)
    client = simulation.connect_client()
    simulation.xp.datarefs[dataref_name].values = [value]
    simulation.run_for(1100)
    assert [message["acf"] for message in client.list_messages("acf")] == [expected_key]


@pytest.mark.parametrize(
    ("aircraft_key", "position", "key_id", "expected_command"),
    [
        ("B738", "copilot", "MENU", "sim/FMS2/index"),
        ("A333", "engineer", "MENU", "sim/CDU3/menu"),
        ("B738_ZIBO", "pilot", "DEP_ARR", "laminar/B738/button/fmc1_dep_app"),
        ("B738_ZIBO_FANS", "pilot", "DEP_ARR", "laminar/B738/button/fmc1_clb"),
        ("B744_SPARKY", "engineer", "MENU", "laminar/B747/fms3/func_key/fix"),
        ("B777_FLIGHTFACTOR", "engineer", "L1", "1-sim/command/cduCLK1_button"),
        ("B787_MAGKNIGHT", "copilot", "EXEC", "aero787/cduR/Exec"),
        ("B733_IXEG", "pilot", "CLR", "ixeg/733/FMC/cdu1_clr"),
    ],
)
def test_irregular_bindings(start_simulation, aircraft_key, position, key_id, expected_command):
    simulation = start_simulation(aircraft_key)
    simulation.connect_client().press_keys([key_id], pos=position)
    simulation.run_frames()
    assert simulation.list_command_names() == [expected_command]


def test_hello_omits_what_an_older_simulator_lacks(start_simulation):
    hello = get_hello(start_simulation("A333", xplane_version=11))
    assert hello["positions"] == ["pilot", "copilot"]
    assert {"PERF", "MENU", "EXEC", "SELECTOR"} <= set(hello["unavailableKeyIds"])
    assert "INIT_REF" not in hello["unavailableKeyIds"]


@pytest.mark.parametrize(
    ("aircraft_key", "position", "text_name_pattern"),
    [("A339_TOLISS", "engineer", "MCDU3(?!VertSlewKeys)"), ("B757_FLIGHTFACTOR", "pilot", "cduL/display/symbols$")],
)
def test_a_screen_without_text_datarefs_is_unsupported_and_not_blank(
    start_simulation, aircraft_key, position, text_name_pattern
):
    simulation = start_simulation(aircraft_key)
    for name in list(filter(re.compile(text_name_pattern).search, simulation.xp.datarefs)):
        del simulation.xp.datarefs[name]
    simulation.restart_plugin()
    assert simulation.connect_client(position).get_last("cdu").get("status") == "unsupported"


def test_reads_the_nul_padded_lines_of_xplane_11(start_simulation):
    assert start_simulation(xplane_version=11).connect_client().get_last("cdu")["rows"][1] == " 164°     7NM"


def test_a_dimmed_lamp_is_lit(start_simulation):
    simulation = start_simulation("B757_FLIGHTFACTOR")
    simulation.host.aircraft.units["copilot"].set_lamp("msg", 0.2)
    assert simulation.connect_client("copilot").get_last("cdu")["ann"] == {"msg": True}


def test_md11_lamps_are_indexed_by_unit(start_simulation):
    simulation = start_simulation("MD11")
    simulation.xp.datarefs["Rotate/aircraft/systems/mcdu_fail_lt"].values = [0, 1, 0]
    lamps = [
        simulation.connect_client(position).get_last("cdu")["ann"] for position in ("pilot", "copilot", "engineer")
    ]
    assert lamps == [{}, {"fail": True}, {}]
