import json

import pytest

from catalog_server.catalog_file import MAX_FILE_BYTES, read_catalog_file
from catalog_server.errors import CatalogError

PROFILE = {
    "key": "CIVA",
    "displayName": "CIVA INS",
    "developer": "Philipp Münzel",
    "supportLevel": "experimental",
    "layoutId": "civa",
    "positions": ["pilot"],
    "unitTypes": {"pilot": "ins_civa"},
    "tierRequired": "pro",
}
CATALOG = {"revision": 1, "profiles": [PROFILE]}
CATALOG_TEXT = json.dumps(CATALOG, indent=4, ensure_ascii=False)


@pytest.fixture
def read_content(tmp_path):
    def read(content):
        path = tmp_path / "catalog.json"
        path.write_bytes(content if isinstance(content, bytes) else json.dumps(content).encode())
        return read_catalog_file(path)

    return read


@pytest.fixture
def get_error_message(read_content):
    def get_message(content):
        with pytest.raises(CatalogError) as raised:
            read_content(content)
        return raised.value.message

    return get_message


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_reads_a_file_saved_on_windows(read_content, encoding):
    assert read_content(CATALOG_TEXT.replace("\n", "\r\n").encode(encoding)) == CATALOG


def test_accepts_a_file_at_the_size_limit(read_content):
    assert read_content(CATALOG_TEXT.encode().ljust(MAX_FILE_BYTES)) == CATALOG


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(CATALOG_TEXT.encode().ljust(MAX_FILE_BYTES + 1), "larger than the limit of 1 MB", id="oversized"),
        pytest.param(CATALOG_TEXT.encode("cp1252"), "not valid UTF-8 at line 7. Save it as UTF-8", id="ansi"),
        pytest.param(b"[" * 100_000, "not valid JSON", id="deeply nested"),
        (b"", "not valid JSON: Expecting value: line 1 column 1"),
        (b'{\n"revision": 1,\n}', "line 3 column 1"),
        (
            b'{"profiles": [{"key": "B738", "layoutId": "a", "layoutId": "b"}]}',
            '"layoutId" is repeated in profile B738',
        ),
        ([PROFILE], "must contain one JSON object"),
        ({**CATALOG, "revision": "2"}, "revision: Not a valid integer"),
        ({**CATALOG, "revision": True}, "revision: Not a valid integer"),
        ({**CATALOG, "revision": 2**31}, "revision: Must be greater than or equal to 1 and less than"),
        ({**CATALOG, "profile": []}, "profile: Unknown field"),
        ({**CATALOG, "profiles": []}, "profiles: Shorter than minimum length 1"),
        ({**CATALOG, "profiles": [PROFILE, 7]}, "profiles[1]: Invalid input type"),
        ({**CATALOG, "profiles": [PROFILE, PROFILE]}, "profiles[1] (CIVA): key: Duplicates the key of profiles[0]"),
        ({**CATALOG, "profiles": [{**PROFILE, "key": "civa"}]}, "profiles[0] (civa): key: Must match"),
    ],
)
def test_names_the_cause_of_an_invalid_file(get_error_message, content, expected_message):
    assert expected_message in get_error_message(content)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"layoutID": "civa"}, "layoutID: Unknown field"),
        ({"displayName": None}, "displayName: Field may not be null"),
        ({"displayName": ""}, "displayName: Length must be between 1 and 64"),
        ({"displayName": "CIVA\x00"}, "displayName: Must be printable"),
        ({"displayName": "\ud800"}, "displayName: Must be printable"),
        ({"developer": "Mu\u0308nzel"}, "developer: Must use precomposed characters"),
        ({"layoutId": "civa\n"}, "layoutId: Must be printable"),
        ({"tierRequired": "Pro"}, "tierRequired: Must be one of free, plus, pro, got 'Pro'"),
        ({"positions": ["captain"]}, "positions.0: Must be one of"),
        ({"positions": ["pilot", "pilot"]}, "positions: Must not repeat"),
        ({"positions": ["pilot", "copilot"]}, "unitTypes: Must have one entry for each of positions (pilot, copilot)"),
        ({"unitTypes": {"pilot": "fmc", "engineer": "fmc"}}, "unitTypes: Must have one entry for each"),
        ({"unitTypes": {"pilot": "gps"}}, "unitTypes.pilot: Must be one of"),
        ({"unitTypes": {"pilot": "fmc", "co-pilot": "fmc"}}, "unitTypes.co-pilot: Unknown field"),
        ({"positions": ["copilot"], "unitTypes": {"copilot": "fmc"}}, "unitTypes.pilot: Missing data"),
    ],
)
def test_names_the_profile_and_field(get_error_message, fields, expected_message):
    profiles = [{**PROFILE, "key": "OTHER"}, {**PROFILE, **fields}]

    assert f"profiles[1] (CIVA): {expected_message}" in get_error_message({**CATALOG, "profiles": profiles})


def test_reports_the_problems_of_every_profile(get_error_message):
    profiles = [{**PROFILE, "key": "FIRST", "developer": 1}, {**PROFILE, "key": "SECOND", "layoutId": 2}]

    assert get_error_message({**CATALOG, "profiles": profiles}).splitlines()[1:] == [
        "  profiles[0] (FIRST): developer: Not a valid string.",
        "  profiles[1] (SECOND): layoutId: Not a valid string.",
    ]
