"""The web page behind a shared link."""
