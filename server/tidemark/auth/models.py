"""Tables for accounts, logins and emailed codes."""

import secrets
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.database import Base


def generate_random_id() -> str:
    return secrets.token_hex(16)


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_random_id)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # Null until a phone has sent its preferences.
    units: Mapped[str | None]
    region_code: Mapped[str | None]
    # Replaced by each restore from backup, which invalidates the phones' cursors.
    epoch: Mapped[str] = mapped_column(default=generate_random_id)
    # The revision of the account's most recent record change.
    revision: Mapped[int] = mapped_column(default=0)
    stored_bytes: Mapped[int] = mapped_column(default=0)


class Login(Base):
    """One signed-in phone. Deleting the row revokes every token that names it."""

    __tablename__ = "logins"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_random_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class EmailCode(Base):
    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class FailedAttempt(Base):
    """An incorrect code, kept for a day so that the daily limit survives a restart."""

    __tablename__ = "failed_attempts"

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    attempted_at: Mapped[datetime]
