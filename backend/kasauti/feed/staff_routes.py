from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Editor
from kasauti.accounts.models import Language, TargetExam
from kasauti.accounts.schemas import UserSummary
from kasauti.contributions.reading import build_attachment_response, get_contribution, select_contributions
from kasauti.contributions.schemas import SubjectName
from kasauti.contributions.writing import (
    Columns,
    check_subject,
    edit_contribution,
    insert_contribution,
    render_text,
)
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.feed.models import Post, PostKind
from kasauti.feed.posts import build_summary_fields
from kasauti.feed.schemas import CuratedPostRequest, CuratedPostResponse
from kasauti.uploads.service import get_owned_upload

IS_CURATED = and_(Post.kind == PostKind.CURATED, Post.deleted_at.is_(None))

router = APIRouter(prefix="/curated-posts", tags=["staff: feed"])


def build_curated_response(post: Post) -> CuratedPostResponse:
    return CuratedPostResponse(
        **build_summary_fields(post, "/staff/curated-posts"),
        editor=UserSummary.model_validate(post.author),
        is_hidden=post.hidden_at is not None,
    )


async def build_curated_columns(
    session: AsyncSession, editor_id: UUID, request: CuratedPostRequest, current_image_id: UUID | None
) -> Columns:
    check_subject(request.exam, request.subject)
    # The current image may belong to another editor.
    if request.image_id and request.image_id != current_image_id:
        await get_owned_upload(session, editor_id, request.image_id)
    return {
        **await render_text(request.text),
        **request.build_post_columns(),
        **request.model_dump(include={"image_id", "exam", "language"}),
        "kind": PostKind.CURATED,
    }


@router.get("")
async def list_curated_posts(
    _editor: Editor,
    session: DatabaseSession,
    page: Pagination,
    exam: TargetExam | None = None,
    language: Language | None = None,
    subject: SubjectName | None = None,
) -> Page[CuratedPostResponse]:
    filters = {"exam": exam, "language": language, "subject": subject}
    statement = select_contributions(Post).where(IS_CURATED)
    statement = statement.filter_by(**{name: value for name, value in filters.items() if value})
    posts, next_cursor = await fetch_page(session, statement, page, [Post.number])
    return Page(items=list(map(build_curated_response, posts)), next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_curated_post(
    body: CuratedPostRequest, editor: Editor, session: DatabaseSession, now: Now
) -> CuratedPostResponse:
    columns = await build_curated_columns(session, editor.id, body, None)
    post, _ = await insert_contribution(session, Post, editor.id, body.idempotency_key, columns, now)
    add_audit_details(session, post_id=post.id)
    return build_curated_response(post)


@router.put("/{post_id}")
async def edit_curated_post(
    post_id: UUID, body: CuratedPostRequest, editor: Editor, session: DatabaseSession, now: Now
) -> CuratedPostResponse:
    post = await get_contribution(session, Post, post_id, IS_CURATED)
    columns = await build_curated_columns(session, editor.id, body, post.image_id)
    await edit_contribution(session, post, columns, now)
    return build_curated_response(post)


@router.delete("/{post_id}", status_code=204)
async def delete_curated_post(post_id: UUID, _editor: Editor, session: DatabaseSession, now: Now) -> None:
    post = await get_contribution(session, Post, post_id, IS_CURATED, is_locked=True)
    add_audit_details(session, excerpt=post.excerpt)
    post.erase_content(now)


@router.get("/{post_id}/image", response_class=Response)
async def get_curated_post_image(
    post_id: UUID, _editor: Editor, session: DatabaseSession, runtime: AppRuntime
) -> Response:
    post = await get_contribution(session, Post, post_id, IS_CURATED)
    return await build_attachment_response(runtime.settings, post)
