"""No request gets a 5xx. With FUZZ_EXAMPLE_COUNT set, this is the long form."""

import os

import pytest
from hypothesis import HealthCheck, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.fuzzing.target import Target
from tests.fuzzing.valid_requests import list_schemas, list_variants
from tests.fuzzing.values import ALL_VALUES, QUICK_VALUES
from tests.support.openapi import OPENAPI, OPERATIONS

SEED = os.environ.get("FAULT_SEED", "cartera")
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 4))
BAD_VALUES = ALL_VALUES if "FUZZ_EXAMPLE_COUNT" in os.environ else QUICK_VALUES

VARIANTS = [
    pytest.param(operation, variant, id=f"{operation} {variant}")
    for operation in OPERATIONS
    for variant in list_variants(operation)
]


@pytest.fixture
async def target(app, mailbox, operation, variant):
    target = Target(app, mailbox, operation, variant)
    await target.replace_team()
    response = await target.send([])
    assert response.is_success, f"The unchanged request must succeed: {response.text}"
    return target


def generate_change_sets(target):
    """Combine values that fit the operation's schemas with bad values, up to three at a time."""
    if not target.list_locations():
        return []
    fitting_changes = [
        st.tuples(
            st.just((source, name)),
            from_schema(
                schema | {"components": OPENAPI["components"]},
                custom_formats={"uuid": st.uuids().map(str)},
            ),
        )
        for source, schemas in list_schemas(target.operation).items()
        for name, schema in schemas.items()
        if name != "baseValues"
    ]
    bad_change = st.tuples(st.sampled_from(target.list_locations()), st.sampled_from(ALL_VALUES))
    change_sets = []

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(st.lists(st.one_of(*fitting_changes, bad_change), min_size=1, max_size=3))
    def collect_changes(changes):
        change_sets.append(changes)

    collect_changes()
    return change_sets


@pytest.mark.parametrize(("operation", "variant"), VARIANTS)
async def test_changed_request_never_gets_a_server_error(target):
    single_changes = [[(item, value)] for item in target.list_locations() for value in BAD_VALUES]

    errors = await target.list_server_errors(single_changes + generate_change_sets(target))

    assert errors == [], "\n".join(errors)
