"""What posts, comments, forum questions and answers have in common."""
