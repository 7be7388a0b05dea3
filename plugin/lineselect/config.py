"""Reads the optional LineSelect.ini."""

import codecs
import re
from collections.abc import Callable
from dataclasses import dataclass, replace
from ipaddress import IPv4Address
from pathlib import Path
from typing import Any

# Notepad appends .txt while Explorer hides file extensions.
CONFIG_FILE_NAMES = ("lineselect.ini", "lineselect.ini.txt")
ANY_ADDRESS = "0.0.0.0"
MAX_NAME_LENGTH = 40
BOOLEANS = {"yes": True, "true": True, "on": True, "1": True, "no": False, "false": False, "off": False, "0": False}


@dataclass(frozen=True)
class Config:
    name: str
    port: int = 49801
    discovery_port: int = 49800
    address: str = ANY_ADDRESS
    allow_public_addresses: bool = False


def parse_name(text: str) -> str:
    if not 1 <= len(text) <= MAX_NAME_LENGTH or not text.isprintable():
        raise ValueError(f"must have 1 to {MAX_NAME_LENGTH} printable characters")
    return text


def parse_port(text: str, minimum: int) -> int:
    if not re.fullmatch(r"[0-9]{1,5}", text) or not minimum <= int(text) <= 65535:
        raise ValueError(f"must be a number from {minimum} to 65535")
    return int(text)


def parse_address(text: str) -> str:
    try:
        return str(IPv4Address(text))
    except ValueError:
        raise ValueError("must be an IPv4 address such as 192.168.1.20") from None


def parse_boolean(text: str) -> bool:
    if text.lower() not in BOOLEANS:
        raise ValueError("must be yes or no")
    return BOOLEANS[text.lower()]


SETTING_PARSERS: dict[str, Callable[[str], Any]] = {
    "name": parse_name,
    "port": lambda text: parse_port(text, minimum=0),
    "discovery_port": lambda text: parse_port(text, minimum=1),
    "address": parse_address,
    "allow_public_addresses": parse_boolean,
}


def decode_config(content: bytes) -> str:
    """Decodes each encoding that Notepad offers: UTF-8 with or without a BOM, UTF-16 and ANSI."""
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return content.decode("utf-16", "replace")
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        return content.decode("cp1252", "replace")


def parse_setting(line: str) -> tuple[str, Any]:
    match = re.fullmatch(r"([^=:]+)[=:](.*)", line)
    if match is None:
        raise ValueError(f"{line!r} is not of the form setting = value")
    written_name = match[1].strip()
    normalized_name = re.sub(r"[\s_-]", "", written_name.lower())
    name = next((name for name in SETTING_PARSERS if name.replace("_", "") == normalized_name), None)
    if name is None:
        raise ValueError(f"unknown setting {written_name!r}; the settings are {', '.join(SETTING_PARSERS)}")
    text = re.sub(r"\s+[#;](\s.*)?$", "", match[2]).strip().strip("\"'“”").strip()
    try:
        return name, SETTING_PARSERS[name](text)
    except ValueError as error:
        raise ValueError(f"{name} {error}, not {text!r}") from None


def parse_config(text: str, defaults: Config) -> tuple[Config, list[str]]:
    """Returns the config and one error for each invalid line. An invalid line does not affect the other lines."""
    config = defaults
    errors = []
    for line_number, raw_line in enumerate(text.splitlines(), start=1):
        line = raw_line.strip()
        if not line or line.startswith(("#", ";", "[")):
            continue
        try:
            name, value = parse_setting(line)
            config = replace(config, **{name: value})
        except ValueError as error:
            errors.append(f"line {line_number}: {error}. The line is ignored.")
    if config.port == config.discovery_port:
        errors.append(f"port and discovery_port are both {config.port}. The default ports are used.")
        config = replace(config, port=defaults.port, discovery_port=defaults.discovery_port)
    return config, errors


def load_config(directory: Path, host_name: str) -> tuple[Config, list[str]]:
    """Returns the config in `directory`, or the defaults where there is none, and the errors to log."""
    defaults = Config(name=host_name.removesuffix(".local")[:MAX_NAME_LENGTH] or "X-Plane")
    paths = sorted(path for path in directory.glob("*") if path.name.lower() in CONFIG_FILE_NAMES)
    if not paths:
        return defaults, []
    try:
        content = paths[0].read_bytes()
    except OSError as error:
        return defaults, [f"{paths[0].name} cannot be read: {error.strerror}. The default settings are used."]
    config, errors = parse_config(decode_config(content), defaults)
    return config, [f"{paths[0].name}, {error}" for error in errors]
