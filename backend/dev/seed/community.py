"""Loads the sample posts, questions and reports through the services that the routes use."""

import tomllib
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from dev.seed.sample_figure import draw_velocity_graph
from kasauti.accounts.models import Language, TargetExam, User
from kasauti.contributions.models import Contribution, ContributionVote
from kasauti.contributions.reading import ContributionT
from kasauti.contributions.writing import Columns, insert_contribution, render_text
from kasauti.core.settings import Settings
from kasauti.feed.comments import refresh_comment_count
from kasauti.feed.models import NO_SUBJECT, Post, PostComment, PostKind, SavedPost
from kasauti.forum.answers import refresh_answer_summary
from kasauti.forum.models import ForumAnswer, ForumQuestion
from kasauti.moderation.cases import file_report
from kasauti.moderation.models import UserSuspension
from kasauti.moderation.schemas import AbuseReportRequest
from kasauti.moderation.snapshots import CONTRIBUTION_MODELS
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_user
from kasauti.rich_text.service import render_lenient
from kasauti.uploads.service import create_upload

SAMPLES_PATH = Path(__file__).with_name("sample_community.toml")
REPLY_INTERVAL = timedelta(minutes=20)
REPORTER_INDEXES = (20, 21, 22)
SUSPENDED_INDEX = 115
TARGET_TYPES = {model: target_type for target_type, model in CONTRIBUTION_MODELS.items()}

Sample = dict[str, Any]


@dataclass(frozen=True)
class ThreadSeeder:
    """Seeds one post or question with its replies."""

    session: AsyncSession
    settings: Settings
    accounts: SeedAccounts
    exam: TargetExam
    created_at: datetime

    def get_author(self, sample: Sample) -> User:
        accounts = self.accounts
        if isinstance(sample["author"], int):
            return accounts.students_by_exam[self.exam][sample["author"]]
        logins = {"student": accounts.demo_student, "expert": accounts.expert, "editor": accounts.editor}
        return logins[sample["author"]]

    async def report_sample(self, row: Contribution, reason: str) -> None:
        body = {"target_type": TARGET_TYPES[type(row)], "target_id": row.id, "reason": reason}
        for index in REPORTER_INDEXES:
            reporter = self.accounts.students_by_exam[self.exam][index]
            await file_report(
                self.session,
                reporter.id,
                AbuseReportRequest.model_validate(body),
                row.created_at + REPLY_INTERVAL,
            )

    async def insert_sample(
        self, model: type[ContributionT], sample: Sample, columns: Columns, reply_number: int = 0
    ) -> ContributionT:
        author, created_at = self.get_author(sample), self.created_at + reply_number * REPLY_INTERVAL
        students = [user for user in self.accounts.students_by_exam[self.exam] if user is not author]
        voters = students[: sample.get("votes", 0)]
        columns = columns | await render_text(sample.get("text", "")) | {"vote_count": len(voters)}
        if sample.get("has_image"):
            upload = await create_upload(
                self.session, self.settings, author, draw_velocity_graph(), created_at
            )
            columns["image_id"] = upload.id
        row, _ = await insert_contribution(self.session, model, author.id, None, columns, created_at)
        self.session.add_all(ContributionVote(user_id=user.id, contribution_id=row.id) for user in voters)
        if "report" in sample:
            await self.report_sample(row, sample["report"])
        return row

    async def notify_author(
        self, parent: Contribution, reply: Contribution, kind: NotificationKind, parameter_name: str
    ) -> None:
        parameters = {parameter_name: parent.id}
        await notify_user(
            self.session, parent.author_id, kind, parameters, reply.created_at, actor_id=reply.author_id
        )

    async def seed_post(self, sample: Sample) -> None:
        columns = {
            "kind": PostKind.CURATED
            if sample["author"] == "editor"
            else PostKind(sample.get("kind", "post")),
            "exam": self.exam,
            "language": Language(sample.get("language", self.get_author(sample).language)),
            "subject": sample.get("subject", NO_SUBJECT),
            "link_url": sample.get("link"),
        }
        post = await self.insert_sample(Post, sample, columns)
        if sample.get("is_saved"):
            student_id = self.accounts.demo_student.id
            self.session.add(SavedPost(user_id=student_id, post_id=post.id, created_at=self.created_at))
        for number, reply in enumerate(sample.get("replies", []), start=1):
            comment = await self.insert_sample(PostComment, reply, {"post_id": post.id}, number)
            if post.kind != PostKind.CURATED:
                await self.notify_author(post, comment, NotificationKind.POST_COMMENTED, "post_id")
        await refresh_comment_count(self.session, post.id)

    async def seed_question(self, sample: Sample) -> None:
        columns = {"exam": self.exam, "subject": sample["subject"], "title": sample["title"]}
        columns["rich_title"] = await render_lenient(sample["title"])
        question = await self.insert_sample(ForumQuestion, sample, columns)
        for number, reply in enumerate(sample.get("replies", []), start=1):
            answer_columns = {"question_id": question.id, "is_accepted": reply.get("is_accepted", False)}
            answer = await self.insert_sample(ForumAnswer, reply, answer_columns, number)
            await self.notify_author(question, answer, NotificationKind.QUESTION_ANSWERED, "question_id")
        await refresh_answer_summary(self.session, question)


async def seed_community(
    session: AsyncSession, settings: Settings, accounts: SeedAccounts, now: datetime
) -> None:
    samples = tomllib.loads(SAMPLES_PATH.read_text(encoding="utf-8"))
    for sample in sorted(samples["posts"] + samples["questions"], key=lambda entry: -entry["age_hours"]):
        created_at = now - timedelta(hours=sample["age_hours"])
        seeder = ThreadSeeder(session, settings, accounts, TargetExam(sample.get("exam", "JEE")), created_at)
        await (seeder.seed_question(sample) if "title" in sample else seeder.seed_post(sample))

    suspended_user = accounts.students_by_exam[TargetExam.JEE][SUSPENDED_INDEX]
    suspended_at = suspended_user.suspended_at = now - timedelta(days=3)
    reason = "Posted the same advertisement under many questions."
    session.add(
        UserSuspension(
            user_id=suspended_user.id, editor_id=accounts.editor.id, reason=reason, created_at=suspended_at
        )
    )
