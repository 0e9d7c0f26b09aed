from fastapi import APIRouter

router = APIRouter(tags=["rich_text"])
