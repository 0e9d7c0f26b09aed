import psycopg
import pytest

from kasauti.migrations import upgrade_database

HAS_ATTEMPTS = "EXISTS (SELECT FROM attempts WHERE exam_paper_id = exam_papers.id)"


@pytest.mark.parametrize(
    ("stored_state", "expected_pairs"),
    [("cancelled", {(True, True), (False, False)}), ("published", {(True, False), (False, False)})],
)
def test_only_a_cancelled_test_with_attempts_is_marked(released_settings, stored_state, expected_pairs):
    with psycopg.connect(released_settings.database_url, autocommit=True) as connection:
        connection.execute("UPDATE exam_papers SET stored_state = %s", [stored_state])

        upgrade_database(released_settings.database_url)

        rows = connection.execute(f"SELECT {HAS_ATTEMPTS}, was_cancelled_after_start FROM exam_papers")
        assert set(rows) == expected_pairs
