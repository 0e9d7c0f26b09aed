import asyncio
import contextlib
import json

import pytest
from pydantic import SecretStr

from kasauti.accounts.models import Language
from kasauti.insights.chat_completions import MAX_RESPONSE_BYTES, ChatCompletionsInsightEngine
from kasauti.insights.engine import InsightEngineError, StatisticalInsightEngine
from kasauti.services import create_insight_engine
from tests.support.insights import build_report_evidence, build_scored_answer, generate_report
from tests.support.results import CORRECT, WRONG, create_published_paper

EVIDENCE = build_report_evidence([build_scored_answer("correct"), build_scored_answer("wrong")])
SHORT_TIMEOUT_SEC = 0.2


def build_completion(content, finish_reason="stop"):
    text = content if isinstance(content, str) else json.dumps(content)
    return json.dumps({"choices": [{"finish_reason": finish_reason, "message": {"content": text}}]})


def replace_bodies(draft, format_body):
    return draft | {"tips": [tip | {"body": format_body(tip["body"])} for tip in draft["tips"]]}


class LoopbackServer:
    """Answers with `build_reply(draft)`. If that is None, it sends the headers and never the body."""

    def __init__(self):
        self.url = None
        self.status_code = 200
        self.build_reply = lambda draft: build_completion(replace_bodies(draft, "Reworded: {}".format))
        self.request_head = self.request_body = None

    async def handle_connection(self, reader, writer):
        with contextlib.closing(writer), contextlib.suppress(ConnectionError, asyncio.IncompleteReadError):
            self.request_head = (await reader.readuntil(b"\r\n\r\n")).decode()
            length = int(self.request_head.lower().split("content-length:")[1].split()[0])
            self.request_body = (await reader.readexactly(length)).decode()
            reply = self.build_reply(json.loads(json.loads(self.request_body)["messages"][1]["content"]))
            writer.write(f"HTTP/1.1 {self.status_code} Status\r\nConnection: close\r\n\r\n".encode())
            if reply is None:
                await reader.read()
            else:
                writer.write(reply.encode())
                await writer.drain()

    def create_engine(self, **options):
        return ChatCompletionsInsightEngine(self.url, "local-model", SecretStr("test-key"), **options)


@pytest.fixture
async def server():
    loopback_server = LoopbackServer()
    async with await asyncio.start_server(loopback_server.handle_connection, "127.0.0.1", 0) as listener:
        loopback_server.url = f"http://127.0.0.1:{listener.sockets[0].getsockname()[1]}/v1/"
        yield loopback_server


async def test_server_changes_only_the_wording(server):
    expected = await StatisticalInsightEngine().generate_report(EVIDENCE, Language.ENGLISH)
    for tip in expected.tips:
        tip.body = f"Reworded: {tip.body}"

    assert await server.create_engine().generate_report(EVIDENCE, Language.ENGLISH) == expected
    assert server.request_head.startswith("POST /v1/chat/completions ")
    assert "Bearer test-key" in server.request_head


@pytest.mark.parametrize(
    ("build_reply", "expected_message"),
    [
        (lambda draft: build_completion(draft, "length"), "finish_reason=length"),
        (lambda draft: build_completion(json.dumps(draft)[:-5]), "not valid JSON"),
        (lambda draft: build_completion(draft)[:-5], "not valid JSON"),
        (lambda _: '{"choices": []}', "not valid JSON"),
        (lambda draft: build_completion(draft | {"tips": draft["tips"][:2]}), "tip_count=2"),
        (lambda draft: build_completion(replace_bodies(draft, lambda _: " ")), "not valid JSON"),
        (lambda draft: build_completion(replace_bodies(draft, "{} Gain 777.".format)), "numbers"),
        (lambda draft: build_completion(replace_bodies(draft, lambda _: "Work hard.")), "numbers"),
        (lambda _: " " * (MAX_RESPONSE_BYTES + 1), "exceeds max_bytes"),
    ],
)
async def test_invalid_reply_is_a_failure(server, build_reply, expected_message):
    server.build_reply = build_reply

    with pytest.raises(InsightEngineError, match=expected_message):
        await server.create_engine().generate_report(EVIDENCE, Language.ENGLISH)


async def test_reply_in_the_wrong_language_is_a_failure(server):
    server.build_reply = lambda draft: build_completion(
        replace_bodies(draft, lambda body: body.encode("ascii", "ignore").decode())
    )

    with pytest.raises(InsightEngineError, match="language=hi"):
        await server.create_engine().generate_report(EVIDENCE, Language.HINDI)


async def test_error_status_is_a_failure(server):
    server.status_code = 503

    with pytest.raises(InsightEngineError, match="status_code=503"):
        await server.create_engine().generate_report(EVIDENCE, Language.ENGLISH)


async def test_request_holds_no_personal_data(backend, server):
    student = await backend.create_student(display_name="Riya Sharma", phone="+919876543210")
    published = await create_published_paper(backend, [[CORRECT, WRONG]], students=[student])
    participant = published.participants[0]
    backend.replace_services(insight_engine=server.create_engine())

    assert (await generate_report(backend, participant))["status"] == "ready"
    personal_values = ["Riya", "9876543210", student.user.email, str(student.id), participant.attempt_id]
    assert [value for value in personal_values if value in server.request_head + server.request_body] == []


async def test_hanging_server_leaves_the_report_failed(backend, server):
    published = await create_published_paper(backend, [[CORRECT, WRONG]])
    server.build_reply = lambda _: None
    backend.replace_services(insight_engine=server.create_engine(timeout_sec=SHORT_TIMEOUT_SEC))

    assert (await generate_report(backend, published.participants[0]))["status"] == "failed"


def test_built_in_engine_is_the_default(settings, server):
    configured = settings.model_copy(update={"insight_server_url": server.url})

    assert type(create_insight_engine(settings)) is StatisticalInsightEngine
    assert type(create_insight_engine(configured)) is ChatCompletionsInsightEngine
