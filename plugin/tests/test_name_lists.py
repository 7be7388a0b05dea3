"""Checks the profiles against the name lists of X-Plane and of add-ons, which may not be redistributed."""

import os
import re
from pathlib import Path

import pytest

from fake_xplane.aircraft import NAMES_MISSING_IN_XPLANE_11, get_profiles
from lineselect.aircraft.detection import IDENTITY_SOURCES

LISTS_DIRECTORY = os.environ.get("XPLANE_NAME_LISTS_DIRECTORY")
pytestmark = pytest.mark.skipif(not LISTS_DIRECTORY, reason="XPLANE_NAME_LISTS_DIRECTORY is not set")


def read_names(*paths):
    texts = [Path(LISTS_DIRECTORY, path).read_text(encoding="latin-1") for path in paths]
    return {name for text in texts for name in re.findall(r"[\w.-]+/\S+", text)}


def collect_names(units):
    """Returns the dataref names and the command names of `units`."""
    datarefs, commands = set(), set()
    for unit in units:
        datarefs |= {source.name for section in unit.sections for source in section.sources}
        datarefs |= {element.name for element in unit.lamps.values()}
        for binding in unit.keys.values():
            datarefs |= {element.name for element in binding.datarefs}
            commands |= {binding.command} - {None}
    return datarefs, commands


def find_missing_simulator_names(profile_names, version):
    datarefs, commands = collect_names(unit for name in profile_names for unit in get_profiles()[name].units.values())
    datarefs |= {source.name for source in IDENTITY_SOURCES}
    missing = (datarefs - read_names(f"{version}/DataRefs.txt")) | (commands - read_names(f"{version}/Commands.txt"))
    return {name for name in missing if name.startswith("sim/")}


@pytest.mark.parametrize("version", ["xplane-11.40", "xplane-12.0.8", "xplane-12-2025-02", "xplane-12-2026-06"])
def test_every_version_has_all_names_of_the_default_fms(version):
    profile_names = ["B738", "MD82", "B744", "C750", "B742_FELIS_FMC", "B787_MAGKNIGHT", "B744_SPARKY"]
    assert find_missing_simulator_names(profile_names, version) == set()


def test_the_newest_version_has_every_simulator_name_of_every_profile():
    assert find_missing_simulator_names(get_profiles(), "xplane-12-2026-06") == set()


def test_the_fake_host_omits_exactly_the_names_that_xplane_11_lacks():
    datarefs, commands = collect_names(get_profiles()["A333"].units.values())
    omitted_names = set(filter(NAMES_MISSING_IN_XPLANE_11.match, datarefs | commands))
    assert find_missing_simulator_names(["A333"], "xplane-11.40") == omitted_names


@pytest.mark.parametrize("profile_name", ["B757_FLIGHTFACTOR", "B767_FLIGHTFACTOR"])
def test_flightfactor_export_has_every_name(profile_name):
    profile = get_profiles()[profile_name]
    datarefs, _ = collect_names(profile.units.values())
    assert (datarefs | set(profile.signatures[0].datarefs)) - read_names("flightfactor-757-767/datarefs.txt") == set()


def test_flightfactor_757_export_matches_no_signature_of_the_777():
    (signature,) = get_profiles()["B777_FLIGHTFACTOR"].signatures
    assert not set(signature.datarefs) <= read_names("flightfactor-757-767/datarefs.txt")


@pytest.mark.parametrize("profile_name", ["B738_ZIBO", "B738_ZIBO_FANS"])
def test_zibo_lists_have_every_command_of_the_pilot(profile_name):
    _, commands = collect_names([get_profiles()[profile_name].units["pilot"]])
    assert commands - read_names("zibo-737/B738_Commands.txt", "hubhop-2024-10/zibo-737.tsv") == set()


def test_zibo_lists_have_the_lamps_and_the_main_layers_of_the_pilot():
    datarefs, _ = collect_names([get_profiles()["B738_ZIBO"].units["pilot"]])
    missing = datarefs - read_names("zibo-737/B738_Datarefs.txt", "hubhop-2024-10/zibo-737.tsv")
    assert {name for name in missing if not name.endswith(("_GX", "_LX"))} == set()


def test_community_list_has_the_toliss_commands_of_the_pilot():
    _, commands = collect_names([get_profiles()["A319_TOLISS"].units["pilot"]])
    # The list is entered by hand and is known to lack this name.
    assert commands - read_names("hubhop-2024-10/toliss.tsv") == {"AirbusFBW/MCDU1KeyPM"}
