"""The checklist of a paper. Required checks block scheduling; the others are warnings."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum

from kasauti.accounts.models import Language
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.coverage import SubjectCoverage, calculate_coverage
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.presets import PRESETS, PresetSection
from kasauti.exam_papers.staff_schemas import PaperQuestionItem
from kasauti.questions.models import ReviewStatus
from kasauti.syllabus.service import SYLLABUS


class CheckName(StrEnum):
    HAS_QUESTIONS = "has_questions"
    QUESTIONS_APPROVED = "questions_approved"
    STARTS_IN_FUTURE = "starts_in_future"
    UNITS_ASSIGNED = "units_assigned"
    SYLLABUS_COVERED = "syllabus_covered"
    PATTERN_MATCHED = "pattern_matched"
    OPTIONS_CONSISTENT = "options_consistent"
    QUESTIONS_TRANSLATED = "questions_translated"
    SOLUTIONS_WRITTEN = "solutions_written"
    QUESTIONS_UNUSED = "questions_unused"


REQUIRED_CHECKS = {
    CheckName.HAS_QUESTIONS,
    CheckName.QUESTIONS_APPROVED,
    CheckName.STARTS_IN_FUTURE,
    CheckName.UNITS_ASSIGNED,
}


class ReadinessCheck(ApiModel):
    name: CheckName
    is_required: bool
    # The number of questions, units or sections at fault. 0 passes.
    failure_count: int


class SectionProgress(PresetSection):
    question_count: int


class PaperReadiness(ApiModel):
    is_ready: bool
    checks: list[ReadinessCheck]
    sections: list[SectionProgress]
    coverage: list[SubjectCoverage]


def count_sections(paper: ExamPaper, questions: Sequence[PaperQuestionItem]) -> list[SectionProgress]:
    """Compare the questions with the preset. A section that the preset lacks expects 0 questions."""
    if paper.preset is None:
        return []
    expected_counts = {
        (section.subject, section.type): section.expected_count for section in PRESETS[paper.preset].sections
    }
    counts = Counter((question.subject, question.type) for question in questions)
    return [
        SectionProgress(
            subject=subject,
            type=question_type,
            expected_count=expected_counts.get((subject, question_type), 0),
            question_count=counts[subject, question_type],
        )
        for subject, question_type in expected_counts | counts
    ]


def assess_readiness(
    paper: ExamPaper, questions: Sequence[PaperQuestionItem], now: datetime
) -> PaperReadiness:
    sections = count_sections(paper, questions)
    subjects = [section.subject for section in sections] or list(SYLLABUS[paper.exam])
    coverage = calculate_coverage(
        paper.exam, dict.fromkeys(subjects), [(question.subject, question.topic) for question in questions]
    )
    failure_counts = {
        CheckName.HAS_QUESTIONS: int(not questions),
        CheckName.QUESTIONS_APPROVED: sum(question.status != ReviewStatus.APPROVED for question in questions),
        CheckName.STARTS_IN_FUTURE: int(paper.start_at <= now),
    }
    if paper.is_full_syllabus:
        failure_counts[CheckName.UNITS_ASSIGNED] = sum(
            question.topic not in SYLLABUS[paper.exam].get(question.subject, []) for question in questions
        )
        failure_counts[CheckName.SYLLABUS_COVERED] = sum(
            len(subject.units) - subject.covered_unit_count for subject in coverage
        )
    if sections:
        failure_counts[CheckName.PATTERN_MATCHED] = sum(
            section.question_count != section.expected_count for section in sections
        )
    failure_counts |= {
        CheckName.OPTIONS_CONSISTENT: sum(question.has_option_warning for question in questions),
        CheckName.QUESTIONS_TRANSLATED: sum(
            len(question.languages) < len(Language) for question in questions
        ),
        CheckName.SOLUTIONS_WRITTEN: sum(not question.has_solution for question in questions),
        CheckName.QUESTIONS_UNUSED: sum(question.is_used_elsewhere for question in questions),
    }
    checks = [
        ReadinessCheck(name=name, is_required=name in REQUIRED_CHECKS, failure_count=count)
        for name, count in failure_counts.items()
        # A check of every question says nothing about an empty paper.
        if questions or count or name == CheckName.STARTS_IN_FUTURE
    ]
    return PaperReadiness(
        is_ready=not any(check.is_required and check.failure_count for check in checks),
        checks=checks,
        sections=sections,
        coverage=coverage,
    )
