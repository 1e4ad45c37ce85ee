from datetime import timedelta

import pytest

from tests.support.api.records import get_ids, post_query
from tests.support.clock import advance_clock
from tests.support.scenarios.vector_workspace import VectorWorkspace, load_record_vectors

ACTION_VECTORS = load_record_vectors("actions.json")
FILTER_VECTORS = load_record_vectors("filters.json")
CREATION_ORDER = {"by": "createdAt", "direction": "asc"}


def select_properties(data, keys):
    """The order of a list is not part of the contract."""
    return {key: sorted(data[key]) if isinstance(data[key], list) else data[key] for key in keys}


@pytest.mark.parametrize("vector", ACTION_VECTORS, ids=lambda vector: vector["name"])
def test_action_vector(factory, vector):
    expected, expected_entry = vector["expected"], vector.get("expectedEntry", {})

    record = VectorWorkspace(factory, vector.get("setup", {})).write_record(vector["record"])

    assert select_properties(record, expected) == select_properties(expected, expected)
    assert select_properties(record["history"][-1], expected_entry) == expected_entry


@pytest.mark.parametrize("vector", FILTER_VECTORS["cases"], ids=lambda vector: vector["name"])
def test_filter_vector(factory, vector):
    workspace = VectorWorkspace(factory, vector.get("setup", {}))
    for record in FILTER_VECTORS["records"]:
        workspace.write_record(record)

    with advance_clock(timedelta(hours=vector.get("elapsedHours", 0))):
        response = post_query(
            workspace.actors[vector["userId"]], filter=vector["filter"], sort=vector.get("sort", CREATION_ORDER)
        )

    assert get_ids(response.json["records"]) == vector["expected"]
