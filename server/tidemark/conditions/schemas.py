"""The reply of GET /conditions. A value is null wherever the weather model has none."""

import datetime as dt

from pydantic import AwareDatetime, ConfigDict

from tidemark.reference.schemas import TideStationRecord
from tidemark.schemas import ApiModel


class ConditionsModel(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class WeatherReading(ConditionsModel):
    """`weather_code` is a WMO code. Directions are those that the wind comes from."""

    time: AwareDatetime
    weather_code: int | None = None
    temperature_c: float | None = None
    wind_kn: float | None = None
    gust_kn: float | None = None
    wind_direction_degrees: float | None = None
    pressure_hpa: float | None = None
    precipitation_mm: float | None = None


class WeatherDay(ConditionsModel):
    """`date` is in the position's time zone. `wind_kn` and `gust_kn` are the day's maximums."""

    date: dt.date
    weather_code: int | None = None
    min_temperature_c: float | None = None
    max_temperature_c: float | None = None
    wind_kn: float | None = None
    gust_kn: float | None = None
    wind_direction_degrees: float | None = None
    precipitation_mm: float | None = None


class MarineReading(ConditionsModel):
    """Directions are those that the waves come from."""

    time: AwareDatetime
    wave_height_m: float | None = None
    wave_period_s: float | None = None
    wave_direction_degrees: float | None = None
    swell_height_m: float | None = None
    swell_period_s: float | None = None
    swell_direction_degrees: float | None = None
    water_temperature_c: float | None = None


class Weather(ConditionsModel):
    """`fetched_at` is when the server received the data, which it may then have cached."""

    fetched_at: AwareDatetime
    current: WeatherReading | None
    hours: list[WeatherReading]
    days: list[WeatherDay]


class Marine(ConditionsModel):
    fetched_at: AwareDatetime
    hours: list[MarineReading]


class ConditionsResponse(ConditionsModel):
    """Each part is null if it is not available. `lat` and `lon` are the rounded position."""

    lat: float
    lon: float
    server_time: AwareDatetime
    weather: Weather | None
    marine: Marine | None
    tide_station: TideStationRecord | None
