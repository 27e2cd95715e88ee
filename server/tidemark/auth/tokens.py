"""Bearer tokens: JWTs whose subject is a server-side login."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import delete
from sqlalchemy.orm import Session

from tidemark.auth.models import Login, User
from tidemark.database import Database, DatabaseDependency
from tidemark.errors import ApiError
from tidemark.settings import Settings, SettingsDependency

TOKEN_LIFETIME = timedelta(days=180)
RENEWAL_AGE = timedelta(days=7)
ALGORITHM = "HS256"


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        detail = "The bearer token is missing, invalid, expired or revoked."
        super().__init__(401, "invalid_token", detail, {"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class Caller:
    user_id: str
    login_id: str
    token_expires_at: datetime

    def load_user(self, session: Session) -> User:
        """Raise 401 if the account was deleted after the request was authenticated."""
        user = session.get(User, self.user_id)
        if user is None:
            raise InvalidTokenError
        return user


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, login: Login) -> str:
    claims = {"sub": login.id, "exp": login.expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def create_token(session: Session, settings: Settings, user: User) -> str:
    """Add a login for `user` and return its first token."""
    login = Login(user_id=user.id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(login)
    session.flush()
    return encode_token(settings, login)


def renew_token(database: Database, settings: Settings, caller: Caller) -> str | None:
    """Return a new token if the caller's is older than RENEWAL_AGE. The old one stays valid."""
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    if expires_at - caller.token_expires_at < RENEWAL_AGE:
        return None
    with database.write() as session:
        login = session.get(Login, caller.login_id)
        if login is None:
            raise InvalidTokenError
        login.expires_at = expires_at
        return encode_token(settings, login)


def authenticate_token(database: Database, settings: Settings, token: str) -> Caller:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            [ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    with database.read() as session:
        login = session.get(Login, claims["sub"])
        if login is None:
            raise InvalidTokenError
        return Caller(login.user_id, login.id, datetime.fromtimestamp(claims["exp"], UTC))


def delete_expired_logins(session: Session, now: datetime) -> None:
    session.execute(delete(Login).where(Login.expires_at <= now))


def get_caller(
    database: DatabaseDependency,
    settings: SettingsDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Caller:
    if credentials is None:
        raise InvalidTokenError
    return authenticate_token(database, settings, credentials.credentials)


CallerDependency = Annotated[Caller, Depends(get_caller)]
