"""In-memory moving-window rate limits."""

import math
import time
from typing import Annotated

from fastapi import Depends
from limits import parse
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter
from starlette.requests import HTTPConnection

from tidemark.errors import ApiError


class RateLimiter:
    def __init__(self) -> None:
        self._limiter = MovingWindowRateLimiter(MemoryStorage())

    def enforce_limit(self, limit: str, scope: str, key: str) -> None:
        """Count one request by `key` in `scope`; raise 429 past `limit`, such as "5/hour"."""
        item = parse(limit)
        if self._limiter.hit(item, scope, key):
            return
        reset_time = self._limiter.get_window_stats(item, scope, key).reset_time
        raise create_rate_limit_error(f"{scope} is limited to {item}.", reset_time - time.time())


def create_rate_limit_error(detail: str, retry_after_seconds: float) -> ApiError:
    headers = {"Retry-After": str(max(1, math.ceil(retry_after_seconds)))}
    return ApiError(429, "rate_limited", detail, headers)


def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    return rate_limiter


def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer address, which uvicorn takes from X-Forwarded-For behind a trusted proxy."""
    return connection.client.host if connection.client else "unknown"


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
