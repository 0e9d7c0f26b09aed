import pytest

from kasauti.attempts.paper_download import build_paper_file

RANGE_SIZE = 500


@pytest.fixture
def download_paper(backend, student, paper):
    backend.clock.time = paper.waiting_room_opens_at

    async def send_request(headers=None):
        return await student.get(f"/tests/{paper.id}/paper", headers=headers or {})

    return send_request


async def test_consecutive_ranges_equal_the_whole_file(download_paper):
    whole = await download_paper()
    byte_count = len(whole.content)

    parts = [
        await download_paper(
            {"Range": f"bytes={offset}-{offset + RANGE_SIZE - 1}", "If-Range": whole.headers["ETag"]}
        )
        for offset in range(0, byte_count, RANGE_SIZE)
    ]

    assert {part.status_code for part in parts} == {206}
    assert b"".join(part.content for part in parts) == whole.content
    assert parts[-1].headers["Content-Range"].endswith(f"-{byte_count - 1}/{byte_count}")


async def test_range_of_other_content_returns_the_whole_file(download_paper):
    response = await download_paper({"Range": "bytes=0-9", "If-Range": '"other"'})

    assert (response.status_code, response.content) == (200, (await download_paper()).content)


@pytest.mark.parametrize(
    "range_header", ["bytes=9-0", "bytes=-5", "bytes=0-1,5-6", "bytes=999999999-9999999999", "items=0-9"]
)
async def test_unsupported_range_returns_the_whole_file(download_paper, range_header):
    response = await download_paper({"Range": range_header})

    assert (response.status_code, response.content) == (200, (await download_paper()).content)


async def test_every_process_builds_the_same_file(backend, paper):
    first, second = [await build_paper_file(backend.runtime, paper.id) for _ in range(2)]

    assert first == second
