"""The Kasauti API server and job worker."""
