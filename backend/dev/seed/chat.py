"""Sample connections, requests, conversations and their notifications, for the demo student."""

import io
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from kasauti.accounts.models import TargetExam, User
from kasauti.chat.frames import SendFrame
from kasauti.chat.sending import SendRequest, send_messages
from kasauti.chat.service import advance_read_position, get_membership, get_or_create_chat
from kasauti.connections.service import insert_block, request_connection
from kasauti.core.settings import Settings
from kasauti.feed.models import Post, PostKind
from kasauti.notifications.models import Notification
from kasauti.uploads.schemas import UploadResponse
from kasauti.uploads.service import create_upload

# Indexes into the simulated JEE students.
CONNECTED_INDEXES = range(7)
INCOMING_REQUEST_INDEXES = (7, 8)
OUTGOING_REQUEST_INDEX = 9
BLOCKED_INDEX = 110
UNREAD_NOTIFICATION_PERIOD = timedelta(days=2)


class Attachment(Enum):
    DIAGRAM = auto()
    POST = auto()


@dataclass(frozen=True)
class SampleConversation:
    student_index: int
    age: timedelta
    # Each line says whether the demo student sent it, and what it holds.
    lines: list[tuple[bool, str | Attachment]]
    unread_count: int = 0


CONVERSATIONS = [
    SampleConversation(
        4,
        timedelta(days=5),
        [
            (True, "Are you doing previous year papers or chapter tests first?"),
            (False, "Chapter tests till March, then papers."),
        ],
    ),
    SampleConversation(
        2,
        timedelta(days=1, hours=2),
        [
            (False, "Which way does friction act here? It is rolling down."),
            (False, Attachment.DIAGRAM),
            (True, "Up the incline. It is the only force that gives a torque about the centre."),
        ],
    ),
    SampleConversation(
        3,
        timedelta(hours=5),
        [
            (False, "रविवार का टेस्ट कैसा रहा?"),
            (True, "फ़िज़िक्स अच्छा गया, पर मैथ्स में समय कम पड़ गया।"),
            (False, "मेरे साथ भी यही हुआ। आज शाम समाकलन के सवाल साथ में करें?"),
        ],
        unread_count=1,
    ),
    SampleConversation(
        1,
        timedelta(hours=2),
        [
            (True, "Could you send your notes on equilibrium?"),
            (False, "Sure, after dinner."),
            (False, "Start with buffer solutions. Two questions came from there last time."),
        ],
        unread_count=2,
    ),
    SampleConversation(
        0,
        timedelta(minutes=25),
        [
            (False, "What did you get for the rolling sphere?"),
            (True, "Option C. I used energy instead of torque."),
            (False, "I took the disc formula by mistake."),
            (True, Attachment.POST),
            (True, "Read this one. Taking the next test on Sunday?"),
            (False, "Already registered!"),
        ],
    ),
]


def draw_incline_diagram() -> bytes:
    image = Image.new("RGB", (1600, 1200), "#FBFAF5")
    canvas = ImageDraw.Draw(image)
    canvas.polygon([(160, 1020), (1440, 1020), (160, 380)], outline="#1C2E6B", width=10)
    canvas.circle((640, 430), 166, outline="#1C2E6B", width=10)
    canvas.line([(640, 430), (640, 860)], fill="#C21F1F", width=10)
    canvas.polygon([(612, 840), (668, 840), (640, 900)], fill="#C21F1F")
    canvas.text((690, 800), "mg", fill="#C21F1F", font_size=84)
    canvas.text((300, 380), "f = ?", fill="#13753A", font_size=72, anchor="mm")
    buffer = io.BytesIO()
    image.reduce(2).save(buffer, "PNG")
    return buffer.getvalue()


async def build_frame(
    session: AsyncSession,
    settings: Settings,
    sender: User,
    chat_id: UUID,
    content: str | Attachment,
    now: datetime,
) -> SendFrame:
    frame = SendFrame.model_construct(type="message.send", chat_id=chat_id, client_id=str(uuid4()))
    if content is Attachment.DIAGRAM:
        upload = await create_upload(session, settings, sender, draw_incline_diagram(), now)
        frame.image_url = UploadResponse.model_validate(upload).url
    elif content is Attachment.POST:
        frame.post_id = await session.scalar(
            select(Post.id)
            .filter_by(kind=PostKind.CURATED, exam=sender.target_exam, language=sender.language)
            .order_by(Post.plain_text.icontains("rolling").desc())
            .limit(1)
        )
    else:
        frame.text = content
    return frame


async def seed_conversation(
    session: AsyncSession,
    settings: Settings,
    student: User,
    other: User,
    conversation: SampleConversation,
    now: datetime,
) -> None:
    started_at = now - conversation.age
    chat_id = await get_or_create_chat(session, student.id, other.id, started_at)
    message_ids = []
    for index, (is_from_student, content) in enumerate(conversation.lines):
        sender = student if is_from_student else other
        sent_at = started_at + timedelta(minutes=index)
        frame = await build_frame(session, settings, sender, chat_id, content, sent_at)
        if frame.text or frame.image_url or frame.post_id:
            [outcome] = await send_messages(session, [SendRequest(sender.id, frame)], sent_at)
            if isinstance(outcome, Exception):
                raise outcome
            message_ids.append(outcome.id)
    for reader, unread_count in ((student, conversation.unread_count), (other, 0)):
        member = await get_membership(session, reader.id, chat_id)
        await advance_read_position(session, member, message_ids[-1 - unread_count])


async def seed_connections(session: AsyncSession, student: User, others: list[User], now: datetime) -> None:
    for index in CONNECTED_INDEXES:
        connected_at = now - timedelta(days=30 - 3 * index)
        requester, recipient = (student, others[index]) if index % 3 == 0 else (others[index], student)
        await request_connection(session, requester.id, recipient.id, connected_at)
        await request_connection(session, recipient.id, requester.id, connected_at)
    await request_connection(session, student.id, others[OUTGOING_REQUEST_INDEX].id, now - timedelta(days=1))
    for index in INCOMING_REQUEST_INDEXES:
        await request_connection(session, others[index].id, student.id, now - timedelta(hours=10 - index))
    await insert_block(session, student.id, others[BLOCKED_INDEX].id, now - timedelta(days=12))


async def seed_chat(session: AsyncSession, settings: Settings, accounts: SeedAccounts, now: datetime) -> None:
    student, others = accounts.demo_student, accounts.students_by_exam[TargetExam.JEE]
    for other in others[::2]:
        other.are_results_public = True
    await seed_connections(session, student, others, now)
    for conversation in CONVERSATIONS:
        await seed_conversation(
            session, settings, student, others[conversation.student_index], conversation, now
        )
    is_old = Notification.created_at < now - UNREAD_NOTIFICATION_PERIOD
    await session.execute(update(Notification).where(is_old).values(read_at=now))
