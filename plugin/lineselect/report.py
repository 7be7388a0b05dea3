"""The text file with which a pilot reports an aircraft that does not match its profile."""

import platform

from . import PLUGIN_VERSION
from .aircraft.loaded_aircraft import LoadedAircraft

REPORT_FILE_NAME = "LineSelect report.txt"


def format_report(aircraft: LoadedAircraft, xplane_version: int, network_fields: dict[str, object]) -> str:
    fields = {
        "Plugin version": PLUGIN_VERSION,
        "X-Plane version": xplane_version,
        "Python version": platform.python_version(),
        "ICAO code": aircraft.identity.icao_code,
        "Author": aircraft.identity.author,
        "Description": aircraft.identity.description,
        "Aircraft key": aircraft.key,
        "Profile": aircraft.profile.name,
        **{
            f"Unit {position}": f"{'readable' if unit.display else 'unsupported'}, {len(unit.keys)} keys"
            for position, unit in aircraft.units.items()
        },
        **network_fields,
    }
    labels = aircraft.unresolved_names.list_labels()
    lines = [*(f"{name}: {value}" for name, value in fields.items()), "", f"Unresolved names: {len(labels)}", *labels]
    return "\n".join(lines) + "\n"
