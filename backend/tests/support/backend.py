"""The object through which a test drives the app: its API, clock, jobs and database."""

from dataclasses import replace
from functools import partialmethod
from uuid import uuid4

from kasauti.accounts.auth_sessions import create_auth_token
from kasauti.accounts.models import TargetExam, User
from kasauti.jobs import run_due_jobs


class SignedInUser:
    """Sends requests with one user's token."""

    def __init__(self, client, user, token):
        self.client = client
        self.user = user
        self.id = user.id
        self.token = token

    async def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return await self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


class Backend:
    def __init__(self, app, client):
        self.app = app
        self.client = client
        self.runtime = app.state.runtime
        self.clock = self.runtime.clock

    @property
    def services(self):
        return self.app.state.services

    def replace_services(self, **services):
        self.app.state.services = replace(self.services, **services)

    def begin_transaction(self):
        return self.runtime.session_factory.begin()

    async def insert_rows(self, *rows):
        async with self.begin_transaction() as session:
            for row in rows:
                session.add(row)
                await session.flush()

    async def fetch_all(self, statement):
        async with self.begin_transaction() as session:
            return (await session.scalars(statement)).all()

    async def run_jobs(self):
        await run_due_jobs(self.runtime, self.services)

    async def advance_to(self, time):
        """Set the clock and run the jobs that are due."""
        self.clock.time = time
        await self.run_jobs()

    async def sign_in(self, user):
        async with self.begin_transaction() as session:
            token = await create_auth_token(session, self.runtime.settings, user, self.clock.now())
        return SignedInUser(self.client, user, token)

    async def create_student(self, **columns):
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "display_name": "Student",
            "target_exam": TargetExam.JEE,
            "interests": ["Physics"],
            "created_at": self.clock.now(),
        }
        user = User(**defaults | columns)
        await self.insert_rows(user)
        return await self.sign_in(user)

    async def create_staff(self, *roles, **columns):
        defaults = {"display_name": "Staff", "target_exam": None, "interests": [], "roles": list(roles)}
        return await self.create_student(**defaults | columns)


def read_json(response):
    """Return the body of a successful response."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status and error code of a refused request."""
    assert response.is_error, response.text
    return response.status_code, response.json()["code"]
