"""Builds the paper that participants download before the start: nonce, AES-GCM of a ZIP archive, tag.

Each question is an entry of its own, so a phone inflates only the one that is on screen.
"""

import asyncio
import io
import json
import os
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from kasauti.core.runtime import Runtime
from kasauti.core.settings import Settings, derive_key
from kasauti.exam_papers.service import get_paper, list_frozen_questions
from kasauti.questions.rendering import embed_content_figures

PAPER_FORMAT_VERSION = 1
NONCE_LENGTH = 12


def derive_paper_key(settings: Settings, paper_id: UUID) -> bytes:
    """Every process derives the same key, so none is stored."""
    return derive_key(settings.data_encryption_key, f"paper:{paper_id}")


def encrypt_entries(entries: dict[str, Any], key: bytes) -> bytes:
    """Store each value of `entries` as `<name>.json`, in ASCII, which a phone decodes faster than UTF-8."""
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, value in entries.items():
            archive.writestr(f"{name}.json", json.dumps(value, ensure_ascii=True, separators=(",", ":")))
    nonce = os.urandom(NONCE_LENGTH)
    return nonce + AESGCM(key).encrypt(nonce, buffer.getvalue(), None)


async def build_encrypted_paper(runtime: Runtime, paper_id: UUID) -> bytes:
    async with runtime.session_factory() as session:
        paper = await get_paper(session, paper_id)
        questions = await list_frozen_questions(session, paper_id)
        contents = {
            str(question.question_id): await embed_content_figures(
                session, runtime.settings, question.content
            )
            for question in questions
        }
    manifest = {
        "version": PAPER_FORMAT_VERSION,
        "isShuffled": paper.is_shuffled,
        "questions": [
            {"id": str(question.question_id), "subject": question.subject, "type": question.type}
            for question in questions
        ],
    }
    key = derive_paper_key(runtime.settings, paper_id)
    return await asyncio.to_thread(encrypt_entries, {"manifest": manifest, **contents}, key)
