import time
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from tests.phone import Phone, create_location
from tidemark.auth.models import User
from tidemark.auth.tokens import create_token

ACCOUNT_COUNT = 100
PHONES_PER_ACCOUNT = 2
DURATION_SECONDS = 60
RECORDS_PER_PUSH = 5
PUSHES_PER_PHOTO = 5


def create_tokens(database, settings):
    """Return one list of tokens per account, without going through the sign-in rate limits."""
    with database.write() as session:
        users = [
            User(email=f"angler{index}@example.com", created_at=datetime.now(UTC))
            for index in range(ACCOUNT_COUNT)
        ]
        session.add_all(users)
        session.flush()
        return [
            [create_token(session, settings, user) for _ in range(PHONES_PER_ACCOUNT)]
            for user in users
        ]


def sync_continuously(server, token, deadline):
    """Push, upload and pull with no pause. Raises on any error, and returns the push count."""
    with server.create_client() as client:
        phone, cursor, push_count = Phone(client, token), None, 0
        while time.monotonic() < deadline:
            locations = [create_location() for _ in range(RECORDS_PER_PUSH)]
            cursor = phone.push(cursor, location=locations)["cursor"]
            if push_count % PUSHES_PER_PHOTO == 0:
                phone.add_photo()
            push_count += 1
            cursor = phone.pull(cursor)["cursor"]
        return push_count


@pytest.mark.slow
def test_200_phones_sync_for_a_minute_without_an_error(server, client, database, settings):
    accounts = create_tokens(database, settings)
    deadline = time.monotonic() + DURATION_SECONDS

    with ThreadPoolExecutor(ACCOUNT_COUNT * PHONES_PER_ACCOUNT) as executor:
        results = {
            token: executor.submit(sync_continuously, server, token, deadline)
            for tokens in accounts
            for token in tokens
        }

    for tokens in accounts:
        push_count = sum(results[token].result() for token in tokens)
        stored_count = len(Phone(client, tokens[0]).pull_all("location"))
        assert stored_count == push_count * RECORDS_PER_PUSH > 0
    assert "ERROR" not in server.log_path.read_text()
    print(f"{sum(result.result() for result in results.values())} sync cycles")
