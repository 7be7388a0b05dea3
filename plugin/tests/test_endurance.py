import gc
import sys
from itertools import cycle
from random import Random

import pytest

from lineselect.network.clients import MAX_HANDLED_COUNT_PER_FRAME
from lineselect.network.transport import MAX_RECEIVE_COUNT_PER_FRAME

FLOOD_COUNT_PER_FRAME = 10_000 // 60 + 1
FLOOD_DATAGRAMS = {
    "garbage": lambda index: b"\xff" * 200,
    "pings": lambda index: b'{"t":"ping","sentAtMs":%d}' % index,
    "subscriptions": lambda index: b'{"t":"sub","pos":"copilot"}',
    "streams": lambda index: b'{"t":"key","pos":"copilot","k":"A","seq":2,"streamId":"%d"}' % index,
}


def count_allocated_blocks():
    gc.collect()
    return sys.getallocatedblocks()


def test_memory_is_flat_over_12_hours_with_aircraft_changes_and_reconnects(simulation):
    """One frame a second. Each hour loads the same four aircraft, and the app takes a new socket every minute."""
    random = Random(1)
    aircraft_keys = cycle(["B738_ZIBO", "B757_FLIGHTFACTOR", "B742_FELIS_LTN92", "B738"])
    block_counts = []
    for _hour in range(12):
        for minute in range(60):
            if minute % 15 == 0:
                simulation.host.load_aircraft(next(aircraft_keys), dataref_delay_s=5)
            client = simulation.connect_client()
            for second in range(60):
                client.subscribe(protocol_version=1 if minute % 10 == 9 else 2)
                client.send(t="ping", sentAtMs=simulation.clock.elapsed_ms)
                if second == 10:
                    client.press_keys([*random.choices("ABCDEFGH", k=3), "CLR", "L1"])
                simulation.run_frames(frame_ms=1000)
            assert client.get_last("ack")["seq"] == 5
            assert simulation.find_log_lines("Error in") == []
            simulation.network.sent.clear()
            simulation.events.clear()
        block_counts.append(count_allocated_blocks())
    # The bounded tables are full after three hours. One leaked object per reconnect would add 540 blocks.
    assert block_counts[-1] - block_counts[2] < 300


@pytest.mark.parametrize("source_count", [1, 1000])
@pytest.mark.parametrize("flood_name", FLOOD_DATAGRAMS)
def test_a_client_is_served_during_a_flood_of_10000_datagrams_a_second(simulation, client, flood_name, source_count):
    text = "THEQUICKBROWNFOX"
    datagram_indices = iter(range(10**6))
    for frame_index in range(4 * len(text)):
        for _ in range(FLOOD_COUNT_PER_FRAME):
            index = next(datagram_indices)
            simulation.network.deliver((FLOOD_DATAGRAMS[flood_name](index), ("192.168.1.66", 1 + index % source_count)))
        if frame_index % 4 == 0:
            client.press_keys(text[frame_index // 4])
        sent_count = len(simulation.network.sent)
        simulation.run_frames()
        # The most that one frame sends is a 14-part version 1 frame and a hello to each of 16 clients.
        assert len(simulation.network.sent) - sent_count <= 16 * 15 + MAX_HANDLED_COUNT_PER_FRAME
    assert client.get_scratchpad() == text


def test_one_frame_receives_and_handles_a_bounded_number_of_datagrams(simulation, client):
    for index in range(1000):
        client.send(t="ping", sentAtMs=index)
    simulation.run_frames()
    assert len(simulation.network.bound_socket.incoming) == 1000 - MAX_RECEIVE_COUNT_PER_FRAME
    assert len(client.list_messages("pong")) == MAX_HANDLED_COUNT_PER_FRAME
