"""Reads the profile files and applies their inheritance."""

import json
from pathlib import Path

from ..validation import JsonObject, ProfileError, expand_range, matches_type, substitute_variables
from .profile import Profile, parse_profile

PROFILES_DIRECTORY = Path(__file__).resolve().parent.parent / "profiles"


def merge_objects(base: JsonObject, overrides: JsonObject) -> JsonObject:
    """Merges objects recursively. Any other value replaces the inherited one."""
    merged = dict(base)
    for name, value in overrides.items():
        is_nested = isinstance(value, dict) and isinstance(base.get(name), dict)
        merged[name] = merge_objects(base[name], value) if is_nested else value
    return merged


def remove_nulls(data: JsonObject) -> JsonObject:
    return {
        name: remove_nulls(value) if isinstance(value, dict) else value
        for name, value in data.items()
        if value is not None
    }


def expand_keys(keys: JsonObject) -> JsonObject:
    """Expands ranges such as `"L{1..6}": "lsk_{n}"`, so that a derived profile can override a single key."""
    return {
        key_id: substitute_variables(value, {"n": item, "lowercase": item.lower()})
        for template, value in keys.items()
        for key_id, item in expand_range(template).items()
    }


def read_profile_data(directory: Path, name: str, descendant_names: tuple[str, ...] = ()) -> JsonObject:
    """Returns the file `name` merged over the files that it extends, in their order."""
    if name in descendant_names:
        raise ProfileError(f"extends forms a cycle: {' > '.join([*descendant_names, name])}")
    try:
        data = json.loads((directory / f"{name}.json").read_text(encoding="utf-8-sig"))
    except (OSError, ValueError) as error:
        raise ProfileError(f"cannot read {name}.json: {error}") from None
    if not isinstance(data, dict) or not matches_type(data.get("extends", []), list[str]):
        raise ProfileError(f"{name}.json must hold an object whose extends is a list of file names")
    if isinstance(data.get("keys"), dict):
        data["keys"] = expand_keys(data["keys"])
    inherited: JsonObject = {}
    for parent_name in data.pop("extends", []):
        inherited = merge_objects(inherited, read_profile_data(directory, parent_name, (*descendant_names, name)))
    return merge_objects(inherited, data)


def load_profiles(directory: Path = PROFILES_DIRECTORY) -> tuple[list[Profile], list[str]]:
    """Returns the valid profiles in detection order, and one error for each invalid file."""
    profiles = []
    errors = []
    # macOS writes a ._NAME metadata file beside each file on a FAT or exFAT volume.
    for path in sorted(directory.glob("[!.]*.json")):
        try:
            profiles.append(parse_profile(path.stem, remove_nulls(read_profile_data(directory, path.stem))))
        except ProfileError as error:
            errors.append(f"Profile {path.name} is ignored: {error}")
    # A profile that depends on an option is more specific than the one that it extends.
    profiles.sort(key=lambda profile: (profile.priority, profile.option is None))
    return profiles, errors
