from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from tests.mailbox import find_free_port
from tidemark.auth.models import EmailCode
from tidemark.jobs import delete_expired_data

EMAIL = "angler@example.com"


@pytest.fixture
def request_code(client, mailbox):
    return lambda email=EMAIL: client.post("/auth/request-code", json={"email": email})


@pytest.fixture
def verify(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def code(request_code, mailbox):
    request_code()
    return mailbox.get_code(EMAIL)


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_code_works_once(code, verify):
    assert verify(code).status_code == 200
    assert verify(code).json()["code"] == "code_expired"


def test_code_is_stored_hashed(code, database):
    with database.read() as session:
        assert len(session.scalar(select(EmailCode.code_hash))) == 64


def test_code_of_one_email_does_not_sign_in_another(code, request_code, verify):
    request_code("other@example.com")

    assert verify(code, "other@example.com").json()["code"] == "code_incorrect"


def test_fifth_attempt_is_allowed(code, verify):
    for _ in range(4):
        verify(get_incorrect_code(code))

    assert verify(code).status_code == 200


def test_sixth_attempt_is_refused(code, verify):
    for _ in range(5):
        verify(get_incorrect_code(code))

    assert verify(code).json()["code"] == "code_exhausted"


def test_code_expires_after_ten_minutes(code, verify, database):
    with database.write() as session:
        expires_at = session.scalar(select(EmailCode.expires_at))
        session.execute(update(EmailCode).values(expires_at=expires_at - timedelta(minutes=10)))

    assert verify(code).json()["code"] == "code_expired"


def test_new_code_cancels_the_earlier_one(code, request_code, verify):
    request_code()

    assert verify(code).json()["code"] == "code_incorrect"


def test_email_is_limited_to_twenty_failures_a_day(request_code, verify, mailbox):
    for _ in range(4):
        request_code()
        for _ in range(5):
            verify(get_incorrect_code(mailbox.get_code(EMAIL)))
    request_code()

    response = verify(mailbox.get_code(EMAIL))

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 23 * 3600


def test_requests_are_limited_per_email(request_code):
    assert [request_code().status_code for _ in range(6)] == [204] * 5 + [429]


def test_requests_are_limited_per_client(request_code, settings):
    settings.code_requests_per_client_per_hour = 2

    statuses = [request_code(f"angler{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_known_and_unknown_emails_get_the_same_reply(phone, request_code):
    known, unknown = request_code(), request_code("unknown@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_email_is_normalised(request_code, verify, mailbox):
    request_code(" Angler@EXAMPLE.com ")

    assert verify(mailbox.get_code(EMAIL), "ANGLER@example.com").json()["email"] == EMAIL


@pytest.mark.parametrize("email", ["", "angler", "a@example.com\r\nBcc: b@example.com", "é@a.com"])
def test_invalid_email_names_the_field(request_code, email):
    response = request_code(email)

    assert response.status_code == 422
    assert "body.email" in response.json()["detail"]


def test_mail_outage_gives_503(request_code, settings):
    settings.smtp_port = find_free_port()

    response = request_code()

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_mail_outage_leaves_the_earlier_code_valid(code, request_code, verify, settings):
    settings.smtp_host = None
    request_code()

    assert verify(code).status_code == 200


@pytest.mark.parametrize(("smtp_reply", "expected_status"), [("550 No", 422), ("451 Later", 503)])
def test_refused_recipient_is_reported(request_code, mailbox, smtp_reply, expected_status):
    mailbox.recipient_reply = smtp_reply

    assert request_code().status_code == expected_status


def test_mail_is_not_sent_in_clear_text_when_starttls_is_required(request_code, settings, mailbox):
    settings.smtp_security = "starttls"

    assert request_code().status_code == 503
    assert mailbox.messages == []


def test_job_deletes_expired_codes(code, database, settings):
    delete_expired_data(database, settings, datetime.now(UTC) + timedelta(minutes=11))

    with database.read() as session:
        assert session.scalars(select(EmailCode)).all() == []
