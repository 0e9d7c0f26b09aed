from fastapi import APIRouter

from kasauti.connections import models  # noqa: F401

router = APIRouter(tags=["connections"])
