import pytest

from tests.access.operations import OK, OPERATIONS, Access, get_outcome, list_routes, send_operation

STAFF_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if operation.access.manager == OK and operation.access.other_admin in (403, 404)
]
# Signing out a second time succeeds, so that the app can retry it.
SESSION_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if operation.access.anonymous == 401 and operation_id != "endSession"
]
# These lists are empty for an id that matches no row.
RELATED_LIST_IDS = ["listGiftCardRedemptions", "listPromoRedemptions", "listSubscribers", "listSubscriptionOffers"]
ROW_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if operation.id and operation_id not in RELATED_LIST_IDS
]


def describe_response(dataset, caller_name, response):
    """Return the private values that `response` leaks to `caller_name`, or else its outcome."""
    return dataset.list_leaked_values(caller_name, response.text) or get_outcome(response)


def test_every_operation_has_an_access_rule(shared_app):
    assert OPERATIONS.keys() == list_routes(shared_app).keys()


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_each_caller_gets_only_what_their_role_allows(dataset, operation_id):
    responses = {name: send_operation(dataset, operation_id, dataset.actors.get(name)) for name in Access._fields}

    outcomes = {name: describe_response(dataset, name, response) for name, response in responses.items()}

    assert outcomes == OPERATIONS[operation_id].access._asdict()


@pytest.mark.parametrize("operation_id", STAFF_OPERATION_IDS)
def test_manager_needs_one_of_the_listed_permissions(dataset, operation_id):
    sufficient_permissions = {
        permission
        for permission, manager in dataset.managers_by_permission.items()
        if get_outcome(send_operation(dataset, operation_id, manager)) == OK
    }

    assert sufficient_permissions == OPERATIONS[operation_id].permissions


@pytest.mark.parametrize("operation_id", SESSION_OPERATION_IDS)
def test_signed_out_token_is_refused(dataset, operation_id):
    assert send_operation(dataset, operation_id, dataset.signed_out_admin).status_code == 401


@pytest.mark.parametrize("operation_id", ROW_OPERATION_IDS)
def test_row_is_not_found_through_another_store(dataset, operation_id):
    response = send_operation(dataset, operation_id, dataset.actors["other_admin"], dataset.other_factory.store)

    assert response.status_code == 404


@pytest.mark.parametrize("operation_id", RELATED_LIST_IDS)
def test_related_list_is_empty_through_another_store(dataset, operation_id):
    response = send_operation(dataset, operation_id, dataset.actors["other_admin"], dataset.other_factory.store)

    assert response.json()["items"] == []


@pytest.mark.parametrize("action", ["pay", "refresh-payment", "switch-to-cash"])
def test_payment_response_omits_the_reason_for_a_failed_delivery(dataset, action):
    response = dataset.actors["customer"].client.post(f"/orders/{dataset.values['failed_order']}/{action}")

    assert describe_response(dataset, "customer", response) == OK
