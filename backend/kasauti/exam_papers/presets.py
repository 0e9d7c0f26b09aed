"""The pattern of each official exam: sections, duration and marking."""

from fractions import Fraction

from kasauti.accounts.models import TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.marks import Marking
from kasauti.exam_papers.models import PresetName
from kasauti.questions.models import QuestionType


class PresetSection(ApiModel):
    subject: str
    type: QuestionType = QuestionType.SINGLE
    expected_count: int


class ExamPreset(ApiModel):
    name: PresetName
    label: str
    exam: TargetExam
    duration_min: int
    marking: Marking
    sections: list[PresetSection]


PRESETS = {
    preset.name: preset
    for preset in (
        ExamPreset(
            name=PresetName.JEE_MAIN,
            label="JEE Main",
            exam=TargetExam.JEE,
            duration_min=180,
            marking=Marking.from_fractions(Fraction(4), Fraction(-1)),
            sections=[
                PresetSection(subject=subject, type=question_type, expected_count=count)
                for subject in ("Physics", "Chemistry", "Mathematics")
                for question_type, count in ((QuestionType.SINGLE, 20), (QuestionType.NUMERIC, 5))
            ],
        ),
        ExamPreset(
            name=PresetName.NEET,
            label="NEET",
            exam=TargetExam.NEET,
            duration_min=180,
            marking=Marking.from_fractions(Fraction(4), Fraction(-1)),
            sections=[
                PresetSection(subject="Physics", expected_count=45),
                PresetSection(subject="Chemistry", expected_count=45),
                PresetSection(subject="Biology", expected_count=90),
            ],
        ),
        ExamPreset(
            name=PresetName.UPSC_GS,
            label="UPSC General Studies",
            exam=TargetExam.UPSC,
            duration_min=120,
            marking=Marking.from_fractions(Fraction(2), Fraction(-2, 3)),
            sections=[PresetSection(subject="General Studies", expected_count=100)],
        ),
        ExamPreset(
            name=PresetName.UPSC_CSAT,
            label="UPSC CSAT",
            exam=TargetExam.UPSC,
            duration_min=120,
            marking=Marking.from_fractions(Fraction(5, 2), Fraction(-5, 6)),
            sections=[PresetSection(subject="CSAT", expected_count=80)],
        ),
    )
}
