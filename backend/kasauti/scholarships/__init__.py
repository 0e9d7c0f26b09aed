"""Scholarship offers, applications and awards."""
