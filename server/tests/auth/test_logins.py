from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import func, select

from tests.database_files import read_database_files
from tests.phone import Phone, create_location
from tidemark.auth.tokens import TOKEN_LIFETIME
from tidemark.database import Base
from tidemark.sync.models import CONTENT_TABLES

PHOTO_PATH = "/photos/00000000-0000-0000-0000-000000000000"


def reissue_token(phone, secret, expires_in):
    claims = jwt.decode(phone.token, options={"verify_signature": False})
    token = jwt.encode(
        {**claims, "exp": datetime.now(UTC) + expires_in}, jwt.Key.load(secret, "HS256")
    )
    return Phone(phone.client, token)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("POST", "/sync"),
        ("POST", "/photos"),
        ("GET", PHOTO_PATH),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/account"),
    ],
)
def test_route_needs_a_valid_token(client, method, path, headers):
    response = client.request(method, path, headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_token_signed_with_another_secret_is_refused(phone):
    assert reissue_token(phone, "x" * 32, TOKEN_LIFETIME).request("GET", "/sync").status_code == 401


def test_expired_token_is_refused(phone, settings):
    expired = reissue_token(phone, settings.secret.get_secret_value(), timedelta(seconds=-1))

    assert expired.request("GET", "/sync").status_code == 401


def test_recent_token_is_not_renewed(phone):
    assert phone.pull()["renewedToken"] is None


def test_old_token_is_renewed_and_stays_valid(phone, settings):
    old = reissue_token(phone, settings.secret.get_secret_value(), timedelta(days=1))

    renewed = Phone(phone.client, old.pull()["renewedToken"])

    assert renewed.pull()["renewedToken"] is None
    assert old.request("GET", "/sync").status_code == 200


def test_sign_out_revokes_only_that_phone(phone, sign_in):
    other_phone = sign_in()

    phone.request("POST", "/auth/sign-out")

    assert phone.request("GET", "/sync").status_code == 401
    assert other_phone.request("GET", "/sync").status_code == 200


def test_account_deletion_revokes_every_phone(phone, sign_in):
    sign_in().request("DELETE", "/account")

    assert phone.request("GET", "/sync").status_code == 401


def test_account_deletion_erases_rows_and_files(phone, database, settings):
    phone.push(location=[create_location()])
    phone.add_photo()

    phone.request("DELETE", "/account")

    tables = [Base.metadata.tables[name] for name in ("users", "logins", "record_versions")]
    with database.read() as session:
        for table in [*tables, *CONTENT_TABLES.values()]:
            assert session.scalar(select(func.count()).select_from(table)) == 0
    assert list(settings.photo_directory.iterdir()) == []


def test_account_deletion_leaves_no_content_in_the_database_files(phone, settings):
    phone.push(location=[create_location(name="Secret ledge")])

    phone.request("DELETE", "/account")

    assert b"Secret ledge" not in read_database_files(settings)


def test_account_deletion_keeps_other_accounts(phone, sign_in):
    photo = phone.add_photo()

    sign_in("other@example.com").request("DELETE", "/account")

    assert phone.download(photo).status_code == 200
