"""Sign-in, sign-out, preferences and account deletion."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Request
from pydantic import AfterValidator, Field
from sqlalchemy import delete, select

from tidemark.auth.codes import normalize_email, send_code, verify_code
from tidemark.auth.models import EmailCode, FailedAttempt, Login, User
from tidemark.auth.tokens import CallerDependency, create_token
from tidemark.database import DatabaseDependency
from tidemark.photos.storage import delete_queued_files, queue_account_file_deletion
from tidemark.reference.schemas import RegionCode
from tidemark.schemas import ApiModel
from tidemark.settings import SettingsDependency
from tidemark.sync.notifications import NotifierDependency

router = APIRouter(tags=["auth"])


class CodeRequest(ApiModel):
    email: Annotated[
        str,
        Field(max_length=254, json_schema_extra={"format": "email"}),
        AfterValidator(normalize_email),
    ]


class VerificationRequest(CodeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")


class Preferences(ApiModel):
    units: Literal["metric", "imperial"]
    region_code: RegionCode | None


class SignIn(ApiModel):
    token: str
    user_id: str = Field(description="Changes if the account is deleted and created again.")
    email: str = Field(description="The normalised address.")
    preferences: Preferences | None = Field(description="Null until a phone has sent them.")


@router.post("/auth/request-code", status_code=204)
async def request_code(body: CodeRequest, request: Request) -> None:
    """Email a sign-in code. The reply is the same whether or not the account exists."""
    await send_code(request, body.email, "app")


@router.post("/auth/verify")
def sign_in(
    body: VerificationRequest,
    request: Request,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> SignIn:
    """Exchange a code for a bearer token, creating the account on first use."""
    verify_code(request, body.email, body.code, "app")
    with database.write() as session:
        user = session.scalar(select(User).where(User.email == body.email))
        if user is None:
            user = User(email=body.email, created_at=datetime.now(UTC))
            session.add(user)
            session.flush()
        token = create_token(session, settings, user)
    preferences = Preferences.model_validate(user, from_attributes=True) if user.units else None
    return SignIn(token=token, user_id=user.id, email=user.email, preferences=preferences)


@router.put("/account/preferences", status_code=204)
def save_preferences(
    body: Preferences, caller: CallerDependency, database: DatabaseDependency
) -> None:
    """Store the units and region that the next phone to sign in starts with."""
    with database.write() as session:
        user = caller.load_user(session)
        user.units = body.units
        user.region_code = body.region_code


@router.post("/auth/sign-out", status_code=204)
def sign_out(
    caller: CallerDependency,
    database: DatabaseDependency,
    notifier: NotifierDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """Revoke every token of this login. The account's other phones stay signed in."""
    with database.write() as session:
        session.execute(delete(Login).where(Login.id == caller.login_id))
    background_tasks.add_task(notifier.notify_user, caller.user_id)


@router.delete("/account", status_code=204)
def delete_account(
    caller: CallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
    notifier: NotifierDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """Erase the account with its logins, records and photo files."""
    with database.write() as session:
        user = caller.load_user(session)
        session.execute(delete(EmailCode).where(EmailCode.email == user.email))
        session.execute(delete(FailedAttempt).where(FailedAttempt.email == user.email))
        queue_account_file_deletion(session, user.id)
        session.delete(user)
    delete_queued_files(database, settings)
    database.truncate_log()
    background_tasks.add_task(notifier.notify_user, caller.user_id)
