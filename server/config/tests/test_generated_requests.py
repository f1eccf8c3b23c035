"""Valid and invalid requests, generated from openapi.yaml. FUZZ_EXAMPLE_COUNT sets how many per operation."""

import os

import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from testing.operations import EXAMPLES, OPENAPI_PATH, OPERATIONS, populate_studio

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
PATH_ID_NAMES = {example.operation_id: example.path_id.strip("<>") for example in EXAMPLES if example.path_id}
BODY_ID_NAMES = {
    "assigneeId": "admin",
    "classId": "class",
    "contactId": "contact",
    "mediaId": "media",
    "sourceMessageId": "reply",
    "templateId": "template",
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.app = get_wsgi_application()


def insert_existing_ids(case, operation_id, ids):
    """A random id ends at the 404, before the code that reads the rest of the request."""
    if operation_id in PATH_ID_NAMES:
        case.path_parameters = dict.fromkeys(case.path_parameters, str(ids[PATH_ID_NAMES[operation_id]]))
    for values in (case.body, case.query):
        if isinstance(values, dict):
            values.update({key: str(ids[name]) for key, name in BODY_ID_NAMES.items() if key in values})


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_response_is_no_5xx_and_matches_the_schema(operation_id, admin, admin_api):
    ids = populate_studio(admin)
    operation = schema.find_operation_by_id(operation_id)

    @settings(
        max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 10)),
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    def check_case(case):
        insert_existing_ids(case, operation_id, ids)
        case.call_and_validate(headers={"Authorization": f"Bearer {admin_api.token}"}, checks=CHECKS)

    check_case()
