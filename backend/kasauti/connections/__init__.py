"""Connections and blocks between users."""
