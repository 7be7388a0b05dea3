import pytest
from hypothesis import HealthCheck, settings

from simulation import Simulation

settings.register_profile(
    "seeded", derandomize=True, database=None, deadline=None, max_examples=60, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture
def start_simulation(tmp_path):
    """Returns a factory of running simulations. A test fails if the plugin logs an exception that it did not expect."""
    simulations = []

    def start(aircraft_key="B738", **options):
        simulations.append(Simulation(tmp_path / str(len(simulations)), aircraft_key, **options))
        return simulations[-1]

    yield start
    for simulation in simulations:
        simulation.host.stop_plugin()
        assert simulation.expects_errors or simulation.find_log_lines("Error in") == []


@pytest.fixture
def simulation(start_simulation):
    return start_simulation()


@pytest.fixture
def client(simulation):
    return simulation.connect_client()
