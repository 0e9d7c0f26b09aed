"""Every HTTP and WebSocket route of the API."""

from fastapi import Depends, FastAPI

from kasauti.accounts.audit import record_staff_write
from kasauti.accounts.routes import router as accounts_router
from kasauti.accounts.staff_routes import router as accounts_staff_router
from kasauti.attempts.routes import router as attempts_router
from kasauti.attempts.staff_routes import router as attempts_staff_router
from kasauti.chat.routes import router as chat_router
from kasauti.connections.routes import router as connections_router
from kasauti.discovery.routes import router as discovery_router
from kasauti.exam_papers.routes import router as exam_papers_router
from kasauti.exam_papers.staff_routes import router as exam_papers_staff_router
from kasauti.feed.routes import router as feed_router
from kasauti.feed.staff_routes import router as feed_staff_router
from kasauti.forum.routes import router as forum_router
from kasauti.insights.routes import router as insights_router
from kasauti.moderation.routes import router as moderation_router
from kasauti.moderation.staff_routes import router as moderation_staff_router
from kasauti.notifications.routes import router as notifications_router
from kasauti.payments.routes import router as payments_router
from kasauti.payments.staff_routes import router as payments_staff_router
from kasauti.profiles.routes import router as profiles_router
from kasauti.questions.staff_routes import router as questions_staff_router
from kasauti.registrations.routes import router as registrations_router
from kasauti.registrations.staff_routes import router as registrations_staff_router
from kasauti.results.routes import router as results_router
from kasauti.results.staff_routes import router as results_staff_router
from kasauti.rich_text.routes import router as rich_text_router
from kasauti.rich_text.staff_routes import router as rich_text_staff_router
from kasauti.scholarships.routes import router as scholarships_router
from kasauti.scholarships.staff_routes import router as scholarships_staff_router
from kasauti.share_links.routes import router as share_links_router
from kasauti.syllabus.routes import router as syllabus_router
from kasauti.syllabus.staff_routes import router as syllabus_staff_router
from kasauti.system_routes import router as system_router
from kasauti.uploads.routes import router as uploads_router
from kasauti.uploads.staff_routes import router as uploads_staff_router
from kasauti.wallet.routes import router as wallet_router
from kasauti.wallet.staff_routes import router as wallet_staff_router
from kasauti.withdrawals.routes import router as withdrawals_router
from kasauti.withdrawals.staff_routes import router as withdrawals_staff_router

# Routes are matched in order, so the answer sync of a live test comes first.
STUDENT_ROUTERS = [
    attempts_router,
    system_router,
    accounts_router,
    syllabus_router,
    uploads_router,
    rich_text_router,
    notifications_router,
    payments_router,
    wallet_router,
    connections_router,
    exam_papers_router,
    withdrawals_router,
    feed_router,
    forum_router,
    registrations_router,
    chat_router,
    moderation_router,
    results_router,
    insights_router,
    scholarships_router,
    discovery_router,
    profiles_router,
    share_links_router,
]
STAFF_ROUTERS = [
    accounts_staff_router,
    syllabus_staff_router,
    uploads_staff_router,
    rich_text_staff_router,
    questions_staff_router,
    payments_staff_router,
    wallet_staff_router,
    exam_papers_staff_router,
    withdrawals_staff_router,
    feed_staff_router,
    registrations_staff_router,
    attempts_staff_router,
    moderation_staff_router,
    results_staff_router,
    scholarships_staff_router,
]


def include_routers(app: FastAPI) -> None:
    for router in STUDENT_ROUTERS:
        app.include_router(router)
    for router in STAFF_ROUTERS:
        app.include_router(router, prefix="/staff", dependencies=[Depends(record_staff_write)])
