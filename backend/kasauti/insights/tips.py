"""Words an analysis as a summary and 3 to 5 tips."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from kasauti.accounts.models import Language
from kasauti.insights.analysis import (
    AnalyzedAnswer,
    AttemptAnalysis,
    build_question_references,
    sum_lost_marks,
    sum_recoverable_marks,
)
from kasauti.insights.mastery import is_blank, list_unit_answers
from kasauti.insights.messages import format_passage
from kasauti.insights.schemas import FindingKind, PreparationTip, ReportPassage

MIN_TIP_COUNT = 3
MAX_TIP_COUNT = 5
MAX_UNIT_TIP_COUNT = 2


@dataclass(frozen=True)
class TipWriter:
    analysis: AttemptAnalysis
    language: Language

    def build_tip(
        self, key: str, items: Sequence[AnalyzedAnswer], recoverable_marks: float, **values: str | float
    ) -> PreparationTip:
        values = {"count": len(items), "marks": sum_lost_marks(items)} | values
        return PreparationTip(
            **format_passage(self.language, key, **values).model_dump(),
            recoverable_marks=round(recoverable_marks, 1),
            questions=build_question_references(items),
        )

    def write_summary(self) -> ReportPassage:
        analysis = self.analysis
        total_count, missed_count = len(analysis.items), len(analysis.missed_items)
        if not analysis.items:
            return format_passage(self.language, "summary_voided")
        if is_blank(analysis.evidence.answers):
            return format_passage(self.language, "summary_blank", count=total_count)
        if not missed_count:
            return format_passage(self.language, "summary_perfect", count=total_count)
        if finding := analysis.findings.get(FindingKind.WITHIN_REACH):
            values = {"count": len(finding.questions), "marks": finding.lost_marks}
            return format_passage(self.language, "summary_within_reach", **values)
        return format_passage(
            self.language,
            "summary_at_level" if analysis.has_peer_comparison else "summary_missed",
            count=missed_count,
            correct=total_count - missed_count,
            total=total_count,
            marks=sum_lost_marks(analysis.missed_items),
        )

    def write_unit_tips(self) -> list[PreparationTip]:
        tips = []
        for unit in self.analysis.weak_units:
            answers = list_unit_answers(unit, self.analysis.evidence.answers)
            numbers = {answer.number for answer in answers}
            if items := [item for item in self.analysis.missed_items if item.answer.number in numbers]:
                values: dict[str, str | float] = {
                    "unit": unit.unit,
                    "correct": unit.correct_count,
                    "total": unit.question_count,
                    "tests": unit.test_count,
                }
                key = "unit_history" if unit.test_count > 1 else "unit"
                tips.append(self.build_tip(key, items, sum_recoverable_marks(items), **values))
        return sorted(tips, key=lambda tip: -tip.recoverable_marks)[:MAX_UNIT_TIP_COUNT]

    def estimate_marks_from_saved_time(self, overlong_items: Sequence[AnalyzedAnswer]) -> float:
        """Spend the time above the median on the other missed questions, at the paper's average pace."""
        other_items = [item for item in self.analysis.missed_items if not item.is_overlong]
        excess_sec = sum(item.answer.time_sec - item.answer.median_time_sec for item in overlong_items)
        required_sec = len(other_items) * self.analysis.evidence.paper.time_per_question_sec
        return sum_recoverable_marks(other_items) * excess_sec / max(required_sec, excess_sec)

    def write_finding_tips(self) -> Iterator[PreparationTip]:
        for kind, finding in self.analysis.findings.items():
            items = self.analysis.items_by_finding[kind]
            recoverable_marks = sum_recoverable_marks(items)
            if kind == FindingKind.GUESSED:
                recoverable_marks = finding.lost_marks
            elif kind == FindingKind.OVERLONG:
                recoverable_marks = self.estimate_marks_from_saved_time(items)
            is_blank_attempt = kind == FindingKind.WITHIN_REACH and is_blank(self.analysis.evidence.answers)
            yield self.build_tip(
                "easiest" if is_blank_attempt else kind.value,
                items,
                recoverable_marks,
                marks=finding.lost_marks,
                wrong=sum(item.is_wrong for item in items),
                minutes=round(finding.time_sec / 60),
                seconds=round(finding.time_sec / len(items)),
                median_seconds=round(sum(item.answer.median_time_sec for item in items) / len(items)),
            )

    def write_general_tips(self) -> Iterator[PreparationTip]:
        """Yield at least MIN_TIP_COUNT tips for any attempt, most specific first."""
        items, missed_items = self.analysis.items, self.analysis.missed_items
        paper = self.analysis.evidence.paper
        if missed_items and not is_blank(self.analysis.evidence.answers):
            groups = [
                [item for item in missed_items if item.answer.subject == counts.subject]
                for counts in self.analysis.subject_stats
            ]
            group = max(groups, key=sum_lost_marks)
            yield self.build_tip(
                "subject", group, sum_recoverable_marks(group), subject=group[0].answer.subject
            )
        elif items and not missed_items:
            hardest = min(items, key=lambda item: item.peer_probability)
            yield self.build_tip("hardest", [hardest], 0, number=hardest.answer.number, total=len(items))
        yield self.build_tip(
            "pace",
            [],
            0,
            minutes=round(sum(item.answer.time_sec for item in items) / 60),
            duration=paper.duration_min,
            seconds=round(paper.time_per_question_sec),
        )
        yield self.build_tip(
            "revision" if missed_items else "new_units",
            [],
            0,
            count=len(missed_items) or paper.question_count,
        )
        yield self.build_tip("next_test", [], 0, percentile=f"{self.analysis.percentile:.2f}")

    def write_tips(self) -> list[PreparationTip]:
        tips = [*self.write_unit_tips(), *self.write_finding_tips()]
        tips += list(self.write_general_tips())[: max(0, MIN_TIP_COUNT - len(tips))]
        return sorted(tips, key=lambda tip: -tip.recoverable_marks)[:MAX_TIP_COUNT]
