"""Sitting a live test: start, answer sync and submit."""
