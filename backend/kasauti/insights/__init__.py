"""Result prediction and the performance report."""
