"""Six-digit, single-use codes sent by email."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from typing import Literal

from email_validator import validate_email
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, select
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from tidemark.auth.models import EmailCode, FailedAttempt
from tidemark.database import Database, get_database
from tidemark.errors import ApiError
from tidemark.mail import send_mail
from tidemark.rate_limits import create_rate_limit_error, get_client_address, get_rate_limiter
from tidemark.settings import Settings, get_settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILED_ATTEMPTS_PER_EMAIL = 20
FAILED_ATTEMPT_WINDOW = timedelta(days=1)
CODE_REQUESTS_PER_EMAIL = "5 per 15 minutes"
VERIFICATIONS_PER_CLIENT = "120 per minute"

Purpose = Literal["app", "admin"]


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form that identifies an account, or raise ValueError."""
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    return str(address.ascii_email).lower()


def hash_code(settings: Settings, email: str, code: str) -> str:
    """Key the hash with the secret, since a million unkeyed hashes are quick to enumerate."""
    key = settings.secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(errors="replace"), "sha256").hexdigest()


async def send_code(connection: HTTPConnection, email: str, purpose: Purpose) -> None:
    """Mail a code to the normalised `email`, replacing its earlier code for `purpose`."""
    settings = get_settings(connection)
    rate_limiter = get_rate_limiter(connection)
    rate_limiter.enforce_limit(
        f"{settings.code_requests_per_client_per_hour} per hour",
        "Code requests per client",
        get_client_address(connection),
    )
    rate_limiter.enforce_limit(CODE_REQUESTS_PER_EMAIL, "Code requests per email", email)

    code = f"{secrets.randbelow(1_000_000):06d}"
    body = (
        f"Your Tidemark sign-in code is {code}.\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    # Sending comes first so that a mail outage leaves the earlier code valid.
    await send_mail(settings, email, f"{code} is your Tidemark code", body)
    email_code = EmailCode(
        email=email,
        purpose=purpose,
        code_hash=hash_code(settings, email, code),
        expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        attempt_count=0,
    )
    await run_in_threadpool(store_code, get_database(connection), email_code)


def store_code(database: Database, email_code: EmailCode) -> None:
    with database.write() as session:
        session.merge(email_code)


def enforce_failed_attempt_limit(session: Session, email: str, now: datetime) -> None:
    attempt_times = session.scalars(
        select(FailedAttempt.attempted_at).where(
            FailedAttempt.email == email, FailedAttempt.attempted_at > now - FAILED_ATTEMPT_WINDOW
        )
    ).all()
    if len(attempt_times) >= MAX_FAILED_ATTEMPTS_PER_EMAIL:
        raise create_rate_limit_error(
            f"An email is limited to {MAX_FAILED_ATTEMPTS_PER_EMAIL} incorrect codes per day.",
            (min(attempt_times) + FAILED_ATTEMPT_WINDOW - now).total_seconds(),
        )


def verify_code(connection: HTTPConnection, email: str, code: str, purpose: Purpose) -> None:
    """Consume the code of the normalised `email`, or raise ApiError. Blocks on the database."""
    get_rate_limiter(connection).enforce_limit(
        VERIFICATIONS_PER_CLIENT, "Verifications per client", get_client_address(connection)
    )
    code_hash = hash_code(get_settings(connection), email, code)
    now = datetime.now(UTC)
    with get_database(connection).write() as session:
        enforce_failed_attempt_limit(session, email, now)
        email_code = session.get(EmailCode, (email, purpose))
        if email_code is None or email_code.expires_at <= now:
            raise ApiError(400, "code_expired", "code: It has expired or was already used.")
        if email_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
            detail = f"code: It is limited to {MAX_ATTEMPTS_PER_CODE} attempts."
            raise ApiError(400, "code_exhausted", detail)
        if hmac.compare_digest(email_code.code_hash, code_hash):
            session.delete(email_code)
            return
        email_code.attempt_count += 1
        session.add(FailedAttempt(email=email, attempted_at=now))
    # Raised after the commit, because an exception would roll the attempt back.
    raise ApiError(400, "code_incorrect", "code: It is incorrect.")


def delete_expired_codes(session: Session, now: datetime) -> None:
    session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    session.execute(
        delete(FailedAttempt).where(FailedAttempt.attempted_at <= now - FAILED_ATTEMPT_WINDOW)
    )
