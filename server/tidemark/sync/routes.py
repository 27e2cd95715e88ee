"""Pull and push. docs/sync.md describes the protocol."""

from datetime import UTC, datetime
from itertools import accumulate

from fastapi import APIRouter, BackgroundTasks, Response
from pydantic_core import to_json

from tidemark.auth.models import User
from tidemark.auth.tokens import CallerDependency, renew_token
from tidemark.database import DatabaseDependency
from tidemark.errors import ApiError
from tidemark.settings import SettingsDependency
from tidemark.sync.cursors import decode_cursor, encode_cursor
from tidemark.sync.notifications import NotifierDependency
from tidemark.sync.push import Push
from tidemark.sync.schemas import (
    MAX_MISSING_PHOTO_IDS,
    MAX_PAGE_RECORD_BYTES,
    MAX_PAGE_RECORDS,
    Cursor,
    PullReply,
    PushReply,
    PushRequest,
)
from tidemark.sync.store import RecordStore, Version

router = APIRouter(tags=["sync"])


def create_reply(user: User, fields: dict[str, object]) -> Response:
    """Serialise directly: stored records were validated when they were pushed."""
    server_time = datetime.now(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
    body = to_json({"epoch": user.epoch, "serverTime": server_time, **fields})
    return Response(body, media_type="application/json", headers={"Cache-Control": "no-store"})


def limit_page_bytes(versions: list[Version]) -> list[Version]:
    running_totals = accumulate(version.json_bytes for version in versions)
    return versions[: sum(total <= MAX_PAGE_RECORD_BYTES for total in running_totals)]


@router.get("/sync", response_model=PullReply)
def pull_records(
    caller: CallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
    since: Cursor | None = None,
) -> Response:
    """Return one page of the changes after the cursor `since`."""
    renewed_token = renew_token(database, settings, caller)
    with database.read() as session:
        user = caller.load_user(session)
        store = RecordStore(session, user)
        versions = limit_page_bytes(
            store.list_versions_after(decode_cursor(user, since), MAX_PAGE_RECORDS)
        )
        revision = versions[-1].revision if versions else user.revision
        remaining_count = store.count_versions_after(revision)
        missing_ids = [] if remaining_count else store.list_missing_photo_ids(MAX_MISSING_PHOTO_IDS)
        return create_reply(
            user,
            {
                "cursor": encode_cursor(user, revision),
                "records": store.load_records(versions),
                "remainingCount": remaining_count,
                "missingPhotoIds": missing_ids,
                "renewedToken": renewed_token,
            },
        )


@router.post("/sync", response_model=PushReply)
def push_records(
    body: PushRequest,
    caller: CallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
    notifier: NotifierDependency,
    background_tasks: BackgroundTasks,
) -> Response:
    """Merge up to 500 records. Results are per record, and a repeated push changes nothing."""
    if sum(len(table.rows) for table in body.records.values()) > MAX_PAGE_RECORDS:
        detail = f"records: A page is limited to {MAX_PAGE_RECORDS} records."
        raise ApiError(413, "too_many_records", detail)

    push = Push()
    for record_type, table in body.records.items():
        push.validate_records(record_type, table)

    with database.write() as session:
        user = caller.load_user(session)
        store = RecordStore(session, user)
        previous_revision = user.revision
        push.merge_records(store, settings.account_storage_bytes)
        winners = store.load_records(push.winners)

    if user.revision > previous_revision:
        background_tasks.add_task(notifier.notify_user, user.id, caller.login_id)
    # A phone that had seen every earlier change need not pull its own push back.
    was_current = decode_cursor(user, body.since) == previous_revision
    cursor = encode_cursor(user, user.revision) if was_current else body.since
    return create_reply(user, {"cursor": cursor, "winners": winners, "rejections": push.rejections})
