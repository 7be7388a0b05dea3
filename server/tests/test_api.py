import pytest

CATALOG_PATH = "/api/v1/catalog"


def test_serves_the_newest_revision(client, catalog, publish_catalog):
    publish_catalog(catalog)
    publish_catalog(catalog, revision=2)

    response = client.get(CATALOG_PATH)

    assert response.status_code == 200
    assert response.json == {**catalog, "revision": 2}


def test_requires_revalidation_and_sets_no_cookie(client, catalog, publish_catalog):
    publish_catalog(catalog)

    headers = client.get(CATALOG_PATH).headers

    assert headers["Cache-Control"] == "public, no-cache"
    assert "Set-Cookie" not in headers


@pytest.mark.parametrize("header_format", ["{}", "W/{}", '"other", {}'])
def test_responds_304_to_the_current_etag(client, catalog, publish_catalog, header_format):
    publish_catalog(catalog)
    etag = client.get(CATALOG_PATH).headers["ETag"]

    response = client.get(CATALOG_PATH, headers={"If-None-Match": header_format.format(etag)})

    assert (response.status_code, response.data) == (304, b"")
    assert (response.headers["ETag"], response.headers["Cache-Control"]) == (etag, "public, no-cache")


def test_publishing_invalidates_the_etag_at_once(client, catalog, publish_catalog):
    publish_catalog(catalog)
    etag = client.get(CATALOG_PATH).headers["ETag"]
    publish_catalog(catalog, revision=2)

    assert client.get(CATALOG_PATH, headers={"If-None-Match": etag}).json["revision"] == 2


def test_responds_404_before_the_first_revision(client):
    response = client.get(CATALOG_PATH)

    assert response.status_code == 404
    assert response.json == {"code": 404, "status": "Not Found", "message": "No catalog revision is published."}


def test_responds_to_an_unknown_path_with_json(client):
    assert client.get("/api/v2/catalog").json["code"] == 404


def test_refuses_writes_and_names_the_allowed_methods(client):
    response = client.post(CATALOG_PATH, json={})

    assert response.json["code"] == 405
    assert set(response.allow) == {"GET", "HEAD", "OPTIONS"}


def test_hides_the_details_of_an_unexpected_error(app, client):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failure")

    assert response.json["code"] == 500
    assert "internal detail" not in response.text


def test_is_healthy_without_a_revision(client):
    response = client.get("/health")

    assert (response.json, response.headers["Cache-Control"]) == ({"status": "ok"}, "no-store")


@pytest.mark.parametrize("path", [CATALOG_PATH, "/health"])
def test_responds_503_during_an_outage_and_recovers(client, catalog, publish_catalog, set_database_available, path):
    publish_catalog(catalog)
    client.get(path)

    set_database_available(False)
    response = client.get(path)
    set_database_available(True)

    assert response.json == {"code": 503, "status": "Service Unavailable", "message": "The database is unavailable."}
    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
    assert client.get(path).status_code == 200


def test_first_request_after_a_database_restart_succeeds(client, set_database_available):
    client.get("/health")

    set_database_available(False)
    set_database_available(True)

    assert client.get("/health").status_code == 200
