"""Development tooling: fakes, test logins and sample data. The wheel does not include it."""
