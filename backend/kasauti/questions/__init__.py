"""The question bank: authoring, review, import and export."""
