import asyncio
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from tidemark.conditions import upstream as upstream_module
from tidemark.reference.models import TideStation


def get_conditions(client, lat=-27.358, lon=153.285):
    response = client.get("/conditions", params={"lat": lat, "lon": lon})
    assert response.status_code == 200
    return response.json()


def add_station(database, station_id, lat, lon):
    with database.write() as session:
        session.add(
            TideStation(
                id=station_id,
                name=station_id,
                region_code="AU",
                lat=lat,
                lon=lon,
                time_zone="UTC",
                datum_offset_m=1,
                is_datum_estimated=True,
                attribution="",
                constituents=[{"name": "M2", "amplitude": 0.7, "phase": 345}],
            )
        )


def test_returns_weather_and_marine_data(client, upstream):
    conditions = get_conditions(client)

    assert conditions["weather"]["current"]["windKn"] == 11.5
    assert conditions["marine"]["hours"][0]["waveHeightM"] == 0.6


def test_has_no_weather_when_no_address_is_set(client):
    conditions = get_conditions(client)

    assert (conditions["weather"], conditions["marine"]) == (None, None)


def test_sends_only_the_rounded_position_upstream(client, upstream):
    get_conditions(client, lat=-27.358, lon=153.285)

    parameters = [request.url.params for request in upstream.requests]
    assert {(item["latitude"], item["longitude"]) for item in parameters} == {("-27.35", "153.3")}


def test_serves_a_nearby_position_from_the_cache(client, upstream):
    first = get_conditions(client, lat=-27.358)
    second = get_conditions(client, lat=-27.342)

    assert second["weather"] == first["weather"]
    assert len(upstream.requests) == 2


def test_merges_concurrent_requests(client, upstream, forecast_reply):
    async def respond_after_delay():
        await asyncio.sleep(0.05)
        return httpx.Response(200, json=forecast_reply)

    upstream.handlers["/v1/forecast"] = respond_after_delay

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: get_conditions(client), range(8)))

    assert sorted(request.url.path for request in upstream.requests) == [
        "/v1/forecast",
        "/v1/marine",
    ]


def test_times_out_a_reply_that_never_ends(client, upstream):
    async def stream_forever():
        while True:
            await asyncio.sleep(0.01)
            yield b" "

    upstream.set_response("/v1/forecast", 200, stream_forever())

    conditions = get_conditions(client)

    assert conditions["weather"] is None
    assert conditions["marine"] is not None


def test_keeps_the_forecast_when_the_marine_service_is_unreachable(client, upstream):
    async def refuse_connection():
        raise httpx.ConnectError("Connection refused")

    upstream.handlers["/v1/marine"] = refuse_connection

    conditions = get_conditions(client)

    assert conditions["marine"] is None
    assert conditions["weather"] is not None


@pytest.mark.parametrize(
    ("status_code", "content"),
    [
        pytest.param(429, '{"error": true, "reason": "Too many requests"}', id="rate-limited"),
        pytest.param(503, "", id="unavailable"),
        pytest.param(200, "<html>Sign in</html>", id="html"),
        pytest.param(200, '{"utc_offset_seconds": 0, "hourly": {"ti', id="truncated"),
        pytest.param(200, '{"utc_offset_seconds": 0, "hourly": 7}', id="wrong-shape"),
        pytest.param(200, " " * (upstream_module.MAX_REPLY_BYTES + 1), id="oversized"),
    ],
)
def test_keeps_the_marine_part_when_the_forecast_fails(client, upstream, status_code, content):
    upstream.set_response("/v1/forecast", status_code, content)

    conditions = get_conditions(client)

    assert conditions["weather"] is None
    assert conditions["marine"] is not None


def test_does_not_retry_a_failure_at_once(client, upstream):
    upstream.set_response("/v1/forecast", 503, "")

    get_conditions(client)
    get_conditions(client)

    assert len(upstream.requests) == 2


def test_retries_a_failure_once_it_has_expired(client, upstream, monkeypatch):
    monkeypatch.setattr(upstream_module, "FAILURE_TTL_SECONDS", 0)
    working_handler = upstream.handlers["/v1/forecast"]
    upstream.set_response("/v1/forecast", 503, "")
    get_conditions(client)
    upstream.handlers["/v1/forecast"] = working_handler

    assert get_conditions(client)["weather"] is not None


def test_logs_a_failure_without_the_position(client, upstream, caplog):
    upstream.set_response("/v1/forecast", 503, "")

    get_conditions(client)

    assert caplog.messages == ["GET /v1/forecast failed: status 503"]


def test_limits_the_rate_of_a_client(client):
    for _ in range(60):
        get_conditions(client)

    assert client.get("/conditions?lat=0&lon=0").status_code == 429


@pytest.mark.parametrize("query", ["lat=95&lon=0", "lat=0&lon=181", "lat=nan&lon=0", "lat=0"])
def test_refuses_an_invalid_position(client, query):
    assert client.get(f"/conditions?{query}").status_code == 422


def test_returns_the_nearest_tide_station(client, database):
    add_station(database, "further", -27.9, 153.4)
    add_station(database, "nearest", -27.36, 153.17)

    assert get_conditions(client)["tideStation"]["id"] == "nearest"


def test_finds_a_tide_station_across_the_antimeridian(client, database):
    add_station(database, "east", -16.8, -179.9)

    assert get_conditions(client, lat=-16.8, lon=179.9)["tideStation"]["id"] == "east"


def test_returns_no_tide_station_beyond_100_km(client, database):
    add_station(database, "distant", 0, 0.91)

    assert get_conditions(client, lat=0, lon=0)["tideStation"] is None
