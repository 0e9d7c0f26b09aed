from datetime import UTC, datetime, timedelta


class OffsetClock:
    """Runs at the speed of the system clock, `offset` ahead of it."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, time: datetime) -> None:
        self.offset = time - datetime.now(UTC)
