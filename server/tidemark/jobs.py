"""Scheduled maintenance."""

from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler

from tidemark.auth.codes import delete_expired_codes
from tidemark.auth.tokens import delete_expired_logins
from tidemark.database import Database
from tidemark.photos.storage import delete_queued_files, delete_stale_staged_files
from tidemark.settings import StorageSettings
from tidemark.sync.purge import purge_deleted_records


def delete_expired_data(
    database: Database, settings: StorageSettings, now: datetime | None = None
) -> None:
    """Purge old deletions with their files, and remove expired codes and logins."""
    now = now or datetime.now(UTC)
    with database.write() as session:
        delete_expired_codes(session, now)
        delete_expired_logins(session, now)
    purge_deleted_records(database, now)
    delete_queued_files(database, settings)
    delete_stale_staged_files(settings, now)
    database.truncate_log()


def start_scheduler(database: Database, settings: StorageSettings) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC)
    # A fixed minute of each hour, unlike an interval, is not postponed by restarts.
    scheduler.add_job(
        delete_expired_data, "cron", minute=17, args=[database, settings], misfire_grace_time=None
    )
    scheduler.start()
    return scheduler
