"""Cursors have the form `<epoch>.<revision>`. Phones treat them as opaque."""

from tidemark.auth.models import User


def encode_cursor(user: User, revision: int) -> str:
    return f"{user.epoch}.{revision}"


def decode_cursor(user: User, cursor: str | None) -> int:
    """Return the revision of `cursor`, or 0 if it is absent or from another epoch."""
    epoch, _, revision = (cursor or "").partition(".")
    return int(revision) if epoch == user.epoch else 0
