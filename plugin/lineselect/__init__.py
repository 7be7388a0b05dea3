"""The LineSelect plugin for X-Plane 11 and 12."""

PLUGIN_VERSION = "1.0.0"
