"""Builders of bank questions and of question files."""

import csv
import io
from uuid import uuid4

from kasauti.accounts.models import TargetExam
from kasauti.questions.models import Difficulty, Question, QuestionType, ReviewStatus
from tests.support.backend import read_json

OPTIONS = ("Joule", "Newton", "Watt", "Pascal")


def build_paragraph(text):
    return [{"type": "paragraph", "children": [{"type": "text", "text": text}]}]


def build_question(author_id, now, *, text="Which is the unit of force?", languages=("en",), **columns):
    """Return an unsaved, approved question. Its key is option A, or 7 with `type="numeric"`."""
    is_numeric = columns.get("type") == QuestionType.NUMERIC
    options = [] if is_numeric else list(OPTIONS)
    solution = "It follows from the definition."
    content = {"text": build_paragraph(text), "options": [build_paragraph(option) for option in options]}
    defaults = {
        "id": uuid4(),
        "exam": TargetExam.JEE,
        "subject": "Physics",
        "type": QuestionType.SINGLE,
        "difficulty": Difficulty.MEDIUM,
        "source": {
            language: {"text": text, "options": options, "solution": solution} for language in languages
        },
        "content": dict.fromkeys(languages, content),
        "solution": dict.fromkeys(languages, build_paragraph(solution)),
        "excerpt": text,
        "fingerprint": uuid4().hex,
        "status": ReviewStatus.APPROVED,
        "author_id": author_id,
        "last_editor_id": author_id,
        "created_at": now,
        "updated_at": now,
    }
    key = {"numeric_min": 7, "numeric_max": 7} if is_numeric else {"correct_index": 0}
    return Question(**defaults | key | columns)


async def create_question(backend, author, **columns):
    question = build_question(author.id, backend.clock.now(), **columns)
    await backend.insert_rows(question)
    return question


def build_question_row(**cells):
    """Return one row of a question file, keyed by header."""
    options = {f"option_{letter}": option for letter, option in zip("abcd", OPTIONS, strict=True)}
    return {"subject": "Physics", "question": "Which is the unit of force?", **options, "answer": "B"} | cells


def build_question_csv(rows, **dialect):
    buffer = io.StringIO()
    headers = list(dict.fromkeys(header for row in rows for header in row))
    writer = csv.DictWriter(buffer, headers, **dialect)
    writer.writeheader()
    writer.writerows(rows)
    return buffer.getvalue().encode()


def build_question_body(*, text="Which is the unit of force?", options=OPTIONS, solution="", **fields):
    """Return the body of POST /staff/questions."""
    source = {"en": {"text": text, "options": list(options), "solution": solution}}
    return {"exam": "JEE", "subject": "Physics", "source": source, "correctIndex": 1} | fields


async def read_processed_import(backend, author, response):
    import_id = read_json(response)["id"]
    await backend.run_jobs()
    return read_json(await author.get(f"/staff/question-imports/{import_id}"))


async def upload_question_file(backend, author, content, *, paper_id=None, **form):
    """Upload into a test, or into the JEE bank, and return the processed import."""
    path = f"/staff/tests/{paper_id}/question-imports" if paper_id else "/staff/question-imports"
    response = await author.post(path, files={"file": ("questions", content)}, data={"exam": "JEE"} | form)
    return await read_processed_import(backend, author, response)


async def answer_import(backend, author, question_import, **options):
    path = f"/staff/question-imports/{question_import['id']}/options"
    response = await author.put(path, json=question_import["options"] | options)
    return await read_processed_import(backend, author, response)


async def commit_import(author, question_import, **body):
    return await author.post(f"/staff/question-imports/{question_import['id']}/commit", json=body or None)


async def list_paper_questions(user, paper):
    return read_json(await user.get(f"/staff/tests/{paper.id}/questions", params={"limit": 100}))["items"]
