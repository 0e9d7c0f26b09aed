from fastapi import APIRouter

from kasauti.syllabus.service import SYLLABUS, Syllabus

router = APIRouter(tags=["staff: syllabus"])


@router.get("/syllabus")
async def get_staff_syllabus() -> Syllabus:
    return SYLLABUS
