from tests.support.connections import connect_users, insert_block
from tests.support.results import build_answer_rows, create_published_paper


async def list_entries(participant, scope):
    page = await participant.read("/leaderboard", scope=scope)
    return [(entry["rank"], entry["displayName"]) for entry in page["items"]]


async def test_top_list_shows_shared_ranks_and_no_identifiers(backend):
    attempted = await create_published_paper(backend, build_answer_rows(1, 3, 2, 2))

    entries = (await attempted.participants[0].read("/leaderboard"))["items"]

    assert [entry["rank"] for entry in entries] == [1, 2, 2, 4]
    assert entries[-1] == {
        "rank": 4,
        "displayName": "Student 1",
        "isCurrentUser": True,
        "score": 4,
        "percentile": 0,
        "prizeInr": 0,
    }


async def test_nearby_list_has_five_ranks_on_each_side(backend):
    attempted = await create_published_paper(backend, build_answer_rows(*range(14, 0, -1)))

    entries = await list_entries(attempted.participants[6], "nearby")

    assert [rank for rank, _ in entries] == list(range(2, 13))


async def test_opted_out_deleted_and_blocking_users_are_unnamed(backend):
    opted_out = await backend.create_student(display_name="Asha", is_on_leaderboards=False)
    deleted = await backend.create_student(deleted_at=backend.clock.now())
    attempted = await create_published_paper(
        backend, build_answer_rows(4, 3, 2, 1), students=[opted_out, deleted]
    )
    first, _, blocker, viewer = attempted.participants
    await insert_block(backend, blocker.student, viewer.student)

    assert await list_entries(viewer, "top") == [(1, None), (2, None), (3, None), (4, "Student 4")]
    assert (await list_entries(first, "top"))[0] == (1, "Asha")


async def test_connections_list_omits_strangers_and_opted_out_connections(backend):
    opted_out = await backend.create_student(is_on_leaderboards=False)
    attempted = await create_published_paper(backend, build_answer_rows(4, 3, 2, 1), students=[opted_out])
    _, connection, _, viewer = attempted.participants
    await connect_users(backend, opted_out, viewer.student)
    await connect_users(backend, viewer.student, connection.student)

    assert await list_entries(viewer, "connections") == [(2, "Student 2"), (4, "Student 4")]
