import contextlib
import json
from datetime import UTC, date, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tidemark.conditions.open_meteo import parse_marine, parse_weather


def parse_weather_reply(reply):
    return parse_weather(json.dumps(reply).encode())


def test_transposes_parallel_arrays_into_hours(forecast_reply):
    hours = parse_weather_reply(forecast_reply).hours

    assert [(hour.time, hour.wind_kn, hour.weather_code) for hour in hours] == [
        (datetime(2027, 1, 9, 14, tzinfo=UTC), 12, 2),
        (datetime(2027, 1, 9, 15, tzinfo=UTC), None, 3),
    ]


def test_dates_a_day_in_the_time_zone_of_the_position(forecast_reply):
    assert parse_weather_reply(forecast_reply).days[0].date == date(2027, 1, 10)


def test_reads_iso_times_as_local(forecast_reply):
    forecast_reply["current"]["time"] = "2027-01-10T06:30"

    current = parse_weather_reply(forecast_reply).current

    assert current.time == datetime(2027, 1, 9, 20, 30, tzinfo=UTC)


def test_converts_wind_in_another_unit_to_knots(forecast_reply):
    forecast_reply["current_units"]["wind_speed_10m"] = "km/h"
    forecast_reply["current"]["wind_speed_10m"] = 37.04

    assert parse_weather_reply(forecast_reply).current.wind_kn == 20


def test_refuses_wind_without_a_unit(forecast_reply):
    del forecast_reply["hourly_units"]

    with pytest.raises(ValueError, match="Unknown wind speed unit None"):
        parse_weather_reply(forecast_reply)


def test_refuses_arrays_of_different_lengths(forecast_reply):
    forecast_reply["hourly"]["weather_code"].pop()

    with pytest.raises(ValueError, match="shorter"):
        parse_weather_reply(forecast_reply)


def test_an_inland_position_has_no_marine_part(marine_reply):
    marine_reply["hourly"]["wave_height"] = [None]

    assert parse_marine(json.dumps(marine_reply).encode()) is None


@settings(derandomize=True, max_examples=100, deadline=None)
@given(
    st.dictionaries(
        st.sampled_from(["time", "wind_speed_10m", "weather_code"]),
        st.lists(st.none() | st.floats() | st.text(max_size=4), max_size=2),
    )
)
def test_arbitrary_columns_give_finite_numbers_or_a_value_error(hourly):
    reply = {"utc_offset_seconds": 0, "hourly": hourly, "hourly_units": {"wind_speed_10m": "kn"}}

    with contextlib.suppress(ValueError):
        weather = parse_weather_reply(reply)
        assert weather is None or json.dumps(weather.model_dump(mode="json"), allow_nan=False)
