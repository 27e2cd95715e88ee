import shutil

import pytest
from fastapi.testclient import TestClient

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
