import json
from collections import Counter
from random import Random

import pytest

from lineselect.protocol.messages import Input, MalformedMessageError, Subscribe, parse_message

KEY = {"t": "key", "pos": "pilot", "k": "A", "seq": 1, "streamId": "abcdefgh", "pressedAtMs": 1.5, "action": "press"}
VALID_MESSAGES = [
    KEY,
    KEY | {"t": "knob", "k": "SELECTOR", "knobPosition": "WPT", "stepCount": -1},
    {"t": "key", "pos": "copilot", "k": "EXEC"},
    {"t": "sub", "pos": "pilot", "unit": "fmc", "protocolVersion": 2},
    {"t": "ping", "sentAtMs": 5},
]
FIELD_NAMES = sorted({name for message in VALID_MESSAGES for name in message} | {"generation"})
FIELD_VALUES = [None, True, 0, -1, 2, 1.5, 2**53, 10**400, float("nan"), float("inf"), "", "sub", "é", "\ud800", "\0"]
FIELD_VALUES += ["x" * 65, "engineer", "release", [], ["press"], {}, {"t": "key"}]


def generate_fuzz_inputs(input_count):
    random = Random(1)
    for _ in range(input_count):
        message = random.choice(VALID_MESSAGES)
        datagram = bytearray(json.dumps(message).encode())
        mutation = random.randrange(5)
        if mutation == 0:
            yield random.randbytes(random.choice([0, 1, 20, 1472, 1473]))
        elif mutation == 1:
            yield bytes(datagram[: random.randrange(len(datagram))])
        elif mutation == 2:
            datagram[random.randrange(len(datagram))] = random.randrange(256)
            yield bytes(datagram)
        else:
            fields = {name: random.choice(FIELD_VALUES) for name in random.sample(FIELD_NAMES, mutation - 2)}
            yield json.dumps(message | fields).encode()


def parse(message):
    return parse_message(json.dumps(message).encode())


def test_parses_the_minimal_version_1_messages():
    assert parse({"t": "sub", "pos": "pilot", "unit": "fmc"}) == Subscribe("pilot", 1)
    assert parse({"t": "key", "pos": "pilot", "k": "EXEC"}) == Input("pilot", "EXEC")


def test_a_newer_app_gets_version_2():
    assert parse({"t": "sub", "pos": "pilot", "protocolVersion": 3}) == Subscribe("pilot", 2)


def test_ignores_unknown_types_and_fields():
    assert parse({"t": "future"}) is None
    assert parse(KEY | {"future": [1]}) == parse(KEY)


@pytest.mark.parametrize(
    "fields",
    [{"pos": "navigator"}, {"k": ""}, {"k": 5}, {"seq": 0}, {"seq": None}, {"seq": True}, {"seq": 1.5}, {"t": 1}]
    + [{"action": "hold"}, {"pressedAtMs": float("nan")}, {"streamId": "\ud800"}, {"t": "knob", "stepCount": 1000}],
    ids=ascii,
)
def test_rejects_an_invalid_field(fields):
    with pytest.raises(MalformedMessageError):
        parse(KEY | fields)


@pytest.mark.parametrize("datagram", [b"", b"\xff", b"null", b"[]", b"{", b"[" * 1472, b"BECN\0"], ids=len)
def test_rejects_a_datagram_that_is_no_json_object(datagram):
    with pytest.raises(MalformedMessageError):
        parse_message(datagram)


def test_accepts_1472_bytes_and_drops_and_counts_1473(simulation, client):
    for byte_count in (1472, 1473):
        client.send_raw(json.dumps({"t": "ping", "sentAtMs": byte_count}).encode().ljust(byte_count))
    simulation.run_frames()
    assert [pong["sentAtMs"] for pong in client.list_messages("pong")] == [1472]
    assert "Dropped datagrams: 1\n" in simulation.write_report()


def test_parser_survives_100000_fuzzed_datagrams():
    outcomes = Counter()
    for datagram in generate_fuzz_inputs(100_000):
        try:
            outcomes[type(parse_message(datagram)).__name__] += 1
        except MalformedMessageError:
            outcomes["malformed"] += 1
    assert set(outcomes) == {"Input", "Subscribe", "Ping", "NoneType", "malformed"}


def test_plugin_serves_a_client_after_fuzzed_datagrams(simulation):
    sender = simulation.create_client()
    for index, datagram in enumerate(generate_fuzz_inputs(20_000)):
        sender.send_raw(datagram)
        simulation.run_frames(int(index % 100 == 0))
    assert len(simulation.connect_client().get_last("cdu")["rows"]) == 14
    assert len(simulation.find_log_lines("Dropped a datagram")) == 1
