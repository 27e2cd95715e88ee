import shutil

import pytest
from typer.testing import CliRunner

from tests.phone import create_image, create_location
from tidemark.backups import BackupError, create_backup, restore_backup
from tidemark.cli import cli


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


def test_commands_restore_records_and_files_into_the_running_server(
    phone, sign_in, settings, backup_directory
):
    runner = CliRunner(env={"TIDEMARK_DATA_DIRECTORY": str(settings.data_directory)})
    location = create_location()
    phone.push(location=[location])
    photo = phone.add_photo()
    runner.invoke(cli, ["backup", str(backup_directory)])
    phone.request("DELETE", "/account")

    result = runner.invoke(cli, ["restore", str(backup_directory), "--yes"])

    assert result.exit_code == 0
    assert sign_in().pull_all("location") == [location]
    assert sign_in().download(photo).content == create_image()


def test_restore_revokes_tokens(phone, settings, backup_directory):
    create_backup(settings, backup_directory)

    restore_backup(settings, backup_directory)

    assert phone.request("GET", "/sync").status_code == 401


def test_each_restore_generates_a_new_epoch(phone, sign_in, settings, backup_directory):
    create_backup(settings, backup_directory)
    epochs = {phone.pull()["epoch"]}

    for _ in range(2):
        restore_backup(settings, backup_directory)
        epochs.add(sign_in().pull()["epoch"])

    assert len(epochs) == 3


def test_photo_absent_from_the_backup_is_listed_as_missing(
    phone, sign_in, settings, backup_directory
):
    photo = phone.add_photo()
    create_backup(settings, backup_directory)
    shutil.rmtree(backup_directory / "photos")
    shutil.rmtree(settings.photo_directory)

    restore_backup(settings, backup_directory)

    assert sign_in().pull()["missingPhotoIds"] == [photo["id"]]


@pytest.mark.parametrize("content", [b"", b"not a database"])
def test_unreadable_backup_changes_nothing(phone, settings, backup_directory, content):
    backup_directory.mkdir()
    (backup_directory / settings.database_path.name).write_bytes(content)

    with pytest.raises(BackupError, match="unreadable"):
        restore_backup(settings, backup_directory)

    assert phone.request("GET", "/sync").status_code == 200


def test_backup_does_not_overwrite_a_directory(settings, backup_directory):
    backup_directory.mkdir()

    with pytest.raises(BackupError, match="already exists"):
        create_backup(settings, backup_directory)
