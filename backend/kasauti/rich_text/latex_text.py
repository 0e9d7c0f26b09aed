"""The text-mode LaTeX that question papers use. Formulas are placeholders by now."""

import re

STYLE_TAGS = {
    "textbf": "b",
    "textit": "i",
    "emph": "i",
    "underline": "u",
    "textsubscript": "sub",
    "textsuperscript": "sup",
    "text": "",
    "textrm": "",
}
MAX_STYLE_DEPTH = 4
STYLE_COMMAND = re.compile(rf"\\({'|'.join(STYLE_TAGS)}) ?\{{([^{{}}]*)\}}")
LAYOUT_COMMAND = re.compile(
    r"\\(?:begin|end)\{(?:center|flushleft|otherlanguage\*?)\}(?:\{hindi\})?|\\(?:noindent|centering)\b"
)
LIST_ENVIRONMENT = re.compile(r"\\begin\{(itemize|enumerate)\}((?:(?!\\begin).)*?)\\end\{\1\}", re.DOTALL)
TABULAR = re.compile(
    r"\\begin\{tabular\}\s*\{(?:[^{}]|\{[^{}]*\})*\}((?:(?!\\begin\{tabular).)*?)\\end\{tabular\}", re.DOTALL
)
TABLE_RULE = re.compile(r"\\(?:hline|toprule|midrule|bottomrule|cline\s*\{[^{}]*\})")
SPANNING_CELL = re.compile(r"\\multi(column|row)(?:\[\w\])?\{(\d{1,2})\}\{[^{}]*\} ?\{(.*)\}")
LINE_BREAK = re.compile(r"\\\\(?: *\n|(?= |$))|\\newline\b\n?|(?<=[^\s:\\])\\\Z")
STRAY_LATEX = re.compile(
    r"(?:\$|\\[(\[])[^$\n]{0,200}\\[a-zA-Z]{2}.*|\\[a-zA-Z]+\{.*|\\[a-zA-Z]{2}[^$\n]{0,200}\$"
    # A bare command. After a letter or a colon, the backslash may belong to a file path.
    r"|(?<![a-zA-Z:\\])\\[a-zA-Z]{2}.*"
)


def convert_style_command(match: re.Match[str]) -> str:
    tag = STYLE_TAGS[match[1]]
    return f"<{tag}>{match[2]}</{tag}>" if tag else match[2]


def convert_list(match: re.Match[str]) -> str:
    introduction, *items = re.split(r"\\item\b", match[2])
    lines = [
        f"{'•' if match[1] == 'itemize' else f'{number}.'} {item.strip()}"
        for number, item in enumerate(items, start=1)
    ]
    return "\n".join([introduction, *lines, ""])


def convert_text_commands(text: str) -> str:
    """Rewrite style commands as tags and list environments as lines, and drop layout commands."""
    for _ in range(MAX_STYLE_DEPTH):
        text = STYLE_COMMAND.sub(convert_style_command, text)
    return LIST_ENVIRONMENT.sub(convert_list, LAYOUT_COMMAND.sub("", text))


def split_tabular(body: str) -> list[list[tuple[str, int]]]:
    """Return the rows of a `tabular` body. Each cell is its text and its column span."""

    def parse_cell(source: str) -> tuple[str, int]:
        text = " ".join(source.split())
        if match := SPANNING_CELL.fullmatch(text):
            return match[3], max(int(match[2]), 1) if match[1] == "column" else 1
        return re.sub(r"^\{([^{}]*)\}$", r"\1", text), 1

    rows = TABLE_RULE.sub("", body).split("\\\\")
    return [[parse_cell(cell) for cell in re.split(r"(?<!\\)&", row)] for row in rows if row.strip()]
