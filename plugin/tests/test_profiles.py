import json

import pytest

from lineselect.aircraft.profile import Binding, DatarefElement
from lineselect.aircraft.profile_loader import load_profiles

BASE = {
    "priority": 20,
    "unitType": "fmc",
    "signatures": [{"icaoCodes": ["TEST"]}],
    "positions": {"pilot": {"variables": {"unit": "1"}}},
    "display": {"decoder": "styledLines", "text": "a/{unit}/text{0..13}", "style": "a/{unit}/style{0..13}"},
    "keyTemplate": {"command": "a/{unit}/{key}"},
    "keys": {"L{1..3}": "left{n}", "EXEC": "exec"},
}


def load(directory, **files):
    for name, content in files.items():
        (directory / f"{name}.json").write_text(content if isinstance(content, str) else json.dumps(content))
    return load_profiles(directory)


def test_every_bundled_profile_is_valid_and_the_fallback_is_last():
    profiles, errors = load_profiles()
    assert errors == []
    assert profiles[-1].name == "OTHER_AIRCRAFT"


def test_a_derived_profile_overrides_and_removes_single_keys(tmp_path):
    derived = {"extends": ["BASE"], "priority": 10, "keys": {"L2": None, "L3": {"datarefs": ["b/keys[4]"]}}}
    (profile, _), _ = load(tmp_path, BASE=BASE, DERIVED=derived)
    assert profile.units["pilot"].keys == {
        "L1": Binding("a/1/left1"),
        "L3": Binding(None, (DatarefElement("b/keys", 4),)),
        "EXEC": Binding("a/1/exec"),
    }


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"priority": None}, "lacks the field 'priority'"),
        ({"priority": "high"}, "priority must be of type"),
        ({"signature": []}, "unknown field 'signature'"),
        ({"signatures": [{"icaoCodes": "B738"}]}, "icaoCodes must be of type"),
        ({"extends": ["MISSING"]}, "cannot read MISSING.json"),
        ({"extends": ["BAD"]}, "cycle: BAD > BAD"),
        ({"unitType": "gps"}, "unitType must be one of"),
        ({"unitType": "ins_civa"}, "require each other"),
        ({"positions": {"pilot": None, "copilot": {}}}, "lacks 'pilot'"),
        ({"positions": {"copilot": {}}}, "undefined variable"),
        ({"display": {"decoder": "morse"}}, "display.decoder must be one of"),
        ({"display": {"style": "a/style{0..5}"}}, "equally many rows"),
        ({"keys": {"LAUNCH": "launch"}}, "not 'LAUNCH'"),
        ({"keys": {"MENU": "exec"}}, "EXEC and MENU have the same binding"),
        ({"keyTemplate": None}, "needs a command or datarefs"),
        ({"lamps": {"warn": "a/warn"}}, "each lamp must be one of"),
    ],
)
def test_an_invalid_profile_is_skipped_with_its_cause(tmp_path, overrides, expected_cause):
    profiles, (error,) = load(tmp_path, BASE=BASE, BAD={"extends": ["BASE"]} | overrides)
    assert [profile.name for profile in profiles] == ["BASE"]
    assert error.startswith("Profile BAD.json is ignored: ")
    assert expected_cause in error


@pytest.mark.parametrize("content", ["{", "[]"])
def test_a_file_that_is_no_json_object_is_skipped(tmp_path, content):
    profiles, errors = load(tmp_path, BAD=content)
    assert (profiles, len(errors)) == ([], 1)
