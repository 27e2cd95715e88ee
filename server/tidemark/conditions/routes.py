"""GET /conditions. It needs no account and ignores any token."""

import asyncio
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from tidemark.conditions.schemas import ConditionsResponse
from tidemark.conditions.tide_stations import find_nearest_station
from tidemark.conditions.upstream import Coordinates, WeatherServiceDependency
from tidemark.database import DatabaseDependency
from tidemark.rate_limits import ClientAddress, RateLimiterDependency

CLIENT_RATE_LIMIT = "60/minute"
GRID_CELLS_PER_DEGREE = 20

router = APIRouter(tags=["conditions"])


def round_to_grid(degrees: float) -> float:
    return round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE


@router.get("/conditions")
async def get_conditions(
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
    database: DatabaseDependency,
    weather_service: WeatherServiceDependency,
    rate_limiter: RateLimiterDependency,
    client_address: ClientAddress,
) -> ConditionsResponse:
    """Return whichever of the forecast, the sea state and the nearest tide station exist."""
    rate_limiter.enforce_limit(CLIENT_RATE_LIMIT, "GET /conditions", client_address)
    coordinates = Coordinates(round_to_grid(lat), round_to_grid(lon))
    weather, marine, tide_station = await asyncio.gather(
        weather_service.forecast.get_part(coordinates),
        weather_service.marine.get_part(coordinates),
        run_in_threadpool(find_nearest_station, database, lat, lon),
    )
    return ConditionsResponse(
        lat=coordinates.lat,
        lon=coordinates.lon,
        server_time=datetime.now(UTC),
        weather=weather,
        marine=marine,
        tide_station=tide_station,
    )
