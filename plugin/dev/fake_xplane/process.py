"""Runs the fake host as a process that reads actions and prints events, one JSON object a line."""

import argparse
import json
import queue
import re
import sys
import tempfile
import threading
import time
from pathlib import Path
from typing import Any

from lineselect.system import System, get_wall_clock_ms

from .aircraft import find_profile
from .api import Event
from .host import FakeHost, VirtualClock

LISTENING_PATTERN = re.compile(r"Listening on UDP [0-9.]+:([0-9]+)")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Runs the real plugin on a fake X-Plane until standard input closes.")
    parser.add_argument("--aircraft", default="B738", help="a catalog key, or ICAO:<code>")
    parser.add_argument("--xplane-version", type=int, choices=(11, 12), default=12)
    parser.add_argument("--port", type=int, default=49801, help="0 takes any free port")
    parser.add_argument("--discovery-port", type=int, default=49800)
    parser.add_argument("--name", default="SIM-PC")
    parser.add_argument("--fps", type=float, default=60)
    parser.add_argument("--redraw-early", action="store_true", help="run the aircraft before the flight model")
    parser.add_argument("--lan", action="store_true", help="announce on every interface instead of loopback")
    parser.add_argument("--stepped", action="store_true", help="advance a virtual clock on each step action")
    arguments = parser.parse_args()
    if not arguments.fps > 0:
        parser.error("--fps must be positive")
    try:
        find_profile(arguments.aircraft)
    except ValueError as error:
        parser.error(str(error))
    return arguments


def print_event(event: Event) -> None:
    print(json.dumps(event), flush=True)


class HostProcess:
    def __init__(self, arguments: argparse.Namespace, directory: Path) -> None:
        self._frame_duration_s: float = 1 / arguments.fps
        self._clock = VirtualClock(get_wall_clock_ms()) if arguments.stepped else None
        self._is_paused = False
        self._is_ready = False
        self._settings = {
            "name": arguments.name,
            "port": arguments.port,
            "discovery_port": arguments.discovery_port,
            "address": "0.0.0.0" if arguments.lan else "127.0.0.1",
        }
        system = System(self._clock.get_monotonic_ms, self._clock.get_wall_clock_ms) if self._clock else System()
        self._host = FakeHost(directory, arguments.xplane_version, system, self._handle_event)
        self._host.redraws_early = arguments.redraw_early
        self._host.load_aircraft(arguments.aircraft)

    def run(self) -> None:
        self._start_plugin()
        try:
            if self._clock is None:
                self._run_in_real_time()
            else:
                for line in sys.stdin:
                    self._handle_line(line)
        finally:
            self._host.stop_plugin()

    def _handle_event(self, event: Event) -> None:
        print_event(event)
        if not self._is_ready and (match := LISTENING_PATTERN.search(event.get("text", ""))):
            self._is_ready = True
            # A restart keeps the port, also one that the operating system chose.
            self._settings["port"] = int(match[1])
            print_event({"event": "ready", "port": self._settings["port"]})

    def _start_plugin(self) -> None:
        self._host.write_config(self._settings)
        self._host.start_plugin()
        self._run_frame()

    def _run_frame(self) -> None:
        if self._clock is not None:
            self._clock.elapsed_ms += self._frame_duration_s * 1000
        if not self._is_paused:
            self._host.run_frame(self._frame_duration_s)

    def _run_in_real_time(self) -> None:
        lines: queue.SimpleQueue[str | None] = queue.SimpleQueue()

        def read_lines() -> None:
            for line in sys.stdin:
                lines.put(line)
            lines.put(None)

        threading.Thread(target=read_lines, daemon=True).start()
        frame_time_s = time.perf_counter()
        while True:
            frame_time_s = max(frame_time_s + self._frame_duration_s, time.perf_counter())
            time.sleep(max(0, frame_time_s - time.perf_counter()))
            while not lines.empty():
                line = lines.get()
                if line is None:
                    return
                self._handle_line(line)
            self._run_frame()

    def _handle_line(self, line: str) -> None:
        try:
            if line.strip():
                self._perform_action(json.loads(line))
        except (ValueError, KeyError, TypeError) as error:
            print_event({"event": "error", "text": f"Invalid action {line.strip()}: {error!r}"})

    def _perform_action(self, action: Any) -> None:
        name = action["action"]
        if name == "loadAircraft":
            self._host.load_aircraft(str(action["aircraft"]), action.get("datarefDelayS", 0))
        elif name in ("pause", "resume"):
            self._is_paused = name == "pause"
        elif name == "restartPlugin":
            self._host.stop_plugin()
            self._start_plugin()
        elif name == "step" and self._clock is not None:
            for _ in range(action["frameCount"]):
                self._run_frame()
            print_event({"event": "stepped"})
        else:
            raise ValueError("action must be loadAircraft, pause, resume, restartPlugin or, with --stepped, step")


def run_process() -> None:
    arguments = parse_arguments()
    with tempfile.TemporaryDirectory(prefix="lineselect-xplane-") as directory:
        HostProcess(arguments, Path(directory)).run()
