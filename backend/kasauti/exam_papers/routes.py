from fastapi import APIRouter

router = APIRouter(tags=["exam_papers"])
