"""Fetches from the operator's weather service, with a cache and a timeout."""

import asyncio
import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Generic, NamedTuple, TypeVar

import httpx
from cachetools import TTLCache
from fastapi import Depends, Request
from pydantic import HttpUrl

from tidemark.conditions import open_meteo
from tidemark.settings import Settings

CACHE_ENTRY_COUNT = 250
CACHE_TTL_SECONDS = 15 * 60
FAILURE_TTL_SECONDS = 30
MAX_REPLY_BYTES = 1_000_000

logger = logging.getLogger(__name__)

Part = TypeVar("Part")


class Coordinates(NamedTuple):
    lat: float
    lon: float


@dataclass(frozen=True)
class Endpoint(Generic[Part]):
    path: str
    parameters: dict[str, str]
    parse_reply: Callable[[bytes], Part | None]


FORECAST = Endpoint("/v1/forecast", open_meteo.FORECAST_PARAMETERS, open_meteo.parse_weather)
MARINE = Endpoint("/v1/marine", open_meteo.MARINE_PARAMETERS, open_meteo.parse_marine)


class CachedSource(Generic[Part]):
    """One endpoint of the service at `base_url`, which is None if the operator has set none."""

    def __init__(
        self,
        client: httpx.AsyncClient,
        base_url: HttpUrl | None,
        endpoint: Endpoint[Part],
        timeout_seconds: float,
    ) -> None:
        self._client = client
        self._url = str(base_url).rstrip("/") + endpoint.path if base_url else None
        self._endpoint = endpoint
        self._timeout_seconds = timeout_seconds
        # Tasks are cached rather than results, so concurrent callers share one request.
        self._tasks: TTLCache[Coordinates, asyncio.Task[Part | None]] = TTLCache(
            CACHE_ENTRY_COUNT, CACHE_TTL_SECONDS
        )

    async def get_part(self, coordinates: Coordinates) -> Part | None:
        """Return the data at `coordinates`, or None if the service cannot supply it in time."""
        if self._url is None:
            return None
        task = self._tasks.get(coordinates)
        if task is None:
            task = asyncio.create_task(self._fetch_part(self._url, coordinates))
            self._tasks[coordinates] = task
        # A caller that is cancelled must not cancel the request for the others.
        return await asyncio.shield(task)

    async def _fetch_part(self, url: str, coordinates: Coordinates) -> Part | None:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                body = await self._download_reply(url, coordinates)
            return self._endpoint.parse_reply(body)
        except (httpx.HTTPError, OSError, OverflowError, ValueError) as error:
            logger.warning("GET %s failed: %s", self._endpoint.path, describe_failure(error))
            loop = asyncio.get_running_loop()
            loop.call_later(FAILURE_TTL_SECONDS, self._tasks.pop, coordinates, None)
            return None

    async def _download_reply(self, url: str, coordinates: Coordinates) -> bytes:
        position = {"latitude": str(coordinates.lat), "longitude": str(coordinates.lon)}
        parameters = position | self._endpoint.parameters
        body = bytearray()
        async with self._client.stream("GET", url, params=parameters) as response:
            response.raise_for_status()
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_REPLY_BYTES:
                    raise ValueError(f"The reply exceeds MAX_REPLY_BYTES ({MAX_REPLY_BYTES})")
        return bytes(body)


def describe_failure(error: Exception) -> str:
    """Name the failure without its message, which can quote the position."""
    if isinstance(error, httpx.HTTPStatusError):
        return f"status {error.response.status_code}"
    return type(error).__name__


class WeatherService:
    def __init__(
        self, settings: Settings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        # httpx's timeouts apply to each read; CachedSource limits the whole request instead.
        self._client = httpx.AsyncClient(transport=transport, timeout=None)
        timeout_seconds = settings.weather_timeout_seconds
        self.forecast = CachedSource(self._client, settings.forecast_url, FORECAST, timeout_seconds)
        self.marine = CachedSource(self._client, settings.marine_url, MARINE, timeout_seconds)

    async def close(self) -> None:
        await self._client.aclose()


def get_weather_service(request: Request) -> WeatherService:
    weather_service: WeatherService = request.app.state.weather_service
    return weather_service


WeatherServiceDependency = Annotated[WeatherService, Depends(get_weather_service)]
