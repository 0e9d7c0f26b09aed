from fastapi import APIRouter

router = APIRouter(tags=["staff: exam_papers"])
