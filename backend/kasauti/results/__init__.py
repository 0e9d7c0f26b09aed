"""Evaluation, key challenges, publishing and solutions."""
