"""Operator settings, read from TIDEMARK_* environment variables or a .env file."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection


class StorageSettings(BaseSettings):
    """The subset that maintenance commands need. It does not include the secret."""

    model_config = SettingsConfigDict(
        env_prefix="TIDEMARK_", env_file=".env", extra="ignore", hide_input_in_errors=True
    )

    data_directory: Path = Path("data")

    @property
    def database_path(self) -> Path:
        return self.data_directory / "tidemark.sqlite3"

    @property
    def photo_directory(self) -> Path:
        return self.data_directory / "photos"


class Settings(StorageSettings):
    secret: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []
    account_storage_bytes: int = Field(default=10 * 1024**3, gt=0)
    code_requests_per_client_per_hour: int = Field(default=30, gt=0)

    maintainer_emails: list[EmailStr] = []
    admin_requires_https: bool = True

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Tidemark <tidemark@localhost>"

    # Base addresses of services that speak Open-Meteo's API. Neither has a default.
    forecast_url: HttpUrl | None = None
    marine_url: HttpUrl | None = None
    weather_timeout_seconds: float = Field(default=4, gt=0)


def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def provide_settings(connection: HTTPConnection) -> Settings:
    """Async, because FastAPI switches to a worker thread for each synchronous dependency."""
    return get_settings(connection)


SettingsDependency = Annotated[Settings, Depends(provide_settings)]
