"""Markdown and LaTeX source to a node tree in which formulas are not yet typeset."""

import re
from collections.abc import Iterator

from markdown_it.token import Token
from markdown_it.tree import SyntaxTreeNode

from kasauti.rich_text import latex_text
from kasauti.rich_text.fragments import PLACEHOLDER, Fragments
from kasauti.rich_text.markdown import FIGURE_URL, MARKDOWN, TAG_MARKS, WEB_URL
from kasauti.rich_text.nodes import Node, RichText, build_text_node

MAX_TABLE_CELL_COUNT = 600
LINE_END: Node = {"type": "lineEnd"}
# A statement label such as 1. (a) (iv) [P] II. (क), or a bullet.
ITEM_MARKER = re.compile(r"([(\[]?(?:\d{1,2}|[A-Za-zक-ह]|[ivx]{2,4}|[IVX]{2,4})[.)\]]|[-*•]) +")
DASH_BULLETS = ("-", "*")
CELL_SEPARATOR = re.compile(r"(?<!\\)\|")
HEADER_RULE = re.compile(r"(?=.*-)(?=.*\|)[-:| ]+")


def count_cells(line: str) -> int:
    return len(CELL_SEPARATOR.split(line.removeprefix("|").rstrip("| ")))


def escape_invalid_table(paragraph: str) -> str:
    """Keep a table as text if Markdown would pad it to too many cells, or drop the cells of a long row."""
    lines = paragraph.split("\n")
    cell_counts = [count_cells(line) for line in lines]
    is_oversized = max(cell_counts) * len(lines) > MAX_TABLE_CELL_COUNT
    rule_index = next((index for index, line in enumerate(lines) if HEADER_RULE.fullmatch(line)), None)
    has_long_row = rule_index is not None and max(cell_counts[rule_index:]) > cell_counts[rule_index]
    return paragraph.replace("|", "&#124;") if is_oversized or has_long_row else paragraph


def split_links(text: str, marks: Node) -> Iterator[Node]:
    if "href" in marks:
        yield build_text_node(text, **marks)
        return
    for index, piece in enumerate(re.split(f"({WEB_URL.pattern})", text)):
        if piece:
            yield build_text_node(piece, **marks | ({"href": piece} if index % 2 else {}))


def build_line_block(line: list[Node]) -> Node:
    """A line that starts with a statement label or a bullet becomes an item with a hanging indent."""
    first, *rest = line
    match = ITEM_MARKER.match(first["text"]) if first.keys() == {"type", "text"} else None
    if match is None:
        return {"type": "paragraph", "children": line}
    text = first["text"][match.end() :]
    return {"type": "item", "marker": match[1], "children": [build_text_node(text), *rest] if text else rest}


def join_lines(lines: list[list[Node]]) -> RichText:
    """Return the blocks of consecutive lines. A lone line has no dash bullet, because `- 5` is a number."""
    blocks: RichText = []
    for line in lines:
        block = build_line_block(line)
        if block.get("marker") in DASH_BULLETS:
            block = block | {"marker": "•"} if len(lines) > 1 else {"type": "paragraph", "children": line}
        if block["type"] == "paragraph" and blocks and blocks[-1]["type"] == "paragraph":
            blocks[-1]["children"] += [build_text_node("\n"), *line]
        else:
            blocks.append(block)
    return blocks


def group_into_blocks(nodes: Iterator[Node]) -> RichText:
    """Figures, tables and display formulas interrupt the paragraph that contains them."""
    blocks: RichText = []
    lines: list[list[Node]] = [[]]

    def flush_lines() -> None:
        blocks.extend(join_lines([line for line in lines if line]))
        lines[:] = [[]]

    for node in nodes:
        if node is LINE_END:
            lines.append([])
        elif node["type"] not in ("text", "formula"):
            flush_lines()
            blocks.append(node)
        elif lines[-1] or node["type"] == "formula":
            lines[-1].append(node)
        elif node["text"].strip():
            lines[-1].append(node | {"text": node["text"].lstrip()})
    flush_lines()
    return blocks


class SourceParser:
    """Parses one source. `stray_latex` is the first LaTeX that was found outside a formula."""

    def __init__(self, allows_figures: bool) -> None:
        self.allows_figures = allows_figures
        self.fragments = Fragments()
        self.stray_latex: str | None = None

    def parse_source(self, source: str) -> RichText:
        text = latex_text.convert_text_commands(self.fragments.extract_from_source(source))
        if PLACEHOLDER.fullmatch(text.strip()) and self.fragments.nodes[0]["type"] == "formula":
            # A source that is one formula, as most options are, has room for full-size fractions.
            self.fragments.nodes[0]["isDisplay"] = True
        text = latex_text.TABULAR.sub(self.replace_tabular, text)
        text = latex_text.LINE_BREAK.sub("\n", text)
        self.detect_stray_latex(text)
        # Indentation has no meaning, and one "#" is a number sign, not a heading.
        text = re.sub(r"(?m)^#(?!#)", r"\\#", re.sub(r"(?m)^[ \t]+", "", text))
        root = SyntaxTreeNode(MARKDOWN.parse("\n\n".join(map(escape_invalid_table, text.split("\n\n")))))
        return [block for child in root.children for block in self.convert_block(child)]

    def detect_stray_latex(self, text: str) -> None:
        if self.stray_latex is None and (match := latex_text.STRAY_LATEX.search(text.replace("\\$", ""))):
            self.stray_latex = self.fragments.restore_source(match[0])

    def replace_tabular(self, match: re.Match[str]) -> str:
        rows = latex_text.split_tabular(match[1])
        if not 0 < sum(span for row in rows for _, span in row) <= MAX_TABLE_CELL_COUNT:
            return match[0]
        table_rows = [
            {"type": "row", "children": [self.parse_tabular_cell(text, span) for text, span in row]}
            for row in rows
        ]
        return self.fragments.add_node({"type": "table", "children": table_rows})

    def parse_tabular_cell(self, text: str, span: int) -> Node:
        self.detect_stray_latex(text)
        cell = {"type": "cell", "children": self.convert_inline(MARKDOWN.parseInline(text)[0])}
        return cell | {"span": span} if span > 1 else cell

    def convert_block(self, block: SyntaxTreeNode) -> RichText:
        if block.type != "table":
            return self.convert_inline(block.children[0].token, is_bold=block.type == "heading")
        rows = [
            {"type": "row", "children": [self.convert_cell(cell) for cell in row.children]}
            for section in block.children
            for row in section.children
        ]
        return [{"type": "table", "children": rows}]

    def convert_cell(self, cell: SyntaxTreeNode) -> Node:
        children = self.convert_inline(cell.children[0].token, is_bold=cell.type == "th")
        return {"type": "cell", "children": children}

    def convert_inline(self, token: Token | None, *, is_bold: bool = False) -> RichText:
        tokens = (token.children if token else None) or []
        return group_into_blocks(self.iterate_inline_nodes(tokens, {"bold": True} if is_bold else {}))

    def iterate_inline_nodes(self, tokens: list[Token], base_marks: Node) -> Iterator[Node]:
        open_marks: dict[str, Node] = {}
        for token in tokens:
            marks = base_marks | {name: value for mark in open_marks.values() for name, value in mark.items()}
            if token.type == "link_open":
                href = str(token.attrs["href"])
                open_marks[token.tag] = {} if FIGURE_URL.fullmatch(href) else {"href": href}
            elif token.type.endswith("_open"):
                open_marks[token.tag] = TAG_MARKS[token.tag]
            elif token.type.endswith("_close"):
                open_marks.pop(token.tag, None)
            elif token.type in ("softbreak", "hardbreak"):
                yield LINE_END
            elif token.type == "image":
                yield self.convert_image(token)
            else:
                yield from self.expand_placeholders(token.content, marks)

    def expand_placeholders(self, text: str, marks: Node) -> Iterator[Node]:
        for index, piece in enumerate(PLACEHOLDER.split(text)):
            if index % 2:
                yield self.fragments.nodes[int(piece)]
            elif piece:
                yield from split_links(piece, marks)

    def convert_image(self, token: Token) -> Node:
        url, alt = str(token.attrs["src"]), self.fragments.restore_source(token.content)
        match = FIGURE_URL.fullmatch(url)
        if match and self.allows_figures:
            return {"type": "figure", "uploadId": match[1], "alt": alt}
        return build_text_node(f"![{alt}]({url})")
