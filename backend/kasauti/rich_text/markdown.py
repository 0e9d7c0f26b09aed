"""The Markdown dialect. Rules that would alter exam text, such as `> 5` or `x_1 + y_`, are off."""

import re

from markdown_it import MarkdownIt
from markdown_it.rules_inline import StateInline

TAG_MARKS: dict[str, dict[str, object]] = {
    "b": {"bold": True},
    "strong": {"bold": True},
    "i": {"italic": True},
    "em": {"italic": True},
    "u": {"underline": True},
    "sub": {"script": "sub"},
    "sup": {"script": "super"},
}
TAG = re.compile(rf"<(/?)({'|'.join(TAG_MARKS)})>|<br ?/?>")
DELIMITER_RUN = re.compile(r"_+|\*+")
WEB_URL = re.compile(r"https?://[^\s<>\ufdd0]*[^\s<>\ufdd0.,;:!?)\]।]")
FIGURE_URL = re.compile(r"upload:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")


def parse_literal_delimiter(state: StateInline, silent: bool) -> bool:
    """Keep underscores, and asterisks between two operands, as text."""
    match = DELIMITER_RUN.match(state.src, state.pos, state.posMax)
    if match is None:
        return False
    if match[0][0] == "*":
        before, after = state.src[state.pos - 1 : state.pos], state.src[match.end() : match.end() + 1]
        follows_operand = before.isalnum() or before in (")", "]", "\ufdd1")
        precedes_operand = after.isalnum() or after in ("(", "[", "\ufdd0")
        if not (follows_operand and precedes_operand and (match[0] == "*" or after.isdigit())):
            return False
    if not silent:
        state.pending += match[0]
    state.pos = match.end()
    return True


def parse_style_tag(state: StateInline, silent: bool) -> bool:
    """Accept `<br>` and paired tags of TAG_MARKS. Any other HTML stays text."""
    match = TAG.match(state.src, state.pos, state.posMax)
    if match is None:
        return False
    is_closing, tag = match.groups()
    if tag and not (
        f"<{tag}>" in state.src[: state.pos] if is_closing else f"</{tag}>" in state.src[state.pos :]
    ):
        return False
    if not silent:
        state.push(
            "hardbreak" if tag is None else "style_close" if is_closing else "style_open", tag or "", 0
        )
    state.pos = match.end()
    return True


class ExamMarkdown(MarkdownIt):
    def __init__(self) -> None:
        super().__init__("zero")
        self.enable(["table", "heading", "newline", "escape", "emphasis", "link", "image", "entity"])
        self.inline.ruler.before("emphasis", "literal_delimiter", parse_literal_delimiter)
        self.inline.ruler.before("emphasis", "style_tag", parse_style_tag)

    def validateLink(self, url: str) -> bool:  # noqa: N802
        return url.lower().startswith(("http://", "https://")) or bool(FIGURE_URL.fullmatch(url))


MARKDOWN = ExamMarkdown()
