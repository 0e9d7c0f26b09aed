"""Users, sign-in, auth sessions, staff roles and the audit log."""
