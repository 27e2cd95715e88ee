"""Request body limits. FastAPI's own `max_body_size` refuses without naming the limit."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tidemark.errors import ApiError

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Raises 413 once the declared or received body size passes the limit for its path prefix."""

    def __init__(self, app: ASGIApp, max_bytes_by_prefix: dict[str, int]) -> None:
        self.app = app
        self.max_bytes_by_prefix = max_bytes_by_prefix

    def get_max_bytes(self, path: str) -> int:
        for prefix, max_bytes in self.max_bytes_by_prefix.items():
            if path.startswith(prefix):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = self.get_max_bytes(scope["path"])
        received_bytes = 0

        def enforce_limit(byte_count: int) -> None:
            if byte_count > max_bytes:
                megabytes, kilobytes = max_bytes // MEGABYTE, max_bytes // 1024
                limit = f"{megabytes} MB" if megabytes else f"{kilobytes} KB"
                raise ApiError(413, "body_too_large", f"The request body exceeds {limit}.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            enforce_limit(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            enforce_limit(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
