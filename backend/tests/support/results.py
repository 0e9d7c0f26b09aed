"""Builders of evaluated and published papers."""

from dataclasses import dataclass
from datetime import timedelta

from kasauti.exam_papers.models import ExamPaper
from tests.support.attempts import insert_attempt
from tests.support.backend import SignedInUser, read_json
from tests.support.exam_papers import create_scheduled_paper, fetch_question_ids

# Answers to a question of `create_scheduled_paper`, whose key is option A.
CORRECT = 0
WRONG = 1
SKIPPED = None


@dataclass
class Participant:
    student: SignedInUser
    attempt_id: str

    async def request(self, method, path="", **options):
        """Send a request to a path under the attempt."""
        return await self.student.request(method, f"/attempts/{self.attempt_id}{path}", **options)

    async def read(self, path="", **parameters):
        return read_json(await self.request("GET", path, params=parameters))

    async def challenge(self, question_id, reason="Option B is the correct answer."):
        return await self.request("POST", "/challenges", json={"questionId": question_id, "reason": reason})


@dataclass
class AttemptedPaper:
    paper: ExamPaper
    question_ids: list[str]
    participants: list[Participant]

    @property
    def staff_path(self):
        return f"/staff/tests/{self.paper.id}"

    async def read_field(self, name):
        """Return one field of GET /attempts/{id} for each participant."""
        return [(await participant.read())[name] for participant in self.participants]


async def create_attempted_paper(backend, answer_rows, *, students=(), **paper_options):
    """Return a scheduled paper with one submitted attempt per row of answers, which are in paper order.

    The first rows belong to `students`, and the others to new students. The clock does not move.
    """
    paper_options.setdefault("questions", max(map(len, answer_rows), default=1))
    paper = await create_scheduled_paper(backend, **paper_options)
    question_ids = await fetch_question_ids(backend, paper)
    participants = []
    for index, answers in enumerate(answer_rows):
        if index < len(students):
            student = students[index]
        else:
            student = await backend.create_student(display_name=f"Student {index + 1}")
        attempt = await insert_attempt(
            backend, student, paper, dict(zip(question_ids, answers, strict=False))
        )
        participants.append(Participant(student, str(attempt.id)))
    return AttemptedPaper(paper, question_ids, participants)


async def advance_past_grace_period(backend, paper):
    await backend.advance_to(paper.grace_period_ends_at + timedelta(seconds=1))


async def create_evaluated_paper(backend, answer_rows, **options):
    """As `create_attempted_paper`, with the clock just past the grace period."""
    attempted = await create_attempted_paper(backend, answer_rows, **options)
    await advance_past_grace_period(backend, attempted.paper)
    return attempted


async def create_published_paper(backend, answer_rows, **options):
    """As `create_attempted_paper`, with the clock at `results_at`."""
    attempted = await create_attempted_paper(backend, answer_rows, **options)
    await backend.advance_to(attempted.paper.results_at)
    return attempted


def build_answer_rows(*correct_counts):
    """Return one row per count, with that many correct answers and no wrong one."""
    return [[CORRECT] * correct_count for correct_count in correct_counts]


def build_prize_bands(prizes_by_percentile):
    return [
        {"minPercentile": percentile, "prizeInr": prize_inr}
        for percentile, prize_inr in sorted(prizes_by_percentile.items(), reverse=True)
    ]
