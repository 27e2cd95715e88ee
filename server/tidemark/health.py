"""The liveness route for supervisors and load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from tidemark.database import DatabaseDependency
from tidemark.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(database: DatabaseDependency) -> Health:
    """Succeed if the database is readable and has been migrated."""
    with database.read() as session:
        session.execute(text("SELECT version_num FROM alembic_version"))
    return Health(status="ok")
