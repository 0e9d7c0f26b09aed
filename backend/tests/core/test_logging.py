import traceback

import pytest
from sqlalchemy.exc import IntegrityError

from kasauti.core.logging import remove_row_values


async def test_logged_database_error_keeps_the_constraint_and_omits_the_values(backend):
    email = "private\n\naddress@example.com"
    await backend.create_student(email=email)
    with pytest.raises(IntegrityError) as error:
        await backend.create_student(email=email)
    event = {"exception": "".join(traceback.format_exception(error.value))}

    logged_text = remove_row_values(None, "error", event)["exception"]

    assert [word for word in email.split() if word in logged_text] == []
    assert all(text in logged_text for text in ("uq_users_email", "[SQL: INSERT INTO users", __file__))
