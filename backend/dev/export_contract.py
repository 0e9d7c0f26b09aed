"""Writes the files through which the clients follow the server."""

import json
from pathlib import Path

from kasauti.app import create_api
from kasauti.core.errors import ApiError
from kasauti.syllabus.service import HINDI_NAMES

REPOSITORY_DIRECTORY = Path(__file__).parent.parent.parent


def list_error_codes(error_class: type[ApiError]) -> set[str]:
    own_codes = {error_class.code} if hasattr(error_class, "code") else set()
    return own_codes.union(*map(list_error_codes, error_class.__subclasses__()))


def write_json(relative_path: str, value: object) -> None:
    text = json.dumps(value, indent=2, ensure_ascii=False)
    (REPOSITORY_DIRECTORY / relative_path).write_text(f"{text}\n", "utf-8")


def main() -> None:
    document = create_api().openapi()
    document["x-error-codes"] = sorted(list_error_codes(ApiError))
    write_json("backend/openapi.json", document)
    write_json("frontend/locales/hi/syllabus.json", HINDI_NAMES)


if __name__ == "__main__":
    main()
