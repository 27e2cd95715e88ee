import shutil
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.mailbox import Mailbox

pytestmark = [
    pytest.mark.skipif(not shutil.which("openssl"), reason="Needs openssl."),
    # aiosmtpd does not recognise implicit TLS as TLS.
    pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS"),
]


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in the same file."""
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    options = "-x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(
        ["openssl", "req", *options.split(), "-keyout", path, "-out", path],
        check=True,
        capture_output=True,
    )
    return path


@pytest.fixture(params=["starttls", "tls"])
def secure_mailbox(request, settings, certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    tls_options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }[request.param]

    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"tidemark", b"correct"), handled=False)

    with Mailbox(authenticator=authenticate, auth_required=True, **tls_options) as mailbox:
        settings.smtp_host, settings.smtp_port = "127.0.0.1", mailbox.port
        settings.smtp_security = request.param
        settings.smtp_username, settings.smtp_password = "tidemark", SecretStr("correct")
        yield mailbox


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


def request_code(client):
    return client.post("/auth/request-code", json={"email": "angler@example.com"})


def test_code_is_sent_over_tls_with_a_login(client, secure_mailbox, trusted_certificate):
    request_code(client)

    assert len(secure_mailbox.messages) == 1


def test_incorrect_password_gives_503(client, settings, secure_mailbox, trusted_certificate):
    settings.smtp_password = SecretStr("incorrect")

    assert request_code(client).status_code == 503


def test_untrusted_certificate_gives_503(client, secure_mailbox):
    assert request_code(client).status_code == 503
