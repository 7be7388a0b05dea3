"""Prints the plugin's profiles as JSON, for the test that compares them with the app's catalog and layouts."""

import json
import sys
from pathlib import Path

sys.path.insert(0, str(Path(__file__).resolve().parent.parent))

from lineselect.aircraft.identifiers import KEY_IDS, KNOB_IDS
from lineselect.aircraft.profile import Binding, Profile
from lineselect.aircraft.profile_loader import load_profiles
from lineselect.validation import JsonObject


def describe_binding(binding: Binding) -> str:
    return binding.command or " + ".join(f"{name}[{offset}]" for name, offset in binding.datarefs)


def describe_profile(profile: Profile) -> JsonObject:
    positions = {
        position: {
            "unitType": profile.unit_type,
            "isSupported": bool(unit.sections),
            "bindings": {key_id: describe_binding(binding) for key_id, binding in unit.keys.items()}
            | {knob_id: " / ".join(map(describe_binding, bindings)) for knob_id, bindings in unit.knobs.items()},
        }
        for position, unit in profile.units.items()
    }
    return {"usesDefaultFms": profile.uses_default_fms, "positions": positions}


if __name__ == "__main__":
    profiles, errors = load_profiles()
    if errors:
        sys.exit("\n".join(errors))
    aircraft = {profile.name: describe_profile(profile) for profile in profiles if profile.name == profile.catalog_key}
    print(json.dumps({"keyIds": [*KEY_IDS, *KNOB_IDS], "aircraft": aircraft}))
