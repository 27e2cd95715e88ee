import pytest
from fastapi.testclient import TestClient

MAINTAINER_EMAIL = "maintainer@example.com"


@pytest.fixture
def browser(app, settings, mailbox):
    """A client that is not signed in. Only MAINTAINER_EMAIL may sign in."""
    settings.maintainer_emails = ["Maintainer@Example.com"]
    with TestClient(app, base_url="https://testserver") as client:
        yield client


@pytest.fixture
def maintainer(browser, mailbox):
    browser.post("/admin/login", data={"email": MAINTAINER_EMAIL})
    code = mailbox.get_code(MAINTAINER_EMAIL)
    browser.post("/admin/login", data={"email": MAINTAINER_EMAIL, "code": code})
    return browser
