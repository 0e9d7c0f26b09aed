"""Builds the paper that participants download before the start: nonce, AES-GCM of a ZIP archive, tag.

Each question is an entry of its own, so a phone inflates only the one that is on screen.
"""

import asyncio
import hmac
import io
import json
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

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


def build_archive(entries: dict[str, Any]) -> bytes:
    """Store each value of `entries` as `<name>.json`, in ASCII, which a phone decodes faster than UTF-8."""
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, value in entries.items():
            content = json.dumps(value, ensure_ascii=True, separators=(",", ":"))
            # A `ZipInfo` has a constant date, where a plain name would get the current time.
            archive.writestr(ZipInfo(f"{name}.json"), content, ZIP_DEFLATED)
    return buffer.getvalue()


def encrypt_entries(settings: Settings, paper_id: UUID, entries: dict[str, Any]) -> bytes:
    """Every process returns the same bytes, so a download can resume on any of them.

    The nonce is a keyed hash of the archive, so it repeats only with the same plaintext.
    """
    archive = build_archive(entries)
    nonce_key = derive_key(settings.data_encryption_key, "paper-nonce")
    nonce = hmac.digest(nonce_key, archive, "sha256")[:NONCE_LENGTH]
    return nonce + AESGCM(derive_paper_key(settings, paper_id)).encrypt(nonce, archive, None)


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
    entries = {"manifest": manifest, **contents}
    return await asyncio.to_thread(encrypt_entries, runtime.settings, paper_id, entries)
