import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import Integer, Uuid, column, delete, select, update, values
from sqlalchemy.exc import IntegrityError

from kasauti.wallet.errors import InsufficientBalanceError
from kasauti.wallet.ledger import post_credits
from kasauti.wallet.models import TransactionType, Wallet, WalletTransaction
from tests.support.wallet import (
    build_titled_paper,
    fund_wallet,
    list_ledger_entries,
    post_entry,
    read_balance,
)


async def credit_prizes(backend, rows):
    columns = [column("user_id", Uuid), column("amount_inr", Integer), column("reference_id", Uuid)]
    credits = select(values(*columns, name="credits").data(rows))
    async with backend.begin_transaction() as session:
        return await post_credits(
            session, TransactionType.PRIZE, credits, backend.clock.now(), exam_paper=build_titled_paper()
        )


async def test_concurrent_posts_of_one_reference_create_one_entry(backend, student):
    reference_id = uuid4()

    outcomes = await asyncio.gather(
        *(post_entry(backend, student, TransactionType.PRIZE, 500, reference_id) for _ in range(8))
    )

    assert outcomes.count(True) == 1
    assert await read_balance(backend, student) == 500


async def test_repeated_debit_is_not_refused_for_its_own_effect(backend, student):
    await fund_wallet(backend, student, 49)
    reference_id = uuid4()
    await post_entry(backend, student, TransactionType.FEE, -49, reference_id)

    assert await post_entry(backend, student, TransactionType.FEE, -49, reference_id) is False


async def test_reference_cannot_be_reposted_with_another_amount(backend, student):
    reference_id = uuid4()
    await post_entry(backend, student, TransactionType.PRIZE, 500, reference_id)

    with pytest.raises(ValueError, match="amount_inr=500"):
        await post_entry(backend, student, TransactionType.PRIZE, 100, reference_id)


async def test_concurrent_debits_never_overdraw(backend, student):
    await fund_wallet(backend, student, 100)

    outcomes = await asyncio.gather(
        *(post_entry(backend, student, TransactionType.FEE, -49) for _ in range(10)), return_exceptions=True
    )

    assert sum(isinstance(outcome, InsufficientBalanceError) for outcome in outcomes) == 8
    assert await read_balance(backend, student) == 2


@pytest.mark.parametrize(("type", "amount_inr"), [("prize", -1), ("prize", 0), ("fee", 1), ("withdrawal", 1)])
async def test_database_refuses_a_sign_that_contradicts_the_type(backend, student, type, amount_inr):
    await fund_wallet(backend, student, 100)

    with pytest.raises(IntegrityError, match="sign_matches_type"):
        await post_entry(backend, student, TransactionType(type), amount_inr)


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        (update(WalletTransaction).values(amount_inr=1), "append-only"),
        (delete(WalletTransaction), "append-only"),
        (update(Wallet).values(balance_inr=-1), "non_negative_balance"),
    ],
)
async def test_database_enforces_the_invariants(backend, student, statement, expected_message):
    await fund_wallet(backend, student, 100)

    with pytest.raises(IntegrityError, match=expected_message):
        async with backend.begin_transaction() as session:
            await session.execute(statement)


async def test_credits_add_to_existing_wallets_and_skip_zero_amounts(backend, student):
    new_winner, non_winner = await backend.create_student(), await backend.create_student()
    await fund_wallet(backend, student, 10)
    amounts = [(student, 500), (student, 1), (new_winner, 100), (non_winner, 0)]

    entry_count = await credit_prizes(backend, [(user.id, amount, uuid4()) for user, amount in amounts])

    assert entry_count == 3
    assert await read_balance(backend, student) == 511
    assert await read_balance(backend, new_winner) == 100
    assert await list_ledger_entries(backend, non_winner) == []


async def test_concurrent_credits_in_opposite_orders_post_once(backend):
    students = [await backend.create_student() for _ in range(10)]
    rows = [(student.id, 100, uuid4()) for student in students]

    entry_counts = await asyncio.gather(credit_prizes(backend, rows), credit_prizes(backend, rows[::-1]))

    assert sorted(entry_counts) == [0, 10]
    assert [await read_balance(backend, student) for student in students] == [100] * 10
