"""Abuse reports and their review."""
