from datetime import UTC, datetime, timedelta

INITIAL_TIME = datetime(2027, 1, 10, 3, 30, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.time = INITIAL_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)
