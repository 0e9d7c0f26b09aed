from fastapi import APIRouter

router = APIRouter(tags=["withdrawals"])
