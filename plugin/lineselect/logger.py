"""Writes to XPPython3's log file."""

import traceback

from .system import XPlaneApi

MAX_DISTINCT_MESSAGE_COUNT = 100


class Logger:
    def __init__(self, xp: XPlaneApi) -> None:
        self._xp = xp
        self._logged_keys: set[str] = set()

    def log(self, text: str) -> None:
        self._xp.log(f"LineSelect: {text}")
        # A call without an argument flushes the log file.
        self._xp.log()

    def log_once(self, key: str, text: str) -> None:
        """Logs `text` at the first call with `key`, so that a fault in the flight loop cannot fill the disk."""
        if key not in self._logged_keys and len(self._logged_keys) < MAX_DISTINCT_MESSAGE_COUNT:
            self._logged_keys.add(key)
            self.log(text)

    def log_exception(self, operation: str, error: Exception) -> None:
        """Logs the traceback once for each combination of `operation` and exception type."""
        key = f"{operation} {type(error).__name__}"
        if key not in self._logged_keys:
            self.log_once(key, f"Error in {operation}:\n{''.join(traceback.format_exception(error)).rstrip()}")
