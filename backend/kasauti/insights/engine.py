"""The interface behind predictions and reports, and its built-in implementation."""

import asyncio
from typing import Protocol

from kasauti.accounts.models import Language
from kasauti.insights.analysis import analyze_attempt
from kasauti.insights.evidence import PredictionEvidence, ReportEvidence
from kasauti.insights.prediction import predict_from_history, predict_from_provisional_result
from kasauti.insights.schemas import PredictedRanges, ReportContent
from kasauti.insights.tips import TipWriter


class InsightEngineError(Exception):
    """The report could not be generated. The message holds no personal data and no secret."""


class InsightEngine(Protocol):
    def predict_result(self, evidence: PredictionEvidence) -> PredictedRanges:
        """Runs inside a request, so it must not block."""

    async def generate_report(self, evidence: ReportEvidence, language: Language) -> ReportContent:
        """Runs in a job, outside any transaction. Raises InsightEngineError."""


def build_report_content(evidence: ReportEvidence, language: Language) -> ReportContent:
    analysis = analyze_attempt(evidence)
    writer = TipWriter(analysis, language)
    return ReportContent(
        summary=writer.write_summary(),
        tips=writer.write_tips(),
        percentile=analysis.percentile,
        reachable_percentile=analysis.reachable_percentile,
        has_peer_comparison=analysis.has_peer_comparison,
        subject_stats=analysis.subject_stats,
        findings=sorted(analysis.findings.values(), key=lambda finding: -finding.lost_marks),
        weak_units=analysis.weak_units,
        strong_units=analysis.strong_units,
        units=analysis.units,
    )


class StatisticalInsightEngine:
    def predict_result(self, evidence: PredictionEvidence) -> PredictedRanges:
        if evidence.provisional_result:
            return predict_from_provisional_result(evidence.paper, evidence.provisional_result)
        return predict_from_history(evidence)

    async def generate_report(self, evidence: ReportEvidence, language: Language) -> ReportContent:
        return await asyncio.to_thread(build_report_content, evidence, language)
