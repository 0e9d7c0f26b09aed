from tests.support.backend import read_json


async def list_notifications(user):
    """Return the inbox, newest first."""
    return read_json(await user.get("/notifications"))["items"]


async def list_notification_kinds(user):
    return [notification["kind"] for notification in await list_notifications(user)]
