"""Students in a live test who sync answers and send chat messages, and record what was acknowledged."""

import asyncio
import contextlib
from datetime import timedelta

import httpx
from sqlalchemy import select
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from kasauti.attempts.models import AttemptAnswer
from kasauti.chat.models import ChatMessage
from tests.faults.deployment import fetch_balanced_totals, wait_until
from tests.support.attempts import build_answer, start_attempt, sync_answers
from tests.support.backend import SignedInUser
from tests.support.chat import SocketClient, build_send_frame, create_chat
from tests.support.exam_papers import create_scheduled_paper, fetch_question_ids
from tests.support.registrations import register_students
from tests.support.results import build_prize_bands

STUDENT_COUNT = 12
QUESTION_COUNT = 60
PRIZE_INR = 50
# Each student has this many answers and messages acknowledged before the fault.
WARM_UP_ROUND_COUNT = 5
# The load leaves these questions unanswered, for the rounds after the fault.
RESERVED_QUESTION_COUNT = 5


class Examinee:
    """Like the app, repeats an answer or a message until it is acknowledged.

    Each sync answers a different question, so a later write cannot conceal a lost one.
    """

    def __init__(self, student, chat_id, paper, question_ids):
        self.student = student
        self.chat_id = chat_id
        self.paper = paper
        self.question_ids = question_ids
        self.acknowledged_choices = {}
        self.acknowledged_client_ids = []
        self.pending_frame = build_send_frame(chat_id)

    async def connect(self, api, exit_stack):
        client = await exit_stack.enter_async_context(api.create_client())
        self.remote_student = SignedInUser(client, self.student.user, self.student.token)
        self.attempt_id = (await start_attempt(self.remote_student, self.paper))["id"]
        connection = connect(f"ws://127.0.0.1:{api.port}/ws", max_queue=None, proxy=None)
        self.socket = SocketClient(await exit_stack.enter_async_context(connection))
        await self.socket.send_frame({"type": "connect", "token": self.student.token})
        await self.socket.receive_event("ready")

    async def sync_next_answer(self):
        index = len(self.acknowledged_choices)
        question_id, choice = self.question_ids[index], index % 4
        answers = {question_id: build_answer(choice, sequence_number=index + 1)}
        response = await sync_answers(self.remote_student, self.attempt_id, answers)
        if response.is_success:
            self.acknowledged_choices[question_id] = choice
        return response

    async def send_next_message(self):
        await self.socket.send_frame(self.pending_frame)
        event = await self.socket.receive_event("message.ack", "error")
        if event["type"] == "message.ack":
            self.acknowledged_client_ids.append(event["clientId"])
            self.pending_frame = build_send_frame(self.chat_id)
        return event

    async def run_round(self):
        """Sync and send concurrently. Return the set of failures: error codes, or "disconnected"."""
        failures = set()
        for outcome in await asyncio.gather(
            self.sync_next_answer(), self.send_next_message(), return_exceptions=True
        ):
            if isinstance(outcome, httpx.TransportError | ConnectionClosed):
                failures.add("disconnected")
            elif isinstance(outcome, BaseException):
                raise outcome
            else:
                failures.add((outcome.json() if isinstance(outcome, httpx.Response) else outcome).get("code"))
        return failures - {None}

    async def run_until_failure(self, is_fault_injected):
        while len(self.acknowledged_choices) < QUESTION_COUNT - RESERVED_QUESTION_COUNT:
            if failures := await self.run_round():
                return failures
        await is_fault_injected.wait()
        return await self.run_round()


class LiveTest(contextlib.AsyncExitStack):
    def __init__(self, backend):
        super().__init__()
        self.backend = backend
        self.examinees = []

    async def __aenter__(self):
        backend = self.backend
        self.paper = await create_scheduled_paper(
            backend,
            questions=QUESTION_COUNT,
            start_at=backend.clock.now() - timedelta(minutes=1),
            prize_bands=build_prize_bands({0: PRIZE_INR}),
        )
        question_ids = await fetch_question_ids(backend, self.paper)
        for _ in range(STUDENT_COUNT // 2):
            pair = [await backend.create_student(), await backend.create_student()]
            await register_students(backend, pair, self.paper)
            chat_id = await create_chat(backend, *pair)
            self.examinees += [Examinee(student, chat_id, self.paper, question_ids) for student in pair]
        return self

    async def connect(self, api):
        await asyncio.gather(*(examinee.connect(api, self) for examinee in self.examinees))

    async def run_round(self):
        return set().union(*await asyncio.gather(*(examinee.run_round() for examinee in self.examinees)))

    async def run_until_fault(self, inject_fault):
        """Call `inject_fault` while requests are in flight, and return the failures that the students saw."""
        for _ in range(WARM_UP_ROUND_COUNT):
            assert await self.run_round() == set()
        is_fault_injected = asyncio.Event()
        load = asyncio.gather(*(examinee.run_until_failure(is_fault_injected) for examinee in self.examinees))

        async def is_under_load():
            round_count = max(len(examinee.acknowledged_client_ids) for examinee in self.examinees)
            return load.done() or round_count > WARM_UP_ROUND_COUNT + 1

        await wait_until(is_under_load)
        await asyncio.to_thread(inject_fault)
        is_fault_injected.set()
        return set().union(*await load)

    async def fetch_stored_writes(self):
        answers = await self.backend.fetch_all(select(AttemptAnswer))
        messages = await self.backend.fetch_all(select(ChatMessage))
        return sorted(
            [(str(answer.attempt_id), str(answer.question_id), answer.choice) for answer in answers]
            + [(str(message.sender_id), str(message.client_id)) for message in messages]
        )

    def list_acknowledged_writes(self):
        writes = []
        for examinee in self.examinees:
            writes += [(examinee.attempt_id, *item) for item in examinee.acknowledged_choices.items()]
            writes += [
                (str(examinee.student.id), client_id) for client_id in examinee.acknowledged_client_ids
            ]
        return sorted(writes)

    async def assert_acknowledged_writes_are_stored(self):
        assert set(self.list_acknowledged_writes()) <= set(await self.fetch_stored_writes())

    async def assert_recovery_is_complete(self):
        """Retries store each unacknowledged write once, messages are delivered, and prizes reconcile."""
        assert await self.run_round() == set()
        assert await self.fetch_stored_writes() == self.list_acknowledged_writes()

        sender, recipient = self.examinees[:2]
        acknowledgement = await sender.send_next_message()
        await recipient.socket.receive_event("message.new", message=acknowledgement["message"])

        await self.backend.advance_to(self.paper.results_at)
        assert (await fetch_balanced_totals(self.backend)).prizes_inr == STUDENT_COUNT * PRIZE_INR
