"""Reads uploaded CSV and XLSX files as rows of text, and writes downloads."""
