"""Markdown and LaTeX, converted to a node tree that clients draw natively."""
