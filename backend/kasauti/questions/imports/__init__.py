"""Reads CSV, XLSX and Aiken files into previews, and confirmed previews into the bank."""
