from sqlalchemy import delete

from kasauti.accounts.models import AuthSession, OneTimeCode
from kasauti.core.jobs import Job
from kasauti.core.rate_limits import RateLimitCounter
from kasauti.core.runtime import Runtime


async def delete_expired_credentials(runtime: Runtime) -> int:
    now = runtime.clock.now()
    async with runtime.engine.begin() as connection:
        results = [
            await connection.execute(delete(OneTimeCode).where(OneTimeCode.expires_at <= now)),
            await connection.execute(delete(AuthSession).where(AuthSession.expires_at <= now)),
            await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.resets_at <= now)),
        ]
    return sum(result.rowcount for result in results)


JOBS = [Job("delete_expired_credentials", interval_sec=600, run=delete_expired_credentials)]
