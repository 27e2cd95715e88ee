"""Convert recorded Open-Meteo replies and compare each hourly value with its source.

Usage, from server/: poetry run python -m tests.conditions.check_recorded_replies DATA_DIRECTORY
Reads weather/forecast_*.json and weather/marine_*.json.
"""

import json
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path

from tidemark.conditions.open_meteo import (
    MARINE_FIELDS,
    WEATHER_FIELDS,
    parse_marine,
    parse_weather,
)


def check_reply(reply, parse_reply, fields):
    """Assert that the converted hours equal those of `reply`; return the count of values."""
    part = parse_reply(json.dumps(reply).encode())
    if "hourly" not in reply:
        assert part is None
        return 0
    offset = timedelta(seconds=reply["utc_offset_seconds"])
    times = [datetime.fromisoformat(time).replace(tzinfo=UTC) for time in reply["hourly"]["time"]]
    assert [hour.time + offset for hour in part.hours] == times
    names = fields.keys() & reply["hourly"].keys()
    for name in names:
        expected = reply["hourly"][name]
        if reply["hourly_units"][name] == "km/h":
            expected = [round(speed / 1.852, 1) for speed in expected]
        assert [getattr(hour, fields[name]) for hour in part.hours] == expected, name
    return len(names) * len(times)


def check_directory(data_directory):
    paths = sorted((data_directory / "weather").glob("*.json"))
    assert paths, f"No JSON files in {data_directory / 'weather'}"
    for path in paths:
        content = json.loads(path.read_text())
        # A request for several positions is answered with a list.
        replies = content if isinstance(content, list) else [content]
        is_marine = path.name.startswith("marine")
        arguments = (parse_marine, MARINE_FIELDS) if is_marine else (parse_weather, WEATHER_FIELDS)
        value_count = sum(check_reply(reply, *arguments) for reply in replies)
        print(f"{path.name}: {value_count} hourly values match")


if __name__ == "__main__":
    check_directory(Path(sys.argv[1]))
