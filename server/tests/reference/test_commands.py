import json
import threading
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from tidemark.cli import cli

STATION = {
    "id": "test/1",
    "name": "Test Harbour",
    "regionCode": "US",
    "lat": 40,
    "lon": -70,
    "timeZone": "America/New_York",
    "datumOffsetM": 1,
    "isDatumEstimated": True,
    "constituents": [{"name": "M2", "amplitude": 1, "phase": 0}],
}


@pytest.fixture
def run_command(settings):
    environment = {"TIDEMARK_DATA_DIRECTORY": str(settings.data_directory)}
    return lambda *arguments: CliRunner().invoke(cli, list(map(str, arguments)), env=environment)


@pytest.fixture
def import_ramps(run_command, tmp_path):
    def run(names, source="Agency", flag="--yes", location=None):
        path = tmp_path / "ramps.csv"
        path.write_text("name,lat,lon\n" + "".join(f"{name},-27,153\n" for name in names))
        return run_command(
            "import-ramps", location or path, "--region=AU", "--source", source, flag
        )

    return run


@pytest.fixture
def list_ramp_names(list_records):
    return lambda: sorted(ramp["name"] for ramp in list_records("ramps"))


@pytest.fixture
def file_server_url(tmp_path):
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_a_preview_prints_counts_and_writes_nothing(import_ramps, list_ramp_names):
    result = import_ramps(["A", "B"], flag="--preview")

    assert "Rows read: 2" in result.output
    assert list_ramp_names() == []


def test_an_import_replaces_only_the_same_source(import_ramps, list_ramp_names):
    import_ramps(["Old 1", "Old 2"])
    import_ramps(["Other"], source="Council")
    import_ramps(["New"])

    assert list_ramp_names() == ["New", "Other"]


def test_a_file_with_no_usable_row_keeps_the_earlier_import(import_ramps, list_ramp_names):
    import_ramps(["Old"])

    assert import_ramps([]).exit_code == 1
    assert list_ramp_names() == ["Old"]


def test_a_failed_write_keeps_the_earlier_import(import_ramps, list_ramp_names, database):
    import_ramps(["Old"])
    with database.write() as session:
        session.execute(text("CREATE UNIQUE INDEX unique_ramp_name ON ramps (name)"))

    assert import_ramps(["New", "Repeated", "Repeated"]).exit_code == 1
    assert list_ramp_names() == ["Old"]


def test_an_address_is_downloaded(import_ramps, list_ramp_names, file_server_url):
    import_ramps(["Downloaded"], location=f"{file_server_url}/ramps.csv?version=2")

    assert list_ramp_names() == ["Downloaded"]


def test_a_failed_download_is_reported(import_ramps, file_server_url):
    result = import_ramps([], location=f"{file_server_url}/missing.csv")

    assert "The download failed" in result.output


def test_tide_stations_are_imported(run_command, tmp_path, list_records):
    path = tmp_path / "stations.json"
    path.write_text(json.dumps([STATION]))

    run_command("import-tide-stations", path)

    assert [station["name"] for station in list_records("tide-stations")] == ["Test Harbour"]


def test_one_invalid_tide_station_refuses_the_file(run_command, tmp_path, list_records):
    path = tmp_path / "stations.json"
    path.write_text(json.dumps([STATION, STATION | {"id": "test/2", "lat": 95}]))

    assert "1.lat" in run_command("import-tide-stations", path).output
    assert list_records("tide-stations") == []
