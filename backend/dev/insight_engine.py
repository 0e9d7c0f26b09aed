"""A fake InsightEngine, and the route that switches the development server to it."""

from typing import Literal

from fastapi import APIRouter, Request

from kasauti.accounts.models import Language
from kasauti.core.schemas import ApiModel
from kasauti.insights.engine import InsightEngine, InsightEngineError, StatisticalInsightEngine
from kasauti.insights.evidence import PredictionEvidence, ReportEvidence
from kasauti.insights.schemas import PredictedRanges, PreparationTip, ReportContent

router = APIRouter(prefix="/dev", tags=["dev"])

FIXED_TIPS = [
    PreparationTip(title="Sample tip: revise weak topics", body="Spend an hour a day on the weakest one."),
    PreparationTip(title="Sample tip: practise with a timer", body="Solve one timed set every day."),
    PreparationTip(title="Sample tip: keep an error log", body="Write down why each wrong answer was wrong."),
]


class FakeInsightEngine(StatisticalInsightEngine):
    """Returns fixed tips, or fails."""

    def __init__(self, *, is_failing: bool = False) -> None:
        self.is_failing = is_failing

    async def generate_report(self, evidence: ReportEvidence, language: Language) -> ReportContent:
        if self.is_failing:
            raise InsightEngineError("FakeInsightEngine has is_failing=True")
        content = await super().generate_report(evidence, language)
        return content.model_copy(update={"tips": FIXED_TIPS})


class SwitchableInsightEngine:
    """Delegates to `fake_engine` while one is set. The scheduler holds its engine for good."""

    def __init__(self, real_engine: InsightEngine) -> None:
        self.real_engine = real_engine
        self.fake_engine: FakeInsightEngine | None = None

    def predict_result(self, evidence: PredictionEvidence) -> PredictedRanges:
        return (self.fake_engine or self.real_engine).predict_result(evidence)

    async def generate_report(self, evidence: ReportEvidence, language: Language) -> ReportContent:
        return await (self.fake_engine or self.real_engine).generate_report(evidence, language)


class InsightEngineMode(ApiModel):
    mode: Literal["real", "fake", "failing"]


@router.post("/insight-engine")
async def set_insight_engine_mode(body: InsightEngineMode, request: Request) -> InsightEngineMode:
    fake_engine = None if body.mode == "real" else FakeInsightEngine(is_failing=body.mode == "failing")
    request.app.state.services.insight_engine.fake_engine = fake_engine
    return body
