"""Follows the loaded aircraft."""

from enum import Enum, auto

from ..logger import Logger
from ..system import Interval, System, XPlaneApi
from .detection import detect_profile, read_identity
from .loaded_aircraft import LoadedAircraft
from .profile import Profile

DETECTION_INTERVAL_MS = 1000


class AircraftChange(Enum):
    REPLACED = auto()
    """Another aircraft, another option of it, or the same one loaded again. The generation has risen."""
    NAMES_RESOLVED = auto()
    """The same aircraft has registered names that were missing."""


class AircraftTracker:
    """Detection never stops, because add-ons register their names late and their options change in flight."""

    def __init__(self, xp: XPlaneApi, system: System, profiles: list[Profile], logger: Logger) -> None:
        self._xp = xp
        self._system = system
        self._profiles = profiles
        self._logger = logger
        self._interval = Interval(DETECTION_INTERVAL_MS)
        self.aircraft: LoadedAircraft | None = None
        self.generation = 0

    def invalidate(self) -> None:
        """Drops every handle. The next update detects the aircraft again."""
        self.aircraft = None
        self._interval.expire()

    def update(self, now_ms: int) -> AircraftChange | None:
        if not self._interval.poll(now_ms):
            return None
        identity = read_identity(self._xp)
        profile = detect_profile(self._xp, self._profiles, identity)
        previous = self.aircraft
        if previous is not None and previous.profile is profile and previous.identity.icao_code == identity.icao_code:
            if not previous.unresolved_names.retry():
                return None
            self.aircraft = LoadedAircraft(self._xp, profile, identity)
            return AircraftChange.NAMES_RESOLVED
        self.aircraft = LoadedAircraft(self._xp, profile, identity)
        # The generation rises even if the wall clock was set back.
        self.generation = max(self._system.get_wall_clock_ms(), self.generation + 1)
        self._logger.log(
            f"Aircraft {self.aircraft.key}, profile {profile.name}, units: {', '.join(self.aircraft.units)}."
        )
        return AircraftChange.REPLACED
