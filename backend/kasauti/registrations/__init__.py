"""Paying for a test, and refunds when it is cancelled."""
