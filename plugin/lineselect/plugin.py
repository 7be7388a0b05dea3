"""The plugin's life cycle, flight loops and menu."""

from collections.abc import Callable
from pathlib import Path

from . import PLUGIN_VERSION
from .aircraft.profile_loader import load_profiles
from .aircraft.tracker import AircraftTracker
from .bridge import Bridge
from .config import load_config
from .installation import load_installation_id
from .logger import Logger
from .report import REPORT_FILE_NAME, format_report
from .system import Handle, System, XPlaneApi

EVERY_FRAME = -1.0
USER_AIRCRAFT_INDEX = 0


class Plugin:
    def __init__(self, xp: XPlaneApi, system: System) -> None:
        self._xp = xp
        self._system = system
        self._logger = Logger(xp)
        profiles, self._profile_errors = load_profiles()
        self._tracker = AircraftTracker(xp, system, profiles, self._logger)
        self._bridge: Bridge | None = None
        self._menu: Handle | None = None
        self._flight_loops: list[Handle] = []

    def start(self) -> None:
        self._logger.log(f"Version {PLUGIN_VERSION} started.")
        for error in self._profile_errors:
            self._logger.log(error)
        self._menu = self._xp.createMenu(name="LineSelect", handler=self._write_report)
        if self._menu is not None:
            self._xp.appendMenuItem(self._menu, "Write aircraft report")

    def stop(self) -> None:
        if self._menu is not None:
            self._xp.destroyMenu(self._menu)
            self._menu = None

    def enable(self) -> None:
        """Reads the config file again, so that disabling and enabling the plugin applies a change."""
        preferences_directory = Path(self._xp.getSystemPath(), "Output", "preferences")
        host_name = self._system.get_host_name()
        config, config_errors = load_config(preferences_directory, host_name)
        for error in config_errors:
            self._logger.log(error)
        self._bridge = Bridge(
            system=self._system,
            config=config,
            tracker=self._tracker,
            logger=Logger(self._xp),
            installation_id=load_installation_id(preferences_directory, host_name, self._logger),
            # The number begins with the major version: 11550 is X-Plane 11.55.
            simulator_version=int(str(self._xp.getVersions()[0])[:2]),
        )
        self._start_flight_loop(self._bridge.begin_frame, self._xp.FlightLoop_Phase_BeforeFlightModel)
        self._start_flight_loop(self._bridge.finish_frame, self._xp.FlightLoop_Phase_AfterFlightModel)

    def disable(self) -> None:
        while self._flight_loops:
            self._xp.destroyFlightLoop(self._flight_loops.pop())
        bridge, self._bridge = self._bridge, None
        if bridge is not None:
            bridge.close()

    def handle_message(self, message: int, parameter: int) -> None:
        is_aircraft_message = message in (self._xp.MSG_PLANE_LOADED, self._xp.MSG_PLANE_UNLOADED)
        if is_aircraft_message and parameter == USER_AIRCRAFT_INDEX and self._bridge is not None:
            self._bridge.unload_aircraft()

    def _start_flight_loop(self, run_phase: Callable[[int], None], phase: int) -> None:
        def run_flight_loop(since_last_call_s: float, since_last_loop_s: float, counter: int, ref: None) -> float:
            run_phase(self._system.get_monotonic_ms())
            return EVERY_FRAME

        flight_loop = self._xp.createFlightLoop(run_flight_loop, phase, None)
        self._flight_loops.append(flight_loop)
        self._xp.scheduleFlightLoop(flight_loop, EVERY_FRAME)

    def _write_report(self, menu_ref: None, item_ref: None) -> None:
        aircraft = self._tracker.aircraft
        if aircraft is None or self._bridge is None:
            self._xp.speakString("LineSelect has no aircraft to report. Enable the plugin and start a flight.")
            return
        path = Path(self._xp.getSystemPath(), REPORT_FILE_NAME)
        try:
            path.write_text(
                format_report(aircraft, self._xp.getVersions()[0], self._bridge.describe_network()), "utf-8"
            )
        except OSError as error:
            self._logger.log(f"Cannot write {path}: {error.strerror}.")
            self._xp.speakString(f"LineSelect could not save the report: {error.strerror}.")
        else:
            self._logger.log(f"Wrote {path}.")
            self._xp.speakString("The LineSelect report is in the X-Plane folder.")
