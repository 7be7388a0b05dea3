import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def test_openapi_file_is_current(run_flask):
    generated = json.loads(run_flask("openapi", "print").output)

    assert json.loads(OPENAPI_PATH.read_bytes()) == generated, "Run `flask openapi write openapi.json`."


@pytest.fixture(params=["published", "empty"])
def app_under_test(request, app, catalog, publish_catalog):
    if request.param == "published":
        publish_catalog(catalog)
    return app


@schema.parametrize()
@settings(max_examples=50, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
def test_api_conforms_to_the_openapi_file(case, app_under_test):
    case.call_and_validate(app=app_under_test)
