import subprocess
import sys
from pathlib import Path

import pytest

from tests.phone import create_location

SESSION_ENDING_PATHS = "^/(auth/sign-out|account)$"


def run_schemathesis(server, phone, *options):
    return subprocess.run(
        [
            Path(sys.executable).with_name("schemathesis"),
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


@pytest.mark.slow
def test_schemathesis_gets_no_500(server, phone):
    phone.push(location=[create_location()])
    phone.add_photo()

    # The routes that revoke the token come last.
    for path_option in ("--exclude-path-regex", "--include-path-regex"):
        result = run_schemathesis(server, phone, path_option, SESSION_ENDING_PATHS)
        print(result.stdout)
        assert result.returncode == 0

    # The access log is checked because Schemathesis's own check also fails a documented 503.
    log = server.log_path.read_text()
    assert '"POST /sync HTTP/1.1" 200' in log
    assert '" 500' not in log
    assert "Traceback" not in log
