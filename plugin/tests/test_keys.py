import pytest

from lineselect.aircraft.keys import MAX_QUEUED_INPUT_COUNT

CLEAR = "sim/FMS/key_clear"
CIVA = "de/philippmuenzel/xciva/cdu/"


def test_executes_keys_in_order_and_shows_the_result(simulation, client):
    client.press_keys([*"KSEA", "L1"])
    simulation.run_for(150)
    assert client.get_last("cdu")["rows"][2].startswith("KSEA")
    assert client.get_last("cdu")["ann"] == {"exec": True}
    assert client.get_last("ack") == {"t": "ack", "streamId": client.stream_id, "seq": 5}
    assert simulation.list_commands() == [
        (f"sim/FMS/{key}", "once") for key in ["key_K", "key_S", "key_E", "key_A", "ls_1l"]
    ]


def test_executes_one_key_per_simulator_frame(simulation, client):
    client.press_keys("ABC")
    simulation.run_frames(2)
    assert len(simulation.list_commands()) == 2


@pytest.mark.parametrize("gap_ms", [0, 60])
@pytest.mark.parametrize("aircraft_key", ["B738", "B757_FLIGHTFACTOR", "B733_IXEG", "B748_SSG"])
def test_a_double_letter_gives_two_characters(start_simulation, aircraft_key, gap_ms):
    simulation = start_simulation(aircraft_key)
    client = simulation.connect_client()
    for _ in range(2):
        client.press_keys("L")
        simulation.run_for(gap_ms)
    simulation.run_for(200)
    assert client.get_scratchpad() == "LL"


def test_dataref_pulse_returns_to_0_before_the_next_key(start_simulation):
    simulation = start_simulation("B742_FELIS_LTN92")
    simulation.connect_client().press_keys(["Y", "ENT"], pos="engineer")
    simulation.run_for(200)
    letters, enter = "B742/LTN3/but_letters", "B742/LTN3/but_ENT"
    assert simulation.list_writes() == [(letters, 24, 1), (letters, 24, 0), (enter, None, 1), (enter, None, 0)]


def test_dataref_pulse_lasts_30_ms_at_a_high_frame_rate(start_simulation):
    simulation = start_simulation("B757_FLIGHTFACTOR")
    simulation.connect_client().press_keys("A")
    simulation.run_frames(6, frame_ms=5)
    assert [value for _, _, value in simulation.list_writes()] == [1]


@pytest.mark.parametrize("type_name", ["Type_Float", "Type_Double", "Type_FloatArray"])
def test_challenger_pulses_a_dataref_of_any_numeric_type_if_the_command_is_missing(start_simulation, type_name):
    simulation = start_simulation("CL650")
    del simulation.xp.commands["CL650/CDU/1/exec"]
    simulation.xp.register_dataref("CL650/CDU/1/exec", getattr(simulation.xp, type_name), [0.0], is_writable=True)
    simulation.restart_plugin()
    simulation.connect_client().press_keys(["EXEC"])
    simulation.run_for(100)
    assert [value for _, _, value in simulation.list_writes()] == [1, 0]


def test_ssg_sends_each_key_to_both_cdus(start_simulation):
    simulation = start_simulation("B748_SSG")
    simulation.connect_client().press_keys("A")
    simulation.run_frames()
    assert simulation.list_writes() == [("SSG/CDU/cdu1_a_sw", None, 1), ("SSG/CDU/cdu2_a_sw", None, 1)]


def test_held_clr_begins_at_the_press_and_ends_at_the_release(simulation, client):
    client.press_keys(["CLR"], action="press")
    simulation.run_for(1200)
    assert simulation.list_commands() == [(CLEAR, "begin")]
    client.press_keys(["CLR"], action="release")
    simulation.run_for(100)
    assert simulation.list_commands() == [(CLEAR, "begin"), (CLEAR, "end")]


def test_held_clr_keeps_a_dataref_at_1(start_simulation):
    simulation = start_simulation("B757_FLIGHTFACTOR")
    client = simulation.connect_client()
    client.press_keys(["CLR"], action="press")
    simulation.run_for(1200)
    assert [value for _, _, value in simulation.list_writes()] == [1]
    client.press_keys(["CLR"], action="release")
    simulation.run_for(100)
    assert [value for _, _, value in simulation.list_writes()] == [1, 0]


@pytest.mark.parametrize("actions", [["press", "release"], ["press"]])
def test_text_typed_right_after_clr_survives(simulation, client, actions):
    for action in actions:
        client.press_keys(["CLR"], action=action)
    client.press_keys("A")
    simulation.run_for(100)
    assert simulation.list_commands() == [(CLEAR, "begin"), (CLEAR, "end"), ("sim/FMS/key_A", "once")]


@pytest.mark.parametrize(
    "interrupt",
    [
        pytest.param(lambda simulation: simulation.run_for(3020), id="timeout"),
        pytest.param(lambda simulation: simulation.host.load_aircraft("MD11"), id="aircraft change"),
        pytest.param(lambda simulation: simulation.host.plugin.XPluginDisable(), id="disable"),
    ],
)
def test_no_key_stays_held_without_its_release(simulation, client, interrupt):
    client.press_keys(["CLR"], action="press")
    simulation.run_frames()
    interrupt(simulation)
    assert simulation.list_commands() == [(CLEAR, "begin"), (CLEAR, "end")]


def test_release_without_a_press_does_nothing(simulation, client):
    client.press_keys(["CLR"], action="release")
    simulation.run_for(100)
    assert simulation.list_commands() == []


@pytest.mark.parametrize("fields", [{"k": "N1_LIMIT"}, {"k": "sim/FMS/exec"}, {"pos": "engineer"}, {"t": "knob"}])
def test_input_that_the_aircraft_lacks_is_acknowledged_and_ignored(simulation, client, fields):
    client.press_keys("A", **fields)
    simulation.run_frames(2)
    assert client.get_last("ack")["seq"] == 1
    assert simulation.list_commands() == []


def test_retransmission_is_acknowledged_but_not_executed_again(simulation, client):
    message = client.create_input("EXEC")
    for _ in range(3):
        client.send(**message)
        simulation.run_for(50)
    assert [ack["seq"] for ack in client.list_messages("ack")] == [1, 1, 1]
    assert len(simulation.list_commands()) == 1


def test_reordered_input_is_executed_in_order(simulation, client):
    for message in reversed([client.create_input(key_id) for key_id in "ABC"]):
        client.send(**message)
    simulation.run_for(100)
    assert client.get_scratchpad() == "ABC"


def test_stream_continues_after_a_long_outage(simulation, client):
    client.press_keys("A")
    simulation.run_frames(600, frame_ms=100)
    client.press_keys("B")
    simulation.run_frames()
    assert client.get_last("ack")["seq"] == 2


@pytest.mark.parametrize("fields", [{"pressedAtMs": -2000}, {"generation": 1}])
def test_refuses_expired_input_and_input_for_another_aircraft(simulation, client, fields):
    client.press_keys(["EXEC"], **fields)
    simulation.run_for(100)
    assert client.list_messages("ack") == []
    assert simulation.list_commands() == []


def test_input_that_waited_for_a_gap_expires_too(simulation, client):
    first, second = client.create_input("A"), client.create_input("EXEC")
    client.send(**second)
    simulation.run_for(2100)
    client.send(**first | {"pressedAtMs": simulation.clock.get_monotonic_ms()})
    simulation.run_for(100)
    assert simulation.list_command_names() == ["sim/FMS/key_A"]


def test_no_key_fires_after_the_flight_loop_was_suspended(simulation, client):
    client.press_keys(["A", "EXEC"])
    simulation.run_frames()
    client.press_keys(["EXEC"])
    client.send(t="key", pos="pilot", k="EXEC", seq=99)
    simulation.run_frames(frame_ms=10_000)
    client.send(t="key", pos="pilot", k="B", seq=100)
    simulation.run_for(100)
    assert simulation.list_command_names() == ["sim/FMS/key_A", "sim/FMS/key_B"]


@pytest.mark.parametrize("fields", [{}, {"streamId": "no-clock"}], ids=["version 1", "version 2"])
def test_a_key_without_a_timestamp_does_not_fire_after_a_suspension(simulation, client, fields):
    # Windows reports an ICMP error between the datagrams, which does not mean that the backlog has ended.
    simulation.network.deliver(OSError(10052, "Time to live expired"))
    client.send(t="key", pos="pilot", k="EXEC", seq=1, **fields)
    simulation.run_frames(frame_ms=10_000)
    simulation.run_for(100)
    assert simulation.list_commands() == []


def test_a_key_pressed_at_the_end_of_a_suspension_fires_when_it_is_resent(simulation, client):
    simulation.clock.elapsed_ms += 3000
    message = client.create_input("A")
    for _ in range(2):
        client.send(**message)
        simulation.run_frames()
    assert simulation.list_command_names() == ["sim/FMS/key_A"]


def test_aircraft_change_discards_queued_input(simulation, client):
    client.press_keys(["A", "EXEC"])
    simulation.run_frames()
    simulation.host.load_aircraft("MD82")
    simulation.run_for(100)
    assert simulation.list_command_names() == ["sim/FMS/key_A"]


def test_full_queue_withholds_the_acknowledgement_until_it_has_room(simulation, client):
    messages = [client.create_input("A") for _ in range(MAX_QUEUED_INPUT_COUNT + 5)]
    for expected_seq in (MAX_QUEUED_INPUT_COUNT, len(messages)):
        for message in messages:
            client.send(**message)
        simulation.run_for(700)
        assert client.get_last("ack")["seq"] == len(simulation.list_commands()) == expected_seq


def test_version_1_drops_a_duplicate_seq_of_the_same_client_only(simulation, client):
    for sender in (client, client, simulation.create_client()):
        sender.send(t="key", pos="pilot", k="A", seq=1_800_000_000_000)
    simulation.run_for(100)
    assert client.get_scratchpad() == "AA"
    assert client.list_messages("ack") == []


def test_version_1_executes_every_key_without_a_seq(simulation, client):
    for _ in range(2):
        client.send(t="key", pos="pilot", k="A")
    simulation.run_for(100)
    assert client.get_scratchpad() == "AA"


def test_civa_receives_knob_steps_and_keys_in_order(start_simulation):
    simulation = start_simulation("CIVA")
    client = simulation.connect_client()
    client.press_keys(["SELECTOR"], t="knob", knobPosition="WPT", stepCount=1)
    client.press_keys(["THUMBWHEEL"], t="knob", knobPosition="9", stepCount=-1)
    client.press_keys(["4", "7", "INSERT"])
    simulation.run_for(150)
    assert simulation.list_command_names() == [CIVA + name for name in ("data_inc", "wayp_dec", "4", "7", "insert")]
    assert client.get_last("ins")["left"].strip() == "47"


def test_a_burst_of_knob_events_gives_one_step_per_frame(start_simulation):
    simulation = start_simulation("CIVA")
    simulation.connect_client().press_keys(["THUMBWHEEL"] * 300, t="knob", stepCount=1)
    simulation.run_frames(10)
    assert len(simulation.list_commands()) == 10
