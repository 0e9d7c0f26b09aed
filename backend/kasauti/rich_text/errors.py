from kasauti.core.errors import ApiError


class RichTextError(ApiError):
    """Base class of the errors that `render_strict` raises."""

    status_code = 422


class MalformedFormulaError(RichTextError):
    code = "malformed_formula"

    def __init__(self, formula: str, reason: str) -> None:
        super().__init__(f"formula={formula} is malformed: {reason}", formula=formula, reason=reason)
        self.formula = formula
        self.reason = reason


class RichTextTooLargeError(RichTextError):
    code = "rich_text_too_large"


class FigureNotFoundError(RichTextError):
    code = "figure_not_found"
