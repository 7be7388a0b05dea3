import json
import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from catalog_server.errors import CatalogError
from catalog_server.revisions import publish_revision


@pytest.fixture
def list_statuses(run_flask):
    """Return `flask catalog list` as [(revision, status)]."""
    return lambda: re.findall(r"^(\d+) +(\w+)", run_flask("catalog", "list").output, re.MULTILINE)


def test_publishes_a_relative_path(run_flask, catalog, tmp_path, monkeypatch):
    (tmp_path / "next.json").write_text(json.dumps(catalog))
    monkeypatch.chdir(tmp_path)

    assert run_flask("catalog", "publish", "next.json").output.startswith("Revision 1 published.")


def test_names_the_absolute_path_of_a_missing_file(run_flask, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    result = run_flask("catalog", "publish", "missing.json")

    assert result.exit_code == 1
    assert f"Cannot read {tmp_path / 'missing.json'}" in result.output


def test_publishing_the_same_content_again_changes_nothing(client, catalog, publish_catalog, publish_bytes):
    publish_catalog(catalog)
    etag = client.get("/api/v1/catalog").headers["ETag"]

    result = publish_bytes(json.dumps(catalog, indent=2, sort_keys=True).encode())

    assert result.exit_code == 0
    assert "already published" in result.output
    assert client.get("/api/v1/catalog").headers["ETag"] == etag


def test_refuses_different_content_for_a_published_revision(client, catalog, publish_catalog):
    publish_catalog(catalog)

    result = publish_catalog(catalog, profiles=catalog["profiles"][:1])

    assert result.exit_code == 1
    assert 'already published with different content. Set "revision" to 2' in result.output
    assert client.get("/api/v1/catalog").json == catalog


def test_refuses_a_new_revision_below_the_current_one(catalog, publish_catalog):
    publish_catalog(catalog, revision=5)

    assert "Revision 4 is below the current revision, 5" in publish_catalog(catalog, revision=4).output


def test_stores_nothing_if_one_profile_is_invalid(catalog, publish_catalog, list_statuses):
    del catalog["profiles"][-1]["layoutId"]

    assert publish_catalog(catalog).exit_code == 1
    assert list_statuses() == []


def test_only_one_concurrent_publisher_gets_a_revision_number(app, catalog):
    publisher_count = 4
    barrier = Barrier(publisher_count)

    def try_publish(index):
        with app.app_context():
            barrier.wait()
            try:
                return publish_revision({"revision": 1, "profiles": [catalog["profiles"][index]]})
            except CatalogError:
                return False

    with ThreadPoolExecutor(publisher_count) as executor:
        assert sum(executor.map(try_publish, range(publisher_count))) == 1


def test_withdrawing_serves_the_previous_revision_at_once(client, catalog, publish_catalog, run_flask):
    publish_catalog(catalog)
    publish_catalog(catalog, revision=2)
    client.get("/api/v1/catalog")

    assert run_flask("catalog", "withdraw", 2).output.startswith("Revision 2 withdrawn. Serving revision 1")
    assert client.get("/api/v1/catalog").json == catalog


def test_withdrawing_twice_changes_nothing(catalog, publish_catalog, run_flask):
    publish_catalog(catalog)
    run_flask("catalog", "withdraw", 1)

    result = run_flask("catalog", "withdraw", 1)

    assert (result.exit_code, result.output) == (0, "Revision 1 is already withdrawn. No revision is being served.\n")


def test_refuses_to_withdraw_an_unknown_revision(run_flask):
    result = run_flask("catalog", "withdraw", 9)

    assert result.exit_code == 1
    assert "Revision 9 does not exist" in result.output


def test_refuses_to_reuse_a_withdrawn_number(catalog, publish_catalog, run_flask):
    publish_catalog(catalog)
    run_flask("catalog", "withdraw", 1)

    assert "Revision 1 was withdrawn" in publish_catalog(catalog).output


def test_a_withdrawn_number_does_not_block_lower_ones(catalog, publish_catalog, run_flask, list_statuses):
    publish_catalog(catalog)
    publish_catalog(catalog, revision=2000)
    run_flask("catalog", "withdraw", 2000)
    publish_catalog(catalog, revision=2)

    assert list_statuses() == [("2000", "withdrawn"), ("2", "current"), ("1", "superseded")]
