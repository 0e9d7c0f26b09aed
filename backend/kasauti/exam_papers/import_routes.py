"""Import into a test, export of a test, and the commit of any import."""

from fastapi import APIRouter

router = APIRouter(tags=["staff: question imports"])
