"""Builds a valid request for each operation of the OpenAPI document, and sends requests."""

import contextlib
import json
from dataclasses import dataclass, replace
from urllib.parse import quote

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import async_sessionmaker

from tests.fuzzing.objects import build_offer_body
from tests.support.attempts import build_answer, build_sync_body
from tests.support.exam_papers import build_paper_request
from tests.support.questions import build_question_body, build_question_csv, build_question_row
from tests.support.results import build_prize_bands
from tests.support.uploads import build_image
from tests.support.withdrawals import BANK_DESTINATION

SAMPLE_TEXT = "A sentence about projectile motion"
TEXT_FIELDS = [
    "text",
    "textHi",
    "title",
    "titleHi",
    "reason",
    "details",
    "comment",
    "q",
    "biography",
    "benefitHi",
]
CONSTANT_FIELDS = dict.fromkeys(TEXT_FIELDS, SAMPLE_TEXT) | {
    "email": "sample@example.com",
    "code": "123456",
    "displayName": "Sample Name",
    "interests": ["Physics"],
    "roles": ["editor"],
    "language": "en",
    "linkUrl": "https://example.com/notes",
    "targetType": "post",
    "method": "card",
    "deviceId": "sample-device",
    "sources": [SAMPLE_TEXT],
    "prizeBands": build_prize_bands({90: 500}),
    "participantCounts": [100],
    "acceptedChoices": [1],
    "decision": "approved",
    "status": "paid",
    "bankReference": "UTR123456789",
    "isHeld": True,
    "amountInr": 100,
    "financialYear": 2026,
    **dict.fromkeys(["count", "revision", "firstId", "lastId", "announcementCount", "backgroundSec"], 1),
    **BANK_DESTINATION,
}
# For a field name that has another meaning in one operation.
FIELDS_BY_PATH = {
    "/abuse-reports": {"reason": "spam"},
    "/rich-text/preview": {"source": SAMPLE_TEXT},
}


def build_sample_fields(ids, now):
    """Return a valid value for each field name, whichever request it occurs in."""
    return {
        **build_offer_body(now),
        **build_paper_request(now),
        **build_question_body(),
        **build_sync_body({ids["question_id"]: build_answer(0)}),
        **CONSTANT_FIELDS,
        **{to_camel(name): id_ for name, id_ in ids.items() if name != "destination_id"},
        "draft": build_question_body(),
        "questionIds": [ids["question_id"]],
        "ids": [ids["withdrawal_id"]],
    }


@dataclass
class Operation:
    method: str
    path: str
    parameters: list[dict]
    media_type: str | None
    body_fields: list[str]

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def resource_name(self):
        return self.path.removeprefix("/staff").split("/")[1]

    def get_user(self, objects):
        return objects.staff if self.path.startswith("/staff/") else objects.owner

    def build_request(self, ids, now):
        """Return `{path, params, body}`, where `path` holds the path parameters."""
        fields = build_sample_fields(ids, now) | FIELDS_BY_PATH.get(self.path, {})
        required_names = [
            item["name"] for item in self.parameters if item["in"] == "query" and item["required"]
        ]
        return {
            "path": {item["name"]: ids[item["name"]] for item in self.parameters if item["in"] == "path"},
            "params": {name: fields[name] for name in required_names},
            "body": {name: fields[name] for name in self.body_fields if name in fields},
        }

    def build_file(self):
        return build_image() if self.path.endswith("uploads") else build_question_csv([build_question_row()])


def list_properties(document, schema):
    """`schema` is a reference, or the union of a reference and null."""
    name = schema.get("anyOf", [schema])[0]["$ref"].rpartition("/")[2]
    return list(document["components"]["schemas"][name]["properties"])


def list_operations(document):
    operations = []
    for path, methods in document["paths"].items():
        for method, definition in methods.items():
            content = definition.get("requestBody", {}).get("content", {})
            media_type = next(iter(content), None)
            body_fields = list_properties(document, content[media_type]["schema"]) if media_type else []
            parameters = definition.get("parameters", [])
            operations.append(Operation(method.upper(), path, parameters, media_type, body_fields))
    return operations


@contextlib.asynccontextmanager
async def roll_back_writes(backend):
    """Serve requests inside one transaction that is rolled back, so that later ones find every object."""
    if backend.app.state.runtime is not backend.runtime:
        yield
        return
    async with backend.runtime.engine.connect() as connection:
        await connection.begin()
        session_factory = async_sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        backend.app.state.runtime = replace(backend.runtime, session_factory=session_factory)
        try:
            yield
        finally:
            backend.app.state.runtime = backend.runtime


async def send_request(backend, user, operation, request):
    """Send a `build_request` value. The JSON is ASCII, which can express an unpaired surrogate."""
    url = operation.path.format_map(
        {name: quote(str(value), safe="") for name, value in request["path"].items()}
    )
    options = {}
    if operation.media_type == "application/json":
        options = {"content": json.dumps(request["body"]), "headers": {"Content-Type": operation.media_type}}
    elif operation.media_type:
        options = {"data": request["body"], "files": {"file": request.get("file", operation.build_file())}}
    async with contextlib.nullcontext() if operation.method == "GET" else roll_back_writes(backend):
        return await user.request(operation.method, url, params=request["params"], **options)


async def find_accepted_request(backend, objects, operation):
    """Return the request that gets furthest with the stored objects, and the status of its response."""
    attempts = []
    for ids in objects.id_sets:
        request = operation.build_request(ids, backend.clock.now())
        if request not in [attempted_request for attempted_request, _ in attempts]:
            response = await send_request(backend, operation.get_user(objects), operation, request)
            if response.is_success:
                return request, response.status_code
            attempts.append((request, response.status_code))
    return min(attempts, key=lambda attempt: attempt[1] == 404)
