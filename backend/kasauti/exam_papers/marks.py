"""Exact rational marks: parsing, storage over one denominator, and presentation."""

import math
import re
from fractions import Fraction
from typing import Annotated, Self

from pydantic import PlainSerializer, PlainValidator, WithJsonSchema, model_validator

from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaper

MAX_MARKS = 100
MAX_DENOMINATOR = 100
# A JSON number such as -0.6666666666666666 stands for the fraction that it approximates.
FLOAT_TOLERANCE = Fraction(1, 10**9)
MARKS_PATTERN = re.compile(r"[+-]?[0-9]{1,3}(\.[0-9]{1,20}|/[1-9][0-9]{0,2})?")


def parse_marks(value: object) -> Fraction:
    text = str(value).strip().replace("−", "-")
    if not MARKS_PATTERN.fullmatch(text):
        raise ValueError('marks must be a number or a fraction such as "-2/3"')
    given_marks = Fraction(text)
    marks = given_marks.limit_denominator(MAX_DENOMINATOR)
    if abs(marks - given_marks) > FLOAT_TOLERANCE:
        raise ValueError(f"marks={text} needs a denominator above {MAX_DENOMINATOR}")
    if abs(marks) > MAX_MARKS:
        raise ValueError(f"marks={text} exceeds {MAX_MARKS} in magnitude")
    return marks


def format_marks(marks: Fraction) -> str:
    """Return a decimal where two digits are exact ("2.5"), and a fraction otherwise ("-2/3")."""
    return f"{float(marks):g}" if (marks * 100).denominator == 1 else str(marks)


Marks = Annotated[
    Fraction,
    PlainValidator(parse_marks),
    PlainSerializer(format_marks),
    WithJsonSchema({"anyOf": [{"type": "number"}, {"type": "string"}], "examples": [4, "-2/3"]}),
]


class MarkingRequest(ApiModel):
    correct: Marks
    wrong: Marks

    @model_validator(mode="after")
    def check_signs(self) -> Self:
        if self.correct <= 0 or self.wrong > 0:
            raise ValueError(f"correct={self.correct} must be positive and wrong={self.wrong} must not be")
        return self

    def to_columns(self) -> dict[str, int]:
        denominator = math.lcm(self.correct.denominator, self.wrong.denominator)
        return {
            "correct_numerator": int(self.correct * denominator),
            "wrong_numerator": int(self.wrong * denominator),
            "marks_denominator": denominator,
        }


class Marking(ApiModel):
    """The numbers are approximate. The texts are exact, for display and for editing."""

    correct: float
    wrong: float
    correct_text: str
    wrong_text: str

    @classmethod
    def from_fractions(cls, correct: Fraction, wrong: Fraction) -> Self:
        return cls(
            correct=float(correct),
            wrong=float(wrong),
            correct_text=format_marks(correct),
            wrong_text=format_marks(wrong),
        )


def build_marking(paper: ExamPaper) -> Marking:
    return Marking.from_fractions(
        Fraction(paper.correct_numerator, paper.marks_denominator),
        Fraction(paper.wrong_numerator, paper.marks_denominator),
    )


def calculate_score(paper: ExamPaper, score_numerator: float) -> float:
    """Return marks to two decimals, for display. Comparisons use the numerator."""
    return round(score_numerator / paper.marks_denominator, 2)


def calculate_max_score(paper: ExamPaper) -> float:
    return calculate_score(paper, paper.question_count * paper.correct_numerator)
