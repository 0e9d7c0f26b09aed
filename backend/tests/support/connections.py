from kasauti.connections.models import ConnectionStatus, UserBlock, UserConnection


async def connect_users(backend, user, other):
    connection = UserConnection(
        from_id=user.id, to_id=other.id, status=ConnectionStatus.ACCEPTED, updated_at=backend.clock.now()
    )
    await backend.insert_rows(connection)
    return connection


async def insert_block(backend, blocker, blocked):
    await backend.insert_rows(
        UserBlock(blocker_id=blocker.id, blocked_id=blocked.id, created_at=backend.clock.now())
    )
