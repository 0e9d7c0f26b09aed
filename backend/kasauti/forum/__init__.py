"""Q&A questions, answers and votes."""
