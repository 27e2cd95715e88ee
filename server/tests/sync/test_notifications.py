from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.phone import create_location


@contextmanager
def subscribe(phone):
    with phone.client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_text(phone.token)
        websocket.receive_text()
        yield websocket


def get_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as error:
        websocket.receive_text()
    return error.value.code


def test_push_notifies_the_other_phone(phone, sign_in):
    with subscribe(sign_in()) as websocket:
        phone.push(location=[create_location()])

        assert websocket.receive_text() == "changed"


def test_sign_out_closes_the_socket(phone):
    with subscribe(phone) as websocket:
        phone.request("POST", "/auth/sign-out")

        assert get_close_code(websocket) == 4401


def test_push_notifies_neither_its_sender_nor_another_account(phone, sign_in):
    other_account = sign_in("other@example.com")
    with subscribe(phone) as websocket:
        phone.push(location=[create_location()])
        other_account.push(location=[create_location()])
        phone.request("POST", "/auth/sign-out")

        assert get_close_code(websocket) == 4401


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_text("invalid")

        assert get_close_code(websocket) == 4401
