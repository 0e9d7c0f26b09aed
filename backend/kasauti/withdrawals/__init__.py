"""Withdrawal requests, their review and payout batches."""
