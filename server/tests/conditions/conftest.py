import json

import httpx
import pytest

from tidemark.conditions.upstream import WeatherService

# 00:00 on 10 January 2027 in Brisbane.
MIDNIGHT = 1_799_503_200


@pytest.fixture
def forecast_reply():
    return {
        "utc_offset_seconds": 36_000,
        "current_units": {"wind_speed_10m": "kn"},
        "current": {"time": MIDNIGHT + 900, "interval": 900, "wind_speed_10m": 11.5},
        "hourly_units": {"wind_speed_10m": "kn"},
        "hourly": {
            "time": [MIDNIGHT, MIDNIGHT + 3600],
            "wind_speed_10m": [12.0, None],
            "weather_code": [2, 3],
        },
        "daily": {"time": [MIDNIGHT], "temperature_2m_max": [29.5]},
    }


@pytest.fixture
def marine_reply():
    return {"utc_offset_seconds": 36_000, "hourly": {"time": [MIDNIGHT], "wave_height": [0.6]}}


class FakeUpstream:
    """Answers each path with its async function in `handlers`, and records the requests."""

    def __init__(self, replies):
        self.requests = []
        self.handlers = {}
        for path, reply in replies.items():
            self.set_response(path, 200, json.dumps(reply))

    def set_response(self, path, status_code, content):
        async def create_response():
            return httpx.Response(status_code, content=content)

        self.handlers[path] = create_response

    async def handle_request(self, request):
        self.requests.append(request)
        return await self.handlers[request.url.path]()


@pytest.fixture
def upstream(app, settings, forecast_reply, marine_reply):
    upstream = FakeUpstream({"/v1/forecast": forecast_reply, "/v1/marine": marine_reply})
    overrides = {
        "forecast_url": "http://forecast.test/",
        "marine_url": "http://marine.test",
        "weather_timeout_seconds": 0.3,
    }
    app.state.weather_service = WeatherService(
        settings.model_copy(update=overrides), httpx.MockTransport(upstream.handle_request)
    )
    return upstream
