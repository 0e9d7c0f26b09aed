"""Validated, re-encoded image files."""
