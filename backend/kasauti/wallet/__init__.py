"""The append-only rupee ledger and its balances."""
