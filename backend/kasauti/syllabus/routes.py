from fastapi import APIRouter

from kasauti.syllabus.service import SYLLABUS, Syllabus

router = APIRouter(tags=["syllabus"])


@router.get("/syllabus")
async def get_syllabus() -> Syllabus:
    return SYLLABUS
