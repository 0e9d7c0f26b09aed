"""The subjects and units of each exam."""
