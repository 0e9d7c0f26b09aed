"""Replaces formulas and code with placeholders, so that Markdown rules never see their content."""

import re

from kasauti.rich_text.nodes import Node, build_text_node

# Unicode noncharacters, which are removed from the source first.
PLACEHOLDER = re.compile("\ufdd0(\\d+)\ufdd1")
FORBIDDEN_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\ud800-\udfff\ufdd0\ufdd1]")
FRAGMENT = re.compile(
    r"""
      \\[\\$`]
    | ^```[\w ]*\n(?P<code_block>.*?)\n```$
    | (?<!`)`(?P<code>[^`\n]+)`(?!`)
    | \$\$(?P<display_dollars>(?:\\.|[^$\\]|\$(?!\$))+)\$\$
    | \\\[(?P<display_brackets>(?:\\[^\[\]]|[^\\])+)\\\]
    | \\\((?P<parentheses>(?:\\[^()]|[^\\])+)\\\)
    | (?P<display_environment>\\begin\{(?P<name>(?:equation|align|gather|eqnarray|[pbv]?matrix)\*?|array|cases
        |aligned)\}.{0,4000}?\\end\{(?P=name)\})
    | (?P<chemistry>\\(?:ce|pu)\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})+\})
    | \$(?P<dollars>(?:\\.|[^$\\])+)\$
    """,
    re.VERBOSE | re.DOTALL | re.MULTILINE,
)
TEX_SYNTAX = re.compile(r"\\[a-zA-Z]|[\^{]|_\w\b(?<!__)")
PROSE_WORD = re.compile(r"[a-zA-Z]{3,}|\b(?:to|or|is|in)\b|[\u0900-\u097f]+")
BLANK_LINE = re.compile(r"\n[ \t]*\n")


def is_prose(content: str, next_character: str) -> bool:
    """Return whether `content` lies between two currency signs, as in `$ 5 billion to $ 9 billion`."""
    if not content.strip() or (BLANK_LINE.search(content) and "\\begin" not in content):
        return True
    if TEX_SYNTAX.search(content):
        return False
    starts_with_amount = content.lstrip()[0].isdigit()
    if starts_with_amount and next_character.isdigit():
        return True
    is_open_ended = content[-1].isspace() or content.endswith(("(", "US"))
    return is_open_ended and len(PROSE_WORD.findall(content)) >= (1 if starts_with_amount else 2)


class Fragments:
    def __init__(self) -> None:
        self.nodes: list[Node] = []

    def add_node(self, node: Node) -> str:
        """Store `node` and return its placeholder."""
        self.nodes.append(node)
        return f"\ufdd0{len(self.nodes) - 1}\ufdd1"

    def restore_source(self, text: str) -> str:
        return PLACEHOLDER.sub(lambda match: self.nodes[int(match[1])].get("source", ""), text)

    def replace_match(self, match: re.Match[str]) -> str:
        kind = match.lastgroup
        if kind is None:
            return match[0]
        if kind == "code":
            return self.add_node(build_text_node(match[kind], code=True))
        if kind == "code_block":
            return self.add_node({"type": "paragraph", "children": [build_text_node(match[kind], code=True)]})
        is_display = kind.startswith("display")
        formula = {"type": "formula", "source": match[0], "tex": match[kind], "isDisplay": is_display}
        if is_display:
            return self.add_node({"type": "paragraph", "centered": True, "children": [formula]})
        return self.add_node(formula)

    def extract_from_source(self, source: str) -> str:
        source = FORBIDDEN_CHARACTERS.sub("", re.sub(r"\r\n?", "\n", source))
        pieces, position = [], 0
        while match := FRAGMENT.search(source, position):
            if match["dollars"] and is_prose(match["dollars"], source[match.end() : match.end() + 1]):
                pieces.append(source[position : match.start() + 1])
                position = match.start() + 1
            else:
                pieces += [source[position : match.start()], self.replace_match(match)]
                position = match.end()
        return "".join(pieces) + source[position:]
