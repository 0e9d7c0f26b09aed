import asyncio

import pytest

from tests.support.backend import read_error, read_json
from tests.support.results import CORRECT, SKIPPED, WRONG, build_prize_bands, create_evaluated_paper
from tests.support.wallet import read_balance


@pytest.fixture
async def evaluated(backend):
    """The scores are 4, -1, -1 and 0, and the first participant would win ₹100."""
    return await create_evaluated_paper(
        backend, [[CORRECT], [WRONG], [2], []], prize_bands=build_prize_bands({50: 10, 75: 100})
    )


async def post_correction(editor, attempted, change, path=""):
    body = {"questionId": attempted.question_ids[0], "reason": "The key was mistyped.", **change}
    return await editor.post(f"{attempted.staff_path}/key-corrections{path}", json=body)


@pytest.mark.parametrize(
    ("change", "expected_scores", "expected_ranks", "expected_prizes"),
    [
        ({"acceptedChoices": [1]}, [-1, 4, -1, 0], [3, 1, 3, 2], [0, 100, 0, 10]),
        ({"acceptedChoices": [0, 1]}, [4, 4, -1, 0], [1, 1, 4, 3], [10, 10, 0, 0]),
        ({"isVoided": True}, [4, 4, 4, 4], [1, 1, 1, 1], [0, 0, 0, 0]),
    ],
    ids=["different key", "several keys", "voided"],
)
async def test_correction_changes_score_rank_and_prize(
    backend, editor, evaluated, change, expected_scores, expected_ranks, expected_prizes
):
    read_json(await post_correction(editor, evaluated, change))
    await backend.advance_to(evaluated.paper.results_at)

    assert await evaluated.read_field("score") == expected_scores
    assert await evaluated.read_field("rank") == expected_ranks
    balances = [await read_balance(backend, participant.student) for participant in evaluated.participants]
    assert balances == expected_prizes


@pytest.mark.parametrize(
    ("change", "expected_counts"),
    [
        ({"acceptedChoices": [1]}, (1, 1, 2, 2, 110)),
        ({"acceptedChoices": [0, 1]}, (1, 0, 3, 3, 20)),
        ({"isVoided": True}, (3, 0, 3, 2, 0)),
    ],
)
async def test_preview_counts_the_changes_and_writes_nothing(
    backend, editor, evaluated, change, expected_counts
):
    preview = read_json(await post_correction(editor, evaluated, change, "/preview"))
    await backend.advance_to(evaluated.paper.results_at)

    names = ("raisedScoreCount", "loweredScoreCount", "changedRankCount", "changedPrizeCount")
    assert tuple(preview[name] for name in (*names, "correctedPayoutInr")) == expected_counts
    assert await evaluated.read_field("score") == [4, -1, -1, 0]


async def test_numeric_key_is_corrected_to_a_range(backend, editor):
    attempted = await create_evaluated_paper(
        backend, [["7"], ["2.5"], [SKIPPED]], questions=[{"type": "numeric"}]
    )
    change = {"numericMin": "2.4", "numericMax": "2.6"}

    preview = read_json(await post_correction(editor, attempted, change, "/preview"))
    read_json(await post_correction(editor, attempted, change))
    await backend.advance_to(attempted.paper.results_at)

    assert (preview["raisedScoreCount"], preview["loweredScoreCount"]) == (1, 1)
    assert await attempted.read_field("score") == [-1, 4, 0]


async def test_new_key_reverses_voiding(backend, editor, evaluated):
    read_json(await post_correction(editor, evaluated, {"isVoided": True}))
    read_json(await post_correction(editor, evaluated, {"acceptedChoices": [0], "isVoided": False}))
    await backend.advance_to(evaluated.paper.results_at)

    assert await evaluated.read_field("score") == [4, -1, -1, 0]


async def test_voided_question_earns_full_marks_in_every_view_of_a_blank_attempt(backend, editor, evaluated):
    await post_correction(editor, evaluated, {"isVoided": True})
    await backend.advance_to(evaluated.paper.results_at)

    result = await evaluated.participants[3].read("/result")
    [row] = (await evaluated.participants[3].read("/response-sheet"))["rows"]

    assert (result["correctCount"], result["skippedCount"], result["voidedCount"]) == (1, 0, 1)
    assert (result["subjects"][0]["score"], result["subjects"][0]["meanScore"]) == (4, 4)
    assert (row["outcome"], row["marks"]) == ("voided", 4)


async def test_correction_accepts_the_challenges_and_appears_on_the_sheet(editor, evaluated):
    challenger = evaluated.participants[1]
    await challenger.challenge(evaluated.question_ids[0])

    await post_correction(editor, evaluated, {"acceptedChoices": [1]})

    [row] = (await challenger.read("/response-sheet"))["rows"]
    [correction] = row["corrections"]
    assert (row["outcome"], row["challenge"]["status"]) == ("correct", "accepted")
    assert correction["previousKey"]["acceptedChoices"] == [0]
    assert correction["reason"] == "The key was mistyped."


@pytest.mark.parametrize(
    ("change", "expected_error"),
    [
        ({}, (422, "invalid_request")),
        ({"acceptedChoices": []}, (422, "invalid_request")),
        ({"acceptedChoices": [4]}, (422, "invalid_request")),
        ({"acceptedChoices": [1], "isVoided": True}, (422, "invalid_request")),
        ({"numericMin": 3, "numericMax": 2}, (422, "invalid_request")),
        ({"numericMin": 3}, (422, "key_type_mismatch")),
        ({"acceptedChoices": [0]}, (409, "key_unchanged")),
    ],
)
async def test_invalid_correction_is_refused(editor, evaluated, change, expected_error):
    assert read_error(await post_correction(editor, evaluated, change)) == expected_error


async def test_correction_racing_publication_is_either_paid_or_refused(backend, editor, evaluated):
    correction, publication = await asyncio.gather(
        post_correction(editor, evaluated, {"acceptedChoices": [1]}),
        editor.post(f"{evaluated.staff_path}/publish"),
    )

    assert read_json(publication)["state"] == "published"
    balances = [await read_balance(backend, participant.student) for participant in evaluated.participants]
    assert balances == ([0, 100, 0, 10] if correction.is_success else [100, 0, 0, 10])
    assert balances == await evaluated.read_field("prizeInr")


async def test_published_results_are_final(backend, editor, evaluated):
    await backend.advance_to(evaluated.paper.results_at)

    response = await post_correction(editor, evaluated, {"isVoided": True})

    assert read_error(response) == (409, "invalid_test_state")


async def test_item_analysis_flags_a_miskeyed_question_until_it_is_corrected(backend, editor):
    strong_rows, weak_rows = [[WRONG, CORRECT, CORRECT]] * 6, [[CORRECT, WRONG, 2]] * 4
    attempted = await create_evaluated_paper(backend, [*strong_rows, *weak_rows])
    analysis_path = f"{attempted.staff_path}/item-analysis"

    miskeyed, sound, _ = read_json(await editor.get(analysis_path))["items"]
    assert miskeyed["suspectKeyReasons"] == ["negative_discrimination", "upper_group_prefers_other_option"]
    assert (miskeyed["choiceCounts"], miskeyed["discrimination"]) == ([4, 6, 0, 0], -1)
    assert (sound["suspectKeyReasons"], sound["correctCount"], sound["medianTimeSec"]) == ([], 6, 30)

    await post_correction(editor, attempted, {"acceptedChoices": [1]})
    assert not read_json(await editor.get(analysis_path))["hasStatistics"]
    await backend.run_jobs()
    corrected = read_json(await editor.get(analysis_path))["items"][0]
    assert (corrected["suspectKeyReasons"], corrected["discrimination"]) == ([], 1)


async def test_publishing_refuses_a_payout_that_a_correction_has_changed(editor, evaluated):
    publish_path = f"{evaluated.staff_path}/publish"
    read_json(await post_correction(editor, evaluated, {"acceptedChoices": [0, 1]}))

    response = await editor.post(publish_path, params={"expectedPayoutInr": 110})

    assert read_error(response) == (409, "payout_changed")
    assert await evaluated.read_field("rank") == [None] * 4
    assert (
        read_json(await editor.post(publish_path, params={"expectedPayoutInr": 20}))["state"] == "published"
    )
