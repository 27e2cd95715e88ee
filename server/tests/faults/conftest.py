import pytest

from tests.faults.server_process import ServerProcess


@pytest.fixture
def server(settings, mailbox, tmp_path):
    server = ServerProcess(settings, tmp_path / "server.log")
    server.start()
    yield server
    server.kill()


@pytest.fixture
def client(server):
    """Replaces the in-process client, so that `phone` and `sign_in` use the child process."""
    with server.create_client() as client:
        yield client
