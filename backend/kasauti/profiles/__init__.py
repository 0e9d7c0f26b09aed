"""Own and public profiles, and account deletion."""
