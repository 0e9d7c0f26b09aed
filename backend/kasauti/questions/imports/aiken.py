"""Reads the Aiken format: question text, lines `A) ...` or `A. ...`, then `ANSWER: A`."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import pairwise

from kasauti.questions.drafts import OPTION_FIELDS
from kasauti.questions.imports.records import QuestionRecord, describe_option_count
from kasauti.questions.models import OPTION_LETTERS

OPTION_PATTERN = re.compile(r"\(?([A-Za-z])[).]\s*(.*)")
ANSWER_PATTERN = re.compile(r"(?:correct answer|answer|ans)\s*:\s*(.*)", re.IGNORECASE)


@dataclass
class AikenBlock:
    line_number: int
    lines: list[str] = field(default_factory=list)
    answer: str | None = None
    answer_line_number: int = 0


def read_option_letter(line: str) -> str | None:
    match = OPTION_PATTERN.fullmatch(line)
    return match[1].upper() if match else None


def is_aiken_text(text: str) -> bool:
    lines = [line.strip() for line in text.splitlines()]
    return any(
        ANSWER_PATTERN.fullmatch(line) and read_option_letter(previous_line)
        for previous_line, line in pairwise(filter(None, lines))
    )


def split_blocks(text: str) -> Iterator[AikenBlock]:
    """A block ends at its answer, or at an empty line between an option and something that is none."""
    block: AikenBlock | None = None
    for line_number, line in enumerate(map(str.strip, text.splitlines()), 1):
        answer_match = ANSWER_PATTERN.fullmatch(line)
        if block and line and not block.lines[-1] and not read_option_letter(line):
            is_complete = answer_match and not read_option_letter(block.lines[0])
            if read_option_letter(block.lines[-2]) and not is_complete:
                yield block
                block = None
        if answer_match:
            block = block or AikenBlock(line_number)
            block.answer, block.answer_line_number = answer_match[1], line_number
            yield block
            block = None
        elif line or (block and block.lines[-1]):
            block = block or AikenBlock(line_number)
            block.lines.append(line)
    if block:
        yield block


def read_block(block: AikenBlock) -> QuestionRecord:
    """The options start at the last `A)`, so the question may hold a lettered list of its own."""
    start_indexes = [index for index, line in enumerate(block.lines) if read_option_letter(line) == "A"]
    start_index = start_indexes[-1] if start_indexes else len(block.lines)
    options: list[str] = []
    for line in filter(None, block.lines[start_index:]):
        match = OPTION_PATTERN.fullmatch(line)
        if match and match[1].upper() == chr(ord("A") + len(options)):
            options.append(match[2])
        else:
            options[-1] += f"\n{line}"

    text = "\n".join(block.lines[:start_index]).strip()
    cells = {
        "question": text,
        "answer": block.answer or "",
        **dict(zip(OPTION_FIELDS, options, strict=False)),
    }
    record = QuestionRecord(block.line_number, {name: value for name, value in cells.items() if value})
    if not text:
        record.errors[None] = "No question text comes before this line."
    elif block.answer is None:
        record.errors[None] = "The question has no ANSWER: line."
    elif len(options) != len(OPTION_LETTERS):
        record.errors[None] = (
            f"{describe_option_count(len(options))} Its ANSWER: is on line {block.answer_line_number}."
        )
    elif len(start_indexes) > 1:
        record.warnings[None] = "The question has two lettered lists. Check that no ANSWER: line is missing."
    return record


def read_aiken_records(text: str) -> Iterator[QuestionRecord]:
    return map(read_block, split_blocks(text))
