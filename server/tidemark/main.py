"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tidemark import health
from tidemark.database import Database
from tidemark.errors import ERROR_RESPONSES, register_error_handlers
from tidemark.rate_limits import RateLimiter
from tidemark.reference import routes as reference_routes
from tidemark.settings import Settings


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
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

    register_error_handlers(app)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )

    app.include_router(health.router)
    app.include_router(reference_routes.router)
    return app
