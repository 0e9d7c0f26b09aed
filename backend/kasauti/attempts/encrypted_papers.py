"""Builds the paper that participants download before the start: nonce, AES-GCM of gzipped JSON, tag."""

import asyncio
import gzip
import os
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from kasauti.attempts.schemas import PaperContent, PaperQuestionContent
from kasauti.core.runtime import Runtime
from kasauti.core.settings import Settings, derive_key
from kasauti.exam_papers.service import get_paper, list_frozen_questions
from kasauti.questions.rendering import embed_content_figures

PAPER_FORMAT_VERSION = 1
NONCE_LENGTH = 12


def derive_paper_key(settings: Settings, paper_id: UUID) -> bytes:
    """Every process derives the same key, so none is stored."""
    return derive_key(settings.data_encryption_key, f"paper:{paper_id}")


def encrypt_paper(content: PaperContent, key: bytes) -> bytes:
    nonce = os.urandom(NONCE_LENGTH)
    # ASCII spares a phone the UTF-8 decoding of several megabytes at the start of the test.
    compressed = gzip.compress(content.model_dump_json(by_alias=True, ensure_ascii=True).encode())
    return nonce + AESGCM(key).encrypt(nonce, compressed, None)


async def build_encrypted_paper(runtime: Runtime, paper_id: UUID) -> bytes:
    async with runtime.session_factory() as session:
        paper = await get_paper(session, paper_id)
        questions = [
            PaperQuestionContent(
                id=question.question_id,
                subject=question.subject,
                type=question.type,
                content=await embed_content_figures(session, runtime.settings, question.content),
            )
            for question in await list_frozen_questions(session, paper_id)
        ]
    content = PaperContent(version=PAPER_FORMAT_VERSION, is_shuffled=paper.is_shuffled, questions=questions)
    key = derive_paper_key(runtime.settings, paper_id)
    return await asyncio.to_thread(encrypt_paper, content, key)
