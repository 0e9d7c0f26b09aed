"""One-to-one messages over WebSockets."""
