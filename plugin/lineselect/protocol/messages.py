"""Parses the datagrams that the app sends, and serializes the replies."""

import json
from typing import Any, NamedTuple, TypeAlias

from ..aircraft.identifiers import POSITIONS
from ..aircraft.keys import Action
from ..validation import JsonObject

PROTOCOL_VERSION = 2
MAX_DATAGRAM_BYTE_COUNT = 1472
MAX_SAFE_INTEGER = 2**53 - 1
MAX_IDENTIFIER_LENGTH = 64
MAX_STEP_COUNT = 9

JSON_ENCODER = json.JSONEncoder(ensure_ascii=False, separators=(",", ":"))


class MalformedMessageError(ValueError):
    """A datagram is not a valid message."""


class Subscribe(NamedTuple):
    position: str
    protocol_version: int


class Ping(NamedTuple):
    sent_at_ms: float | None


class Input(NamedTuple):
    """A `key` or `knob` message. `step_count` is None for a key, and `stream_id` is None in version 1."""

    position: str
    control_id: str
    action: Action = "tap"
    step_count: int | None = None
    seq: int | None = None
    stream_id: str | None = None
    generation: int | None = None
    pressed_at_ms: float | None = None


Message: TypeAlias = Subscribe | Ping | Input


def encode_message(message: JsonObject) -> bytes:
    return JSON_ENCODER.encode(message).encode("utf-8", "replace")


def get_number(data: JsonObject, name: str, types: tuple[type, ...] = (int,)) -> Any:
    """Returns the optional field `name`, which must be of one of `types` and exact in JavaScript."""
    value = data.get(name)
    if value is not None and not (type(value) in types and abs(value) <= MAX_SAFE_INTEGER):
        raise MalformedMessageError(f"{name} is not a valid number")
    return value


def get_identifier(data: JsonObject, name: str) -> str:
    value = data.get(name)
    if not (isinstance(value, str) and 0 < len(value) <= MAX_IDENTIFIER_LENGTH and value.isascii()):
        raise MalformedMessageError(f"{name} must be 1 to {MAX_IDENTIFIER_LENGTH} ASCII characters")
    return value


def get_position(data: JsonObject) -> str:
    position = get_identifier(data, "pos")
    if position not in POSITIONS:
        raise MalformedMessageError(f"pos must be one of {POSITIONS}")
    return position


def parse_input(data: JsonObject) -> Input:
    seq = get_number(data, "seq")
    stream_id = None if data.get("streamId") is None else get_identifier(data, "streamId")
    if stream_id is not None and (seq is None or seq < 1):
        raise MalformedMessageError("seq must be at least 1 in a stream")
    action = data.get("action")
    if action not in (None, "press", "release"):
        raise MalformedMessageError("action must be press or release")
    step_count = None
    if data["t"] == "knob":
        action = None
        step_count = get_number(data, "stepCount") or 0
        if abs(step_count) > MAX_STEP_COUNT:
            raise MalformedMessageError(f"stepCount must be from -{MAX_STEP_COUNT} to {MAX_STEP_COUNT}")
    return Input(
        position=get_position(data),
        control_id=get_identifier(data, "k"),
        action=action or "tap",
        step_count=step_count,
        seq=seq,
        stream_id=stream_id,
        generation=get_number(data, "generation"),
        pressed_at_ms=get_number(data, "pressedAtMs", (int, float)),
    )


def parse_message(datagram: bytes) -> Message | None:
    """Returns None for a message type that the plugin does not handle, and raises MalformedMessageError."""
    if len(datagram) > MAX_DATAGRAM_BYTE_COUNT:
        raise MalformedMessageError(f"the datagram exceeds {MAX_DATAGRAM_BYTE_COUNT} bytes")
    try:
        data = json.loads(datagram.decode("utf-8"))
    except (ValueError, RecursionError):
        raise MalformedMessageError("the datagram is not UTF-8 JSON") from None
    if not isinstance(data, dict) or not isinstance(data.get("t"), str):
        raise MalformedMessageError("the datagram is not an object with the string field t")
    if data["t"] == "sub":
        requested_version = get_number(data, "protocolVersion") or 1
        return Subscribe(get_position(data), PROTOCOL_VERSION if requested_version >= PROTOCOL_VERSION else 1)
    if data["t"] == "ping":
        return Ping(get_number(data, "sentAtMs", (int, float)))
    if data["t"] in ("key", "knob"):
        return parse_input(data)
    return None
