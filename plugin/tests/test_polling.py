import pytest

from fake_xplane.avionics import Cdu, compose_row


@pytest.mark.parametrize(("key_ids", "expected_read_count"), [("", 5), ("A", 15)])
def test_polls_at_20_hz_and_on_every_frame_after_a_key(simulation, client, key_ids, expected_read_count):
    dataref = simulation.xp.datarefs["sim/cockpit2/radios/indicators/fms_cdu1_text_line0"]
    dataref.read_count = 0
    client.press_keys(key_ids)
    simulation.run_for(250)
    assert dataref.read_count == expected_read_count


def test_staggers_the_polls_of_three_units(start_simulation):
    simulation = start_simulation("A333")
    for position in ("pilot", "copilot", "engineer"):
        simulation.connect_client(position)
    simulation.run_frames(3)
    for _ in range(12):
        previous_count = simulation.count_reads("text_line0")
        simulation.run_frames()
        assert simulation.count_reads("text_line0") - previous_count == 1


@pytest.mark.parametrize("aircraft_key", ["B738", "B738_ZIBO", "A339_TOLISS", "B744_SPARKY"])
def test_changed_frame_is_sent_one_simulator_frame_after_the_key(start_simulation, aircraft_key):
    simulation = start_simulation(aircraft_key)
    client = simulation.connect_client()
    client.press_keys("K")
    simulation.run_frames(2)
    assert client.get_scratchpad() == "K"


@pytest.mark.parametrize("aircraft_key", ["B738", "B757_FLIGHTFACTOR", "A339_TOLISS"])
def test_changed_frame_is_sent_with_the_key_if_the_aircraft_redraws_early(start_simulation, aircraft_key):
    simulation = start_simulation(aircraft_key)
    simulation.host.redraws_early = True
    client = simulation.connect_client()
    client.press_keys("K")
    simulation.run_frames()
    assert client.get_scratchpad() == "K"


class TestLayeredScreen:
    @pytest.fixture
    def simulation(self, start_simulation):
        return start_simulation("A339_TOLISS")

    @staticmethod
    def count_reads_after_key(simulation, client, key_id, name):
        previous_count = simulation.count_reads(name)
        client.press_keys([key_id])
        simulation.run_for(250)
        return simulation.count_reads(name) - previous_count

    def test_reads_the_title_on_every_frame_after_a_line_select_key(self, simulation, client):
        assert self.count_reads_after_key(simulation, client, "L1", "MCDU1titlew") == 15

    def test_reads_the_scratchpad_on_every_frame_after_a_character(self, simulation, client):
        assert self.count_reads_after_key(simulation, client, "A", "MCDU1spw") >= 15

    def test_reads_the_title_only_at_20_hz_and_with_the_result_of_a_character(self, simulation, client):
        assert self.count_reads_after_key(simulation, client, "A", "MCDU1titlew") <= 5 + 1

    def test_character_does_not_end_the_fast_polling_of_a_line_select_key(self, simulation, client):
        client.press_keys(["L1"])
        assert self.count_reads_after_key(simulation, client, "A", "MCDU1titlew") == 15

    @pytest.mark.parametrize("frame_count", range(2, 8))
    def test_page_that_changes_with_the_scratchpad_is_sent_whole_without_delay(self, simulation, client, frame_count):
        client.press_keys("A")
        simulation.run_frames(frame_count)
        rows = [compose_row("NEW PAGE"), *Cdu().render_rows()[1:13], compose_row("NOT ALLOWED")]
        simulation.host.aircraft.units["pilot"].show_rows(rows)
        simulation.run_frames()
        assert (client.get_last("cdu")["rows"][0], client.get_scratchpad()) == ("NEW PAGE", "NOT ALLOWED")


class TestContinuouslyChangingScreen:
    @staticmethod
    def change_title_in_every_frame(simulation, frame_count):
        for _ in range(frame_count):
            simulation.show_title(str(simulation.clock.get_monotonic_ms()))
            simulation.run_frames()

    @pytest.fixture(autouse=True)
    def start_title_changes(self, simulation, client):
        self.change_title_in_every_frame(simulation, 12)

    def test_is_polled_at_10_hz(self, simulation):
        previous_count = simulation.count_reads("text_line0")
        self.change_title_in_every_frame(simulation, 60)
        assert simulation.count_reads("text_line0") - previous_count == 10

    def test_is_polled_on_every_frame_after_a_key(self, simulation, client):
        previous_count = simulation.count_reads("text_line0")
        client.press_keys(["L1"])
        self.change_title_in_every_frame(simulation, 15)
        assert simulation.count_reads("text_line0") - previous_count == 15

    def test_sends_its_last_change_within_100_ms(self, simulation, client):
        simulation.show_title("LAST")
        simulation.run_for(100)
        assert client.get_last("cdu")["rows"][0] == "LAST"

    def test_is_polled_at_20_hz_once_it_is_static(self, simulation):
        simulation.run_for(200)
        previous_count = simulation.count_reads("text_line0")
        simulation.run_for(1000)
        assert simulation.count_reads("text_line0") - previous_count == 20
