from fastapi import APIRouter

router = APIRouter(tags=["street actions"])
