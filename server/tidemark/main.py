"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from tidemark import health
from tidemark.admin.site import mount_back_office
from tidemark.auth import routes as auth_routes
from tidemark.body_limits import MEGABYTE, BodyLimitMiddleware
from tidemark.conditions import routes as conditions_routes
from tidemark.conditions.upstream import WeatherService
from tidemark.database import Database
from tidemark.errors import ERROR_RESPONSES, register_error_handlers
from tidemark.jobs import start_scheduler
from tidemark.photos import routes as photo_routes
from tidemark.rate_limits import RateLimiter
from tidemark.reference import routes as reference_routes
from tidemark.settings import Settings
from tidemark.sync import notifications
from tidemark.sync import routes as sync_routes
from tidemark.sync.schemas import MAX_PAGE_BYTES

BODY_LIMITS = {
    "/sync": MAX_PAGE_BYTES,
    "/photos": photo_routes.MAX_UPLOAD_BYTES,
    "/admin": 260 * MEGABYTE,
}


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    scheduler = start_scheduler(app.state.database, app.state.settings)
    yield
    scheduler.shutdown()
    await app.state.weather_service.close()
    app.state.database.close()


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="Tidemark",
        version="0.1.0",
        lifespan=manage_lifespan,
        responses=ERROR_RESPONSES,
        # The interactive pages load scripts from a third-party CDN.
        docs=None,
    )
    app.state.settings = settings
    app.state.database = Database(settings.database_path)
    app.state.rate_limiter = RateLimiter()
    app.state.notifier = notifications.Notifier()
    app.state.weather_service = WeatherService(settings)

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_prefix=BODY_LIMITS)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )

    app.include_router(health.router)
    app.include_router(auth_routes.router)
    app.include_router(sync_routes.router)
    app.include_router(notifications.router)
    app.include_router(photo_routes.router)
    app.include_router(reference_routes.router)
    app.include_router(conditions_routes.router)
    mount_back_office(app)
    return app
