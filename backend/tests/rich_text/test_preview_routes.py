from uuid import uuid4

import pytest
from sqlalchemy import select

from kasauti.accounts.models import AuditEntry, StaffRole
from kasauti.rich_text.errors import FigureNotFoundError
from kasauti.rich_text.routes import PREVIEW_RATE_LIMIT
from kasauti.rich_text.service import extract_plain_text, render_strict, require_figures
from tests.support.backend import read_error, read_json
from tests.support.uploads import upload_image


@pytest.fixture
async def expert(backend):
    return await backend.create_staff(StaffRole.EXPERT)


async def fetch_staff_previews(staff, *sources):
    return read_json(await staff.post("/staff/rich-text/preview", json={"sources": sources}))["previews"]


async def test_student_preview_keeps_a_malformed_formula_as_text(student):
    preview = read_json(await student.post("/rich-text/preview", json={"source": r"$x^2$ and $\frac{$"}))

    assert extract_plain_text(preview["value"]) == r"x² and $\frac{$"


async def test_student_preview_has_no_figures(student, expert):
    source = f"![Lens](upload:{(await upload_image(expert))['id']})"

    preview = read_json(await student.post("/rich-text/preview", json={"source": source}))

    assert preview["value"] == [{"type": "paragraph", "children": [{"type": "text", "text": source}]}]


async def test_student_preview_is_rate_limited(student):
    for _ in range(PREVIEW_RATE_LIMIT.max_count):
        read_json(await student.post("/rich-text/preview", json={"source": "a"}))

    response = await student.post("/rich-text/preview", json={"source": "a"})

    assert read_error(response) == (429, "rate_limit_exceeded")


async def test_staff_preview_reports_errors_per_source_and_is_not_audited(backend, expert):
    previews = await fetch_staff_previews(expert, "$x$", r"Find $\frac{1$")

    assert [preview["errors"] for preview in previews] == [
        [],
        [{"formula": r"$\frac{1$", "reason": "Missing close brace"}],
    ]
    assert await backend.fetch_all(select(AuditEntry)) == []


async def test_staff_preview_embeds_a_figure(expert):
    upload = await upload_image(expert)

    (preview,) = await fetch_staff_previews(expert, f"![Lens](upload:{upload['id']})")

    (figure,) = preview["value"]
    assert (figure["alt"], figure["width"], figure["height"]) == ("Lens", 40, 30)
    assert figure["uri"].startswith("data:image/webp;base64,")


async def test_image_of_a_student_is_never_embedded(student, expert):
    upload = await upload_image(student)

    (preview,) = await fetch_staff_previews(expert, f"![](upload:{upload['id']})")

    assert "uri" not in preview["value"][0]


async def test_unknown_figure_is_refused(backend):
    value = await render_strict(f"![](upload:{uuid4()})")

    async with backend.begin_transaction() as session:
        with pytest.raises(FigureNotFoundError):
            await require_figures(session, value)
