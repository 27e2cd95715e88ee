import subprocess
import sys

import pytest

from tests.phone import create_location

TOKEN_REVOKING_PATHS = "^/(auth/sign-out|account)$"


def run_schemathesis(server, phone, *options):
    return subprocess.run(
        [
            *(sys.executable, "-m", "schemathesis.cli"),
            *("run", f"{server.url}/openapi.json"),
            *("--header", f"Authorization: Bearer {phone.token}"),
            *("--checks", "response_schema_conformance,content_type_conformance"),
            *("--max-examples", "100", "--seed", "1", "--no-color"),
            *options,
        ],
        cwd=server.log_path.parent,
        capture_output=True,
        text=True,
    )


def fuzz_routes(server, phone, *options):
    """Fuzzes the routes that `options` select, fails on any 500, and returns the access log."""
    phone.push(location=[create_location()])
    phone.add_photo()

    result = run_schemathesis(server, phone, *options)

    assert result.returncode == 0, result.stdout
    # The access log is checked because Schemathesis's own check also fails a documented 503.
    log = server.log_path.read_text()
    assert '" 500' not in log
    assert "Traceback" not in log
    return log


@pytest.mark.slow
def test_schemathesis_gets_no_500(server, phone):
    log = fuzz_routes(server, phone, "--exclude-path-regex", TOKEN_REVOKING_PATHS)

    assert '"POST /sync HTTP/1.1" 200' in log


@pytest.mark.slow
@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_schemathesis_reaches_a_route_that_revokes_its_token(server, phone, method, path):
    log = fuzz_routes(server, phone, "--include-path", path)

    assert f'"{method} {path} HTTP/1.1" 204' in log
