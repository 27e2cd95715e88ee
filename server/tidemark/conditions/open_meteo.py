"""The query parameters of Open-Meteo's API, and the conversion of its replies."""

from datetime import UTC, datetime, timedelta, timezone

from pydantic import BaseModel, Field

from tidemark.conditions.schemas import (
    Marine,
    MarineReading,
    Weather,
    WeatherDay,
    WeatherReading,
)

# Each table maps Open-Meteo's variable names to fields of the schemas.
WEATHER_FIELDS = {
    "weather_code": "weather_code",
    "temperature_2m": "temperature_c",
    "wind_speed_10m": "wind_kn",
    "wind_gusts_10m": "gust_kn",
    "wind_direction_10m": "wind_direction_degrees",
    "pressure_msl": "pressure_hpa",
    "precipitation": "precipitation_mm",
}
DAILY_FIELDS = {
    "weather_code": "weather_code",
    "temperature_2m_min": "min_temperature_c",
    "temperature_2m_max": "max_temperature_c",
    "wind_speed_10m_max": "wind_kn",
    "wind_gusts_10m_max": "gust_kn",
    "wind_direction_10m_dominant": "wind_direction_degrees",
    "precipitation_sum": "precipitation_mm",
}
MARINE_FIELDS = {
    "wave_height": "wave_height_m",
    "wave_period": "wave_period_s",
    "wave_direction": "wave_direction_degrees",
    "swell_wave_height": "swell_height_m",
    "swell_wave_period": "swell_period_s",
    "swell_wave_direction": "swell_direction_degrees",
    "sea_surface_temperature": "water_temperature_c",
}

COMMON_PARAMETERS = {"timezone": "auto", "timeformat": "unixtime", "forecast_days": "7"}
FORECAST_PARAMETERS = {
    **COMMON_PARAMETERS,
    "wind_speed_unit": "kn",
    # The pressure trend needs the three hours before midnight.
    "past_days": "1",
    "current": ",".join(WEATHER_FIELDS),
    "hourly": ",".join(WEATHER_FIELDS),
    "daily": ",".join(DAILY_FIELDS),
}
MARINE_PARAMETERS = {
    **COMMON_PARAMETERS,
    "cell_selection": "sea",
    "hourly": ",".join(MARINE_FIELDS),
}

KNOTS_PER_UNIT = {"kn": 1.0, "km/h": 1 / 1.852, "m/s": 3.6 / 1.852, "mp/h": 1.609344 / 1.852}
MAX_EPOCH_SECONDS = 2**32

Value = float | str | None


class Reply(BaseModel):
    """`hourly` and `daily` hold parallel arrays, one of which is `time`."""

    utc_offset_seconds: int = Field(gt=-86_400, lt=86_400)
    current: dict[str, Value] = {}
    current_units: dict[str, str] = {}
    hourly: dict[str, list[Value]] = {}
    hourly_units: dict[str, str] = {}
    daily: dict[str, list[Value]] = {}
    daily_units: dict[str, str] = {}

    def parse_time(self, value: Value) -> datetime:
        """Parse epoch seconds or a local ISO 8601 time, giving it the reply's UTC offset."""
        time_zone = timezone(timedelta(seconds=self.utc_offset_seconds))
        if isinstance(value, float) and 0 <= value <= MAX_EPOCH_SECONDS:
            return datetime.fromtimestamp(value, time_zone)
        return datetime.fromisoformat(str(value)).replace(tzinfo=time_zone)


def convert_to_knots(speed: float | str, unit: str | None) -> float:
    if unit not in KNOTS_PER_UNIT:
        raise ValueError(f"Unknown wind speed unit {unit!r}")
    return round(float(speed) * KNOTS_PER_UNIT[unit], 1)


def read_rows(
    reply: Reply, columns: dict[str, list[Value]], units: dict[str, str], fields: dict[str, str]
) -> list[tuple[datetime, dict[str, Value]]]:
    """Transpose `columns` into times with their `fields`, omitting rows that hold only nulls."""
    rows = []
    for row_values in zip(*columns.values(), strict=True):
        row = dict(zip(columns, row_values, strict=True))
        values: dict[str, Value] = {
            field: convert_to_knots(value, units.get(name)) if field.endswith("_kn") else value
            for name, field in fields.items()
            if (value := row.get(name)) is not None
        }
        if values:
            rows.append((reply.parse_time(row.get("time")), values))
    return rows


def read_weather_readings(
    reply: Reply, columns: dict[str, list[Value]], units: dict[str, str]
) -> list[WeatherReading]:
    return [
        WeatherReading.model_validate({"time": time.astimezone(UTC), **values})
        for time, values in read_rows(reply, columns, units, WEATHER_FIELDS)
    ]


def parse_weather(body: bytes) -> Weather | None:
    """Convert a reply of /v1/forecast. Return None if it is empty; raise ValueError if garbled."""
    reply = Reply.model_validate_json(body)
    current_columns = {name: [value] for name, value in reply.current.items()}
    current = read_weather_readings(reply, current_columns, reply.current_units)
    hours = read_weather_readings(reply, reply.hourly, reply.hourly_units)
    days = [
        WeatherDay.model_validate({"date": time.date(), **values})
        for time, values in read_rows(reply, reply.daily, reply.daily_units, DAILY_FIELDS)
    ]
    if not (current or hours or days):
        return None
    return Weather(
        fetched_at=datetime.now(UTC), current=next(iter(current), None), hours=hours, days=days
    )


def parse_marine(body: bytes) -> Marine | None:
    """Convert a reply of /v1/marine. Return None for an inland position, whose values are null."""
    reply = Reply.model_validate_json(body)
    hours = [
        MarineReading.model_validate({"time": time.astimezone(UTC), **values})
        for time, values in read_rows(reply, reply.hourly, reply.hourly_units, MARINE_FIELDS)
    ]
    return Marine(fetched_at=datetime.now(UTC), hours=hours) if hours else None
