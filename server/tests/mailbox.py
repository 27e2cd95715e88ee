"""A real SMTP server on loopback that keeps what it receives."""

import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class Mailbox:
    def __init__(self, **smtp_options):
        self.messages = []
        self.recipient_reply = "250 OK"
        self.port = find_free_port()
        self._controller = Controller(self, hostname="127.0.0.1", port=self.port, **smtp_options)

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *exception_info):
        self._controller.stop()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_code(self, email):
        """Return the code in the latest message to `email`."""
        message = [message for message in self.messages if message["To"] == email][-1]
        return re.search(r"\d{6}", message.get_content()).group()
