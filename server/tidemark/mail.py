"""Sends mail through the operator's SMTP server."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from tidemark.errors import ApiError
from tidemark.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_FAILURE_CODE = 500

logger = logging.getLogger(__name__)


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    """Deliver a plain-text message; raise 503 on an outage and 422 for a refused recipient."""
    unavailable_error = ApiError(503, "mail_unavailable", "The mail server is unavailable.")
    if settings.smtp_host is None:
        logger.error("Cannot send mail: TIDEMARK_SMTP_HOST is not set")
        raise unavailable_error

    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.smtp_sender)[1].split("@")[-1])
    message.set_content(body)
    try:
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        smtp_code = error.recipients[0].code
        logger.warning("The SMTP server refused a recipient with code %d", smtp_code)
        if smtp_code < FIRST_PERMANENT_FAILURE_CODE:
            raise unavailable_error from error
        raise ApiError(422, "email_refused", "email: The mail server refused it.") from error
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("Cannot send mail: %r", error)
        raise unavailable_error from error
