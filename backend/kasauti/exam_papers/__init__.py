"""Tests: their questions, marking, prizes and schedule."""
