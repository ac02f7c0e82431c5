"""Schemathesis generates requests from openapi.json, each sent with the role that its route needs.

CONTRACT_EXAMPLE_COUNT sets the number of requests for each route, and CONTRACT_SEED selects them.
"""

import os
from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.export_openapi import OPENAPI_PATH
from lowtag.sources import scheduling
from tests.catalog.factories import create_location, create_offer, create_product, create_store
from tests.contract.access import ENDLESS_ROUTE, get_required_role
from tests.coupons.factories import create_coupon
from tests.deals.factories import create_live_deal
from tests.sources.factories import create_source

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "10"))
SEED = int(os.environ.get("CONTRACT_SEED", "0"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}


@pytest.fixture
def existing_ids(session, clock):
    """Ids by field name. With generated ids alone, most requests would end at a 404."""
    store = create_store(session, kind="both")
    product = create_product(session)
    source = create_source(session)
    run_id = uuid4()
    scheduling.insert_run(session, create_source(session, name="Busy").id, run_id, None, clock())
    ids = {
        "store_id": store.id,
        "location_id": create_location(session, store).id,
        "product_id": product.id,
        "offer_id": create_offer(session, product, store).id,
        "deal_id": create_live_deal(session, store_id=store.id, product_id=product.id).id,
        "coupon_id": create_coupon(session, store).id,
        "source_id": source.id,
        "run_id": run_id,
    }
    session.commit()
    return {name: str(value) for name, value in ids.items()}


def replace_ids(value, ids):
    if isinstance(value, list):
        return [replace_ids(item, ids) for item in value]
    if isinstance(value, dict):
        return {key: ids.get(key) or replace_ids(item, ids) for key, item in value.items()}
    return value


def build_case_strategy(operation):
    """Valid and invalid requests. The client cannot encode an invalid multipart body."""
    is_upload = any(body.media_type == "multipart/form-data" for body in operation.body)
    modes = [GenerationMode.POSITIVE] if is_upload else GenerationMode
    return strategies.one_of([operation.as_strategy(mode) for mode in modes])


def send_case(client, case):
    if case.media_type == "multipart/form-data":
        # The client cannot encode the additional properties that Schemathesis invents.
        case.body = {"file": case.body["file"]}
    arguments = case.as_transport_kwargs(base_url=str(client.base_url))
    del arguments["cookies"]
    if isinstance(arguments.get("data"), bytes | str):
        arguments["content"] = arguments.pop("data")
    request = client.build_request(**arguments)
    # Schemathesis reads `request.content`, which a multipart request lacks until it is read.
    request.read()
    return client.send(request)


@pytest.mark.parametrize("route", sorted(OPERATIONS.keys() - {ENDLESS_ROUTE}))
def test_response_is_no_server_error_and_matches_the_schema(
    client, sign_in_as, existing_ids, route
):
    sign_in_as(get_required_role(route))
    operation = OPERATIONS[route]

    @hypothesis.seed(SEED)
    @hypothesis.given(data=strategies.data())
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def check_request(data):
        case = data.draw(build_case_strategy(operation))
        if data.draw(strategies.sampled_from([True, True, False]), label="uses existing ids"):
            case.path_parameters = replace_ids(case.path_parameters, existing_ids)
            case.body = replace_ids(case.body, existing_ids)
        case.validate_response(send_case(client, case), checks=CHECKS)

    check_request()
