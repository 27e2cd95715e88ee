import pytest

from tidemark.admin.views import RECORD_VIEWS
from tidemark.reference.registry import REFERENCE_TYPES

MAINTAINER_EMAIL = "maintainer@example.com"


def is_signed_in(client):
    return client.get("/admin/ramp/list").url.path == "/admin/ramp/list"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/admin/"),
        ("POST", "/admin/ramp/create"),
        ("DELETE", "/admin/ramp/delete?pks=1"),
        ("POST", "/admin/imports"),
    ],
)
def test_every_page_needs_a_sign_in(browser, method, path):
    response = browser.request(method, path, follow_redirects=False)

    assert response.headers["Location"].endswith("/admin/login")


def test_a_maintainer_signs_in_with_the_emailed_code(maintainer):
    assert is_signed_in(maintainer)


def test_another_address_gets_the_same_page_and_no_mail(browser, mailbox):
    response = browser.post("/admin/login", data={"email": "angler@example.com"})

    assert "a six-digit code is on its way" in response.text
    assert mailbox.messages == []


def test_a_code_for_the_app_does_not_open_the_back_office(browser, mailbox):
    browser.post("/auth/request-code", json={"email": MAINTAINER_EMAIL})
    code = mailbox.get_code(MAINTAINER_EMAIL)

    response = browser.post("/admin/login", data={"email": MAINTAINER_EMAIL, "code": code})

    assert "That code is wrong or has expired" in response.text
    assert not is_signed_in(browser)


def test_removal_from_the_setting_ends_a_session(maintainer, settings):
    settings.maintainer_emails = []

    assert not is_signed_in(maintainer)


def test_signing_out_ends_a_session(maintainer):
    maintainer.get("/admin/logout")

    assert not is_signed_in(maintainer)


def test_there_is_a_page_for_each_reference_type_and_no_other_table():
    assert {view.model for view in RECORD_VIEWS} == {type_.model for type_ in REFERENCE_TYPES}
