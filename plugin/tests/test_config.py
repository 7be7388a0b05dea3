import pytest
from hypothesis import given
from hypothesis import strategies as st

from lineselect.config import Config, decode_config, load_config, parse_config

DEFAULTS = Config(name="SIM-PC")


def test_uses_the_host_name_without_a_file(tmp_path):
    assert load_config(tmp_path / "missing", "iMac.local") == (Config(name="iMac"), [])


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("file_name", ["LineSelect.ini", "lineselect.INI", "LineSelect.ini.txt"])
def test_reads_what_notepad_saves(tmp_path, encoding, file_name):
    (tmp_path / file_name).write_bytes("Name = Jörg’s PC \r\n\r\nPORT=50001\r\n".encode(encoding))
    assert load_config(tmp_path, "SIM-PC") == (Config(name="Jörg’s PC", port=50001), [])


@pytest.mark.parametrize(
    "text",
    [
        "discovery_port=50000",
        "\t Discovery Port :  50000 ",
        'DiscoveryPort = "50000"',
        "[LineSelect]\n; comment\n# comment\ndiscovery-port = 50000  # comment",
    ],
)
def test_tolerates_spelling_variants(text):
    assert parse_config(text, DEFAULTS) == (Config(name="SIM-PC", discovery_port=50000), [])


def test_keeps_a_number_sign_in_a_name():
    assert parse_config("name = Cockpit #2", DEFAULTS)[0].name == "Cockpit #2"


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("port = 70000", "port must be a number from 0 to 65535, not '70000'"),
        ("discovery_port = 0", "discovery_port must be a number from 1 to 65535"),
        ("prot = 5", "unknown setting 'prot'"),
        ("port 5", "is not of the form setting = value"),
        ("name =", "name must have 1 to 40 printable characters"),
        ("address = sim-pc", "address must be an IPv4 address"),
        ("allow_public_addresses = maybe", "must be yes or no"),
    ],
)
def test_names_the_line_and_cause_of_an_error_and_keeps_the_other_lines(line, expected_cause):
    config, (error,) = parse_config(f"name = Cockpit\n{line}", DEFAULTS)
    assert config == Config(name="Cockpit")
    assert error.startswith("line 2: ")
    assert expected_cause in error


def test_rejects_equal_ports():
    config, (error,) = parse_config("port = 49800", DEFAULTS)
    assert config == DEFAULTS
    assert "both 49800" in error


def test_reports_an_unreadable_file(tmp_path):
    (tmp_path / "LineSelect.ini").mkdir()
    config, (error,) = load_config(tmp_path, "SIM-PC")
    assert config == DEFAULTS
    assert error.startswith("LineSelect.ini cannot be read")


@given(st.binary() | st.text().map(lambda text: f"port={text}".encode()))
def test_any_content_gives_a_usable_config(content):
    config, _ = parse_config(decode_config(content), DEFAULTS)
    assert 0 <= config.port <= 65535


def test_plugin_applies_the_config_and_logs_its_errors(start_simulation):
    simulation = start_simulation(config={"name": "Cockpit", "port": 50001, "discovery_port": 50000, "color": "red"})
    (hello,) = simulation.list_announcements(port=50000)
    assert (hello["name"], hello["port"]) == ("Cockpit", 50001)
    assert simulation.find_log_lines("LineSelect.ini, line 4: unknown setting 'color'")
