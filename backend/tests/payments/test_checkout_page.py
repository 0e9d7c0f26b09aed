from uuid import uuid4

from dev.card_processor import FakeCardProcessor
from dev.checkout import render_checkout_page


async def test_checkout_page_keeps_the_title_as_text():
    processor = FakeCardProcessor("http://localhost:8000")
    payment_id = uuid4()
    await processor.charge(
        uuid4(), 49, payment_id=payment_id, description="x <b> $y", return_url="kasauti://tests/1"
    )

    page = (await render_checkout_page(payment_id, processor)).body.decode()

    assert "x &lt;b&gt; $y" in page
