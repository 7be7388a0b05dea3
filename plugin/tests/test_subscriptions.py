import pytest


def test_answers_a_subscription_with_hello_and_the_current_frame(client):
    assert [message["t"] for message in client.list_messages()] == ["hello", "cdu"]
    assert client.get_last("cdu")["rows"][:3] == [
        " ACT RTE 1 LEGS      1/2",
        " 164°     7NM",
        "SUMMA          250/10000",
    ]


def test_late_client_gets_a_static_page_at_once(simulation, client):
    simulation.run_for(3000)
    assert simulation.connect_client().get_last("cdu") == client.get_last("cdu")


def test_answers_a_renewal_with_the_same_frame(simulation, client):
    simulation.run_for(500)
    simulation.network.sent.clear()
    client.subscribe()
    simulation.run_frames()
    assert [message["t"] for message in client.list_messages()] == ["hello", "cdu"]
    assert client.get_last("cdu")["seq"] == 1


def test_typical_frame_is_one_datagram_of_at_most_860_bytes(simulation, client):
    (datagram,) = (datagram for datagram, _ in simulation.network.sent if datagram.startswith(b'{"t":"cdu"'))
    assert len(datagram) <= 860


def test_repeats_a_changed_frame_twice_in_version_2_only(simulation, client):
    legacy_client = simulation.connect_client(protocol_version=1)
    simulation.run_for(300)
    simulation.network.sent.clear()
    simulation.show_title("CHANGED")
    simulation.run_for(600)
    assert [frame["seq"] for frame in client.list_messages("cdu")] == [2, 2, 2]
    assert [frame["part"] for frame in legacy_client.list_messages("cdu")] == list(range(1, 15))


def test_a_lamp_alone_changes_the_frame(simulation, client):
    simulation.host.aircraft.units["pilot"].set_lamp("exec", 1)
    simulation.run_for(50)
    assert (client.get_last("cdu")["seq"], client.get_last("cdu")["ann"]) == (2, {"exec": True})


def test_client_can_change_its_engine(simulation, client):
    client.subscribe(protocol_version=1)
    simulation.run_frames()
    assert "lines" in client.get_last("cdu")


def test_sends_a_keepalive_each_second(simulation, client):
    simulation.run_for(3100)
    assert client.list_messages("keepalive") == [{"t": "keepalive"}] * 3


def test_echoes_each_ping(simulation, client):
    client.send(t="ping", sentAtMs=12.5)
    client.send(t="ping", sentAtMs=13)
    simulation.run_frames()
    assert client.list_messages("pong") == [{"t": "pong", "sentAtMs": 12.5}, {"t": "pong", "sentAtMs": 13}]


def test_reads_no_screen_dataref_without_a_subscriber(simulation):
    simulation.create_client().send(t="key", pos="pilot", k="A")
    simulation.run_for(3000)
    assert simulation.count_reads("radios/indicators") == 0


def test_reads_only_the_subscribed_position(simulation, client):
    simulation.run_for(500)
    assert simulation.count_reads("fms_cdu2") == 0


def test_subscription_ends_after_5_s(simulation, client):
    simulation.run_for(5050)
    read_count, message_count = simulation.count_reads("radios/indicators"), len(client.list_messages())
    simulation.show_title("CHANGED")
    simulation.run_for(2000)
    assert (simulation.count_reads("radios/indicators"), len(client.list_messages())) == (read_count, message_count)


def test_missing_position_is_unsupported(simulation):
    frame = simulation.connect_client("engineer").get_last("cdu")
    assert frame["status"] == "unsupported"
    assert "rows" not in frame


def test_two_devices_have_separate_subscriptions_and_key_sequences(simulation, client):
    copilot_client = simulation.connect_client("copilot")
    client.press_keys("AB")
    copilot_client.press_keys("XY", pos="copilot")
    simulation.run_for(100)
    assert (client.get_scratchpad(), copilot_client.get_scratchpad()) == ("AB", "XY")
    assert {frame["pos"] for frame in client.list_messages("cdu")} == {"pilot"}


def test_serves_16_clients_and_another_when_one_has_left(simulation):
    clients = [simulation.connect_client() for _ in range(17)]
    assert [bool(client.list_messages()) for client in clients] == [True] * 16 + [False]
    simulation.run_for(5000)
    assert simulation.connect_client().list_messages("cdu") != []


def test_closed_sockets_in_the_backlog_of_a_suspension_do_not_lock_out_the_app(simulation):
    # While X-Plane loads a flight, the app subscribes from a new socket every 2 s.
    for _ in range(30):
        simulation.create_client().subscribe()
    simulation.run_frames(frame_ms=60_000)
    assert len(simulation.connect_client().list_messages("cdu")) == 1


def test_a_subscription_that_was_renewed_during_a_suspension_continues(simulation, client):
    client.subscribe()
    simulation.run_frames(frame_ms=8000)
    simulation.show_title("CHANGED")
    simulation.run_for(100)
    assert client.get_last("cdu")["rows"][0] == "CHANGED"


def test_senders_without_a_subscription_do_not_lock_out_a_subscriber(simulation):
    for _ in range(20):
        simulation.create_client().send(t="ping", sentAtMs=1)
    assert simulation.connect_client().list_messages("cdu") != []


@pytest.mark.parametrize(
    ("address", "allows_public", "is_served"),
    [("127.0.0.1", "no", True), ("172.16.0.9", "no", True), ("169.254.3.4", "no", True)]
    + [("8.8.8.8", "no", False), ("100.64.0.2", "no", False), ("100.64.0.2", "yes", True)],
)
def test_accepts_only_local_sources_unless_configured(start_simulation, address, allows_public, is_served):
    simulation = start_simulation(config={"allow_public_addresses": allows_public})
    client = simulation.create_client(address)
    client.subscribe()
    simulation.run_frames()
    assert bool(client.list_messages()) is is_served
