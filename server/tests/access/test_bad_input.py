"""Sends mutations of each operation's valid request, as a caller who may use it.

`BAD_INPUT_SEED` selects other values, and `BAD_INPUT_SAMPLE_COUNT` (at most 10) more of them.
"""

import json
import os
from random import Random
from string import Template
from urllib.parse import quote
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from tests.access.bad_input import Mutation, MutationGenerator
from tests.access.operations import OK, OPERATIONS, get_outcome, list_routes
from tests.support.gateway_simulators import RazorpaySimulator, StripeSimulator

SEED = os.environ.get("BAD_INPUT_SEED", "1")
SAMPLE_COUNT = int(os.environ.get("BAD_INPUT_SAMPLE_COUNT", "1"))
PART_NAMES = {"application/json": "body", "application/x-www-form-urlencoded": "form"}
CALLER_NAMES = ("admin", "customer", "agent", "other_agent", "other_customer")


@pytest.fixture(scope="module")
def api_client(dataset, shared_app):
    """A client that returns a 500 as a response, for an application that cannot reach a real gateway."""
    dataset.services.gateways.update(stripe=StripeSimulator().gateway, razorpay=RazorpaySimulator().gateway)
    return TestClient(shared_app, follow_redirects=False, raise_server_exceptions=False)


def build_valid_request(dataset, operation_id):
    operation, values = OPERATIONS[operation_id], dataset.values
    path = {"storeId": "$store", "id": operation.id, "token": "$invite_token", "fileName": "$proof_file_name"}
    parts = {"path": path, "query": operation.query, "header": {}, "body": operation.body, "form": operation.form}
    request = json.loads(Template(json.dumps(parts)).substitute(values))
    request["path"]["slug"] = dataset.factory.store.slug
    is_storefront = "{slug}" in list_routes(dataset.factory.app)[operation_id][1]
    caller_names = ["customer"] if is_storefront else CALLER_NAMES
    caller_name = next(name for name in caller_names if getattr(operation.access, name) == OK)
    return request | {"file": operation.file, "token": dataset.actors[caller_name].token}


def send_request(api_client, dataset, operation_id, request):
    method, path = list_routes(dataset.factory.app)[operation_id]
    headers = {name: str(value).encode() for name, value in request["header"].items()}
    headers["Authorization"] = f"Bearer {request['token']}"
    content = None
    if request["body"] is not None:
        content, headers["Content-Type"] = json.dumps(request["body"]), "application/json"
    response = api_client.request(
        method,
        path.format_map({name: quote(str(value), safe="") for name, value in request["path"].items()}),
        params={name: str(value) for name, value in request["query"].items()},
        headers=headers,
        content=content,
        data=request["form"],
        files=None if request["file"] is None else {"file": request["file"]},
    )
    if method != "get" and not response.is_client_error:
        dataset.snapshot.restore_rows()
    return response


def generate_file_mutations(content, random):
    index = random.randrange(len(content))
    yield Mutation(" is empty", b"")
    yield Mutation(" is random", random.randbytes(1000))
    yield Mutation(f" ends at index={index}", content[:index])
    yield Mutation(f" is corrupt at index={index}", content[:index] + b"\x00\xff\xff\xff" + content[index + 4 :])


def generate_bad_requests(openapi, dataset, operation_id, request):
    method, path = list_routes(dataset.factory.app)[operation_id]
    definition = openapi["paths"][path][method]
    random = Random(f"{SEED}:{operation_id}")
    row_ids = [str(value) for value in dataset.values.values() if isinstance(value, UUID)]
    generator = MutationGenerator(openapi["components"]["schemas"], random, row_ids, SAMPLE_COUNT)
    schemas_by_part = {}
    for parameter in definition.get("parameters", []):
        # One dependency reads each of these for every operation, so the store's own operations cover them.
        if parameter["name"] not in ("storeId", "slug") or path.endswith(f"{{{parameter['name']}}}"):
            part_schema = schemas_by_part.setdefault(parameter["in"], {"type": "object", "properties": {}})
            schema = generator.resolve_schema(parameter["schema"])
            part_schema["properties"][parameter["name"]] = schema.get("items", schema)
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        if media_type in PART_NAMES:
            schemas_by_part[PART_NAMES[media_type]] = generator.resolve_schema(content["schema"])
    for part, schema in schemas_by_part.items():
        generate_mutations = generator.generate_mutations if part == "body" else generator.generate_child_mutations
        for location, value in generate_mutations(schema, request[part] or {}):
            yield Mutation(part + location, request | {part: value})
    if request["file"]:
        for location, content in generate_file_mutations(request["file"], random):
            yield Mutation(f"file{location}", request | {"file": content})


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_bad_input_never_causes_a_server_error(api_client, dataset, operation_id):
    valid_request = build_valid_request(dataset, operation_id)
    bad_requests = generate_bad_requests(api_client.app.openapi(), dataset, operation_id, valid_request)

    valid_response = send_request(api_client, dataset, operation_id, valid_request)
    failed_locations = [
        location
        for location, request in bad_requests
        if send_request(api_client, dataset, operation_id, request).is_server_error
    ]
    dataset.snapshot.restore_rows()

    assert get_outcome(valid_response) == OK
    assert failed_locations == []
