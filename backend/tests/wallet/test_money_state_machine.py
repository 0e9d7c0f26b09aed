"""Random sequences of money operations through the API, checked against a model after every step."""

import asyncio

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.backend import read_json
from tests.support.database import delete_all_rows
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import cancel_paper, post_registration
from tests.support.wallet import read_balance
from tests.support.withdrawals import (
    post_approval,
    post_payout_result,
    post_rejection,
    post_withdrawal,
    publish_prize,
    read_withdrawal,
)

FEES_INR = [49, 99, 250]
STUDENT_COUNT = 2
REVERSED_STATUSES = {"rejected", "cancelled", "returned"}

student_indexes = st.integers(0, STUDENT_COUNT - 1)
paper_indexes = st.integers(0, len(FEES_INR) - 1)


class MoneyMachine(RuleBasedStateMachine):
    """Runs in a worker thread, because Hypothesis is synchronous and the app belongs to `loop`."""

    def __init__(self, backend, loop):
        super().__init__()
        self.backend, self.loop = backend, loop
        self.run(delete_all_rows(backend.runtime.engine))
        self.students = [self.run(backend.create_student()) for _ in range(STUDENT_COUNT)]
        self.reviewer = self.run(backend.create_staff("finance"))
        self.papers = [
            self.run(create_scheduled_paper(backend, questions=1, fee_inr=fee)) for fee in FEES_INR
        ]
        self.prizes_inr = dict.fromkeys(self.students, 0)
        self.registrations = set()
        self.cancelled_papers = set()
        self.withdrawals = []

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def calculate_expected_balance(self, student):
        fees_inr = sum(
            paper.fee_inr
            for payer, paper in self.registrations
            if payer is student and paper not in self.cancelled_papers
        )
        withdrawn_inr = sum(
            withdrawal["amountInr"]
            for withdrawal in self.withdrawals
            if withdrawal["student"] is student and withdrawal["status"] not in REVERSED_STATUSES
        )
        return self.prizes_inr[student] - fees_inr - withdrawn_inr

    @initialize(prize_inr=st.integers(100, 600))
    def publish_first_prize(self, prize_inr):
        self.win_prize(0, prize_inr)

    @rule(index=student_indexes, prize_inr=st.integers(1, 400))
    def win_prize(self, index, prize_inr):
        self.run(publish_prize(self.backend, self.students[index], prize_inr))
        self.prizes_inr[self.students[index]] += prize_inr

    @rule(index=student_indexes, paper_index=paper_indexes)
    def pay_fee(self, index, paper_index):
        student, paper = self.students[index], self.papers[paper_index]
        is_affordable = paper.fee_inr <= self.calculate_expected_balance(student)
        is_allowed = paper not in self.cancelled_papers and (
            is_affordable or (student, paper) in self.registrations
        )
        assert self.run(post_registration(student, paper, "wallet")).is_success == is_allowed
        if is_allowed:
            self.registrations.add((student, paper))

    @precondition(lambda self: self.registrations)
    @rule(paper_index=paper_indexes)
    def cancel_exam_paper(self, paper_index):
        read_json(self.run(cancel_paper(self.backend, self.papers[paper_index])))
        self.cancelled_papers.add(self.papers[paper_index])

    @rule(index=student_indexes, amount_inr=st.sampled_from([100, 150, 99, 400]))
    def request_withdrawal(self, index, amount_inr):
        student = self.students[index]
        has_pending = any(
            item["student"] is student and item["status"] == "pending" for item in self.withdrawals
        )
        is_allowed = not has_pending and 100 <= amount_inr <= self.calculate_expected_balance(student)
        response = self.run(post_withdrawal(student, amount_inr))
        assert response.is_success == is_allowed
        if is_allowed:
            self.withdrawals.append(response.json() | {"student": student, "batchPath": None})

    @precondition(lambda self: self.withdrawals)
    @rule(data=st.data(), status=st.sampled_from(["approved", "rejected", "cancelled"]))
    def decide_withdrawal(self, data, status):
        withdrawal = self.withdrawals[data.draw(st.integers(0, len(self.withdrawals) - 1))]
        if status == "cancelled":
            self.run(withdrawal["student"].post(f"/withdrawals/{withdrawal['id']}/cancel"))
        else:
            self.run((post_approval if status == "approved" else post_rejection)(self.reviewer, withdrawal))
        if withdrawal["status"] == "pending":
            withdrawal["status"] = status

    @precondition(lambda self: any(item["status"] in ("approved", "paid") for item in self.withdrawals))
    @rule(status=st.sampled_from(["paid", "returned"]))
    def record_bank_results(self, status):
        batch = self.run(self.reviewer.post("/staff/payout-batches", json={})).json()
        result = {"status": status, "bankReference": "UTR1", "reason": "Account closed"}
        for withdrawal in self.withdrawals:
            if withdrawal["status"] == "approved":
                withdrawal["batchPath"] = f"/staff/payout-batches/{batch['id']}"
            if withdrawal["batchPath"]:
                self.run(post_payout_result(self.reviewer, withdrawal["batchPath"], withdrawal, **result))
                withdrawal["status"] = "returned" if withdrawal["status"] == "returned" else status

    @invariant()
    def check_balances(self):
        for student in self.students:
            assert (
                self.run(read_balance(self.backend, student)) == self.calculate_expected_balance(student) >= 0
            )

    def teardown(self):
        for withdrawal in self.withdrawals:
            assert (
                self.run(read_withdrawal(withdrawal["student"], withdrawal))["status"] == withdrawal["status"]
            )
        assert read_json(self.run(self.reviewer.get("/staff/reconciliation")))["isBalanced"]


async def test_every_balance_is_non_negative_and_equals_its_entries(backend):
    loop = asyncio.get_running_loop()
    machine_settings = settings(
        max_examples=10,
        stateful_step_count=30,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )

    await asyncio.to_thread(
        run_state_machine_as_test, lambda: MoneyMachine(backend, loop), settings=machine_settings
    )
