"""User suggestions and search."""
