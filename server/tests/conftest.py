import shutil

import pytest
from fastapi.testclient import TestClient

from tests.mailbox import Mailbox
from tests.phone import Phone
from tidemark.database import Database
from tidemark.main import create_app
from tidemark.settings import Settings


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "tidemark.sqlite3"
    database = Database(path)
    database.migrate()
    database.close()
    return path


@pytest.fixture
def settings(tmp_path, migrated_database_path):
    """Settings whose data directory holds a migrated, empty database."""
    settings = Settings(_env_file=None, secret="s" * 32, data_directory=tmp_path / "data")
    settings.data_directory.mkdir()
    shutil.copy(migrated_database_path, settings.database_path)
    return settings


@pytest.fixture
def app(settings):
    return create_app(settings)


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def mailbox(settings):
    """A loopback SMTP server that `settings` points at."""
    with Mailbox() as mailbox:
        settings.smtp_host = "127.0.0.1"
        settings.smtp_port = mailbox.port
        settings.smtp_security = "none"
        yield mailbox


@pytest.fixture
def sign_in(client, mailbox):
    """Returns a function that signs a new phone in through the API."""
    return lambda email="angler@example.com": Phone.sign_in(client, mailbox, email)


@pytest.fixture
def phone(sign_in):
    return sign_in()
