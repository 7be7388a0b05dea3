"""Chooses the profile of the loaded aircraft."""

from typing import NamedTuple

from ..decoders.common import Source, decode_c_string
from ..system import XPlaneApi
from .datarefs import find_dataref, find_reader
from .profile import AircraftOption, Profile, Signature

IDENTITY_SOURCES = (
    Source("sim/aircraft/view/acf_ICAO", 40),
    Source("sim/aircraft/view/acf_author", 500),
    Source("sim/aircraft/view/acf_descrip", 260),
)


class Identity(NamedTuple):
    icao_code: str
    author: str
    description: str


def read_text(xp: XPlaneApi, source: Source) -> str:
    reader = find_reader(xp, source)
    return decode_c_string(reader.read()).strip() if reader else ""


def read_identity(xp: XPlaneApi) -> Identity:
    icao_code, author, description = (read_text(xp, source) for source in IDENTITY_SOURCES)
    return Identity(icao_code.upper(), author, description)


def matches_signature(xp: XPlaneApi, signature: Signature, identity: Identity) -> bool:
    return (
        (not signature.icao_codes or identity.icao_code in signature.icao_codes)
        and (not signature.authors or any(text in identity.author for text in signature.authors))
        and (not signature.descriptions or any(text in identity.description for text in signature.descriptions))
        and all(find_dataref(xp, name) is not None for name in signature.datarefs)
    )


def matches_option(xp: XPlaneApi, option: AircraftOption) -> bool:
    reader = find_reader(xp, Source(option.dataref, 1, is_text=False))
    return reader is not None and reader.read() == [option.value]


def detect_profile(xp: XPlaneApi, profiles: list[Profile], identity: Identity) -> Profile:
    """Returns the first profile that matches. The last one, OTHER_AIRCRAFT, matches every aircraft."""
    for profile in profiles:
        if any(matches_signature(xp, signature, identity) for signature in profile.signatures) and (
            profile.option is None or matches_option(xp, profile.option)
        ):
            return profile
    raise LookupError(f"no profile matches {identity}: profiles/OTHER_AIRCRAFT.json is missing or invalid")
