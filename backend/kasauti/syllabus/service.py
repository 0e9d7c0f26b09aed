"""Unit names come from public transcriptions of the official NTA and UPSC syllabus lists."""

from importlib.resources import files

from pydantic import TypeAdapter

from kasauti.accounts.models import TargetExam

Syllabus = dict[TargetExam, dict[str, list[str]]]

# Exam -> subject -> unit names.
SYLLABUS = TypeAdapter(Syllabus).validate_json((files("kasauti.syllabus") / "syllabus.json").read_bytes())
SUBJECTS = sorted({subject for subjects in SYLLABUS.values() for subject in subjects})
# The English name of a subject or unit -> its Hindi name. `npm run generate:api` copies it to the app.
HINDI_NAMES = TypeAdapter(dict[str, str]).validate_json(
    (files("kasauti.syllabus") / "hindi_names.json").read_bytes()
)
