"""Builders for attempts and their answers."""

import base64
import io
import json
from uuid import uuid4
from zipfile import ZipFile

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from kasauti.attempts.models import Attempt, AttemptAnswer, AttemptState
from tests.support.backend import read_json


def build_answer(value=None, sequence_number=1, **fields):
    """Return one answer of a sync. `value` is a choice index, a numeric string, or None for a blank."""
    return {
        "choice": value if isinstance(value, int) else None,
        "numericValue": value if isinstance(value, str) else None,
        "marked": False,
        "timeSpentSec": 30,
        "sequenceNumber": sequence_number,
        **fields,
    }


def build_sync_body(answers, **fields):
    return {"answers": {str(question_id): answer for question_id, answer in answers.items()}, **fields}


async def start_attempt(student, paper, **fields):
    return read_json(await student.post("/attempts", json={"testId": str(paper.id), **fields}))


async def sync_answers(student, attempt_id, answers, **fields):
    """`answers` maps question ids to `build_answer` values. Return the response."""
    return await student.put(f"/attempts/{attempt_id}/answers", json=build_sync_body(answers, **fields))


async def submit_attempt(student, attempt_id, answers, **fields):
    return await student.post(f"/attempts/{attempt_id}/submit", json=build_sync_body(answers, **fields))


async def insert_attempt(backend, student, paper, values=None, *, time_spent_sec=30, **columns):
    """Insert a submitted attempt. `values` maps question ids to a choice index, numeric string or None."""
    defaults = {"state": AttemptState.SUBMITTED, "started_at": paper.start_at, "submitted_at": paper.end_at}
    attempt = Attempt(id=uuid4(), user_id=student.id, exam_paper_id=paper.id, **defaults | columns)
    answers = [
        AttemptAnswer(
            attempt_id=attempt.id,
            question_id=question_id,
            exam_paper_id=paper.id,
            sequence_number=sequence_number,
            time_spent_sec=time_spent_sec,
            choice=value if isinstance(value, int) else None,
            numeric_value=value if isinstance(value, str) else None,
            marked=False,
        )
        for sequence_number, (question_id, value) in enumerate((values or {}).items(), start=1)
    ]
    async with backend.begin_transaction() as session:
        session.add_all([attempt, *answers])
    return attempt


def decrypt_paper(encrypted_paper, decryption_key):
    """Return the manifest, with every other entry of the archive as the `content` of its question."""
    nonce, ciphertext = encrypted_paper[:12], encrypted_paper[12:]
    plaintext = AESGCM(base64.b64decode(decryption_key)).decrypt(nonce, ciphertext, None)
    with ZipFile(io.BytesIO(plaintext)) as archive:
        entries = {name: json.loads(archive.read(name).decode("ascii")) for name in archive.namelist()}
    manifest = entries.pop("manifest.json")
    for question in manifest["questions"]:
        question["content"] = entries.pop(f"{question['id']}.json")
    assert entries == {}
    return manifest
