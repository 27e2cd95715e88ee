"""Logging that omits query strings, because they can hold positions."""

import logging
import re

QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]*")


class QueryStringRedactingFormatter(logging.Formatter):
    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return QUERY_STRING_PATTERN.sub("", super().formatMessage(record))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(QueryStringRedactingFormatter("%(asctime)s %(levelname)s %(message)s"))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    for logger_name in ("tidemark", "uvicorn"):
        logging.getLogger(logger_name).setLevel(logging.INFO)
