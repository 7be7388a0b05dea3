"""The read-only HTTP API."""

from http import HTTPStatus

from flask import Response, request
from flask_smorest import Blueprint
from flask_smorest.error_handler import ErrorSchema
from werkzeug.exceptions import NotFound

from catalog_server.revisions import find_current_document
from catalog_server.schemas import CatalogSchema, HealthSchema

CACHE_HEADERS = {
    "ETag": {"description": "Identifies the content of the revision.", "schema": {"type": "string"}},
    "Cache-Control": {"description": "Caches must revalidate before each use.", "schema": {"type": "string"}},
}
IF_NONE_MATCH_PARAMETER = {"name": "If-None-Match", "in": "header", "schema": {"type": "string"}}

blueprint = Blueprint("catalog", __name__, description="The aircraft that LineSelect recognises")
document_outage = blueprint.alt_response(
    HTTPStatus.SERVICE_UNAVAILABLE, schema=ErrorSchema, description="The database is unavailable."
)


@blueprint.get("/api/v1/catalog")
@blueprint.doc(operationId="getCatalog", parameters=[IF_NONE_MATCH_PARAMETER])
@blueprint.response(HTTPStatus.OK, CatalogSchema, headers=CACHE_HEADERS)
@blueprint.alt_response(HTTPStatus.NOT_MODIFIED, description="If-None-Match is current.", headers=CACHE_HEADERS)
@blueprint.alt_response(HTTPStatus.NOT_FOUND, schema=ErrorSchema, description="No revision is published.")
@document_outage
def get_catalog() -> Response:
    """Get the newest revision that has not been withdrawn."""
    revision = find_current_document()
    if revision is None:
        raise NotFound("No catalog revision is published.")

    if request.if_none_match.contains_weak(revision.sha256):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = Response(revision.document, mimetype="application/json")
    response.set_etag(revision.sha256)
    response.cache_control.public = True
    response.cache_control.no_cache = True
    return response


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(HTTPStatus.OK, HealthSchema)
@document_outage
def get_health() -> tuple[dict[str, str], dict[str, str]]:
    """Check that the database is reachable and migrated."""
    find_current_document()
    return {"status": "ok"}, {"Cache-Control": "no-store"}
