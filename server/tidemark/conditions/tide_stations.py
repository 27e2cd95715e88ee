"""Finds the tide station nearest to a position."""

from pyproj import Geod
from sqlalchemy import select

from tidemark.database import Database
from tidemark.reference.models import TideStation
from tidemark.reference.schemas import TideStationRecord

MAX_DISTANCE_M = 100_000
METRES_PER_DEGREE_OF_LATITUDE = 111_000
# The sphere on which the app measures distances.
EARTH = Geod(a=6_371_000, f=0)


def find_nearest_station(database: Database, lat: float, lon: float) -> TideStationRecord | None:
    """Return the nearest station within MAX_DISTANCE_M of (`lat`, `lon`), or None."""
    lat_margin = MAX_DISTANCE_M / METRES_PER_DEGREE_OF_LATITUDE
    query = select(TideStation.id, TideStation.lat, TideStation.lon).where(
        TideStation.lat.between(lat - lat_margin, lat + lat_margin)
    )
    with database.read() as session:
        candidates = [
            (EARTH.inv(lon, lat, row.lon, row.lat)[2], row.id) for row in session.execute(query)
        ]
        distance_m, station_id = min(candidates, default=(float("inf"), None))
        if distance_m > MAX_DISTANCE_M:
            return None
        return TideStationRecord.model_validate(session.get(TideStation, station_id))
