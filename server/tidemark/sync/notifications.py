"""The WebSocket that tells an account's other phones to pull."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Annotated

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from starlette.requests import HTTPConnection

from tidemark.auth.tokens import Caller, InvalidTokenError, authenticate_token
from tidemark.database import get_database
from tidemark.settings import get_settings

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
MAX_MESSAGE_BYTES = 4096

router = APIRouter()


class Notifier:
    """Wakes the open sockets of a user. Use it only on the event loop."""

    def __init__(self) -> None:
        self._subscriptions: dict[str, dict[asyncio.Event, str]] = {}

    @contextmanager
    def subscribe(self, caller: Caller) -> Iterator[asyncio.Event]:
        event = asyncio.Event()
        login_ids = self._subscriptions.setdefault(caller.user_id, {})
        login_ids[event] = caller.login_id
        try:
            yield event
        finally:
            del login_ids[event]
            if not login_ids:
                del self._subscriptions[caller.user_id]

    async def notify_user(self, user_id: str, excluded_login_id: str | None = None) -> None:
        for event, login_id in self._subscriptions.get(user_id, {}).items():
            if login_id != excluded_login_id:
                event.set()


async def provide_notifier(connection: HTTPConnection) -> Notifier:
    notifier: Notifier = connection.app.state.notifier
    return notifier


NotifierDependency = Annotated[Notifier, Depends(provide_notifier)]


async def authenticate_socket(websocket: WebSocket, token: str) -> Caller:
    return await run_in_threadpool(
        authenticate_token, get_database(websocket), get_settings(websocket), token
    )


async def forward_notifications(websocket: WebSocket, token: str, event: asyncio.Event) -> None:
    """Send "changed" each time `event` is set, until the phone sends a frame or disconnects."""
    receive_task = asyncio.create_task(websocket.receive())
    receive_task.add_done_callback(lambda _task: event.set())
    try:
        # The first message covers changes made before the subscription began.
        while not receive_task.done():
            await websocket.send_text("changed")
            await event.wait()
            event.clear()
            await authenticate_socket(websocket, token)
    finally:
        receive_task.cancel()


@router.websocket("/sync/notifications")
async def stream_notifications(websocket: WebSocket, notifier: NotifierDependency) -> None:
    """The phone sends its token as the first frame, which keeps it out of URLs and proxy logs."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        token = message.get("text") or ""
        with notifier.subscribe(await authenticate_socket(websocket, token)) as event:
            await forward_notifications(websocket, token, event)
    except (InvalidTokenError, TimeoutError):
        # Closing raises if the phone has already disconnected.
        with suppress(RuntimeError, WebSocketDisconnect):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
    except WebSocketDisconnect:
        pass
