import logging

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from typer.testing import CliRunner

from tidemark.cli import cli
from tidemark.database import Base
from tidemark.log_config import QueryStringRedactingFormatter


@pytest.mark.parametrize("secret", [None, "short"])
def test_server_does_not_start_without_a_long_secret(secret, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    result = CliRunner(env={"TIDEMARK_SECRET": secret}).invoke(cli, ["serve"])

    assert result.exit_code == 1
    assert "TIDEMARK_SECRET" in result.output


def test_migrations_match_the_models(database):
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_log_lines_omit_query_strings():
    record = logging.makeLogRecord({"msg": '"GET %s" 200', "args": ("/conditions?lat=-27.4",)})

    assert QueryStringRedactingFormatter().format(record) == '"GET /conditions" 200'
