"""Request and reply bodies of /sync."""

from typing import TYPE_CHECKING, Annotated, Any, Literal

from pydantic import Field, SkipValidation, create_model, field_validator

from tidemark.body_limits import MEGABYTE
from tidemark.schemas import ApiModel
from tidemark.sync.records import RECORD_SCHEMAS, Tombstone

MAX_PAGE_RECORDS = 500
MAX_PAGE_BYTES = 8 * MEGABYTE
# Leaves room for the envelope, the rejections and the missing photo ids.
MAX_PAGE_RECORD_BYTES = 6 * MEGABYTE
MAX_MISSING_PHOTO_IDS = 40_000
# These bound the validation errors that a malformed push can generate.
MAX_RECORD_TYPES = 100
MAX_FIELDS = 100

Identifier = Annotated[str, Field(max_length=50)]
Cursor = Annotated[str, Field(pattern=r"^[0-9a-f]{32}\.[0-9]{1,15}$")]
JsonRecordSet = dict[str, list[dict[str, Any]]]


if TYPE_CHECKING:
    RecordSet = JsonRecordSet
else:
    RecordSet = create_model(
        "RecordSet",
        __doc__="Records and tombstones, grouped by type.",
        **{
            record_type: (list[schema | Tombstone], Field(default_factory=list))
            for record_type, schema in RECORD_SCHEMAS.items()
        },
    )


class RecordTable(ApiModel):
    """Records of one type. Each is validated alone, against that type's schema in `RecordSet`."""

    fields: list[Identifier] = Field(
        max_length=MAX_FIELDS, description="Every field of the schema, in any order."
    )
    rows: list[SkipValidation[list[Any]]] = Field(
        description="The values of each record, in the order of `fields`. "
        "A tombstone has null for all but `id`, `updatedAt` and `deleted`."
    )


class PushRequest(ApiModel):
    since: Cursor | None = Field(default=None, description="The phone's current cursor.")
    records: dict[Identifier, RecordTable] = Field(description="By record type.")

    @field_validator("records", mode="before")
    @classmethod
    def limit_type_count(cls, value: object) -> object:
        if isinstance(value, dict) and len(value) > MAX_RECORD_TYPES:
            raise ValueError(f"A page is limited to {MAX_RECORD_TYPES} record types.")
        return value


class Rejection(ApiModel):
    type: str
    index: int = Field(description="The record's index in the pushed rows of its type.")
    code: Literal["invalid", "storage_full", "deferred"] = Field(
        description="`deferred`: the winning copy did not fit in this reply; push it again."
    )
    detail: str


class SyncReply(ApiModel):
    epoch: str = Field(description="Changes when the server is restored from a backup.")
    server_time: str


class PushReply(SyncReply):
    """A pushed record that is in neither `winners` nor `rejections` was stored."""

    cursor: Cursor | None = Field(
        description="Advanced past this push if `since` was current, and otherwise `since`."
    )
    winners: RecordSet = Field(description="The server's copy of each record that lost.")
    rejections: list[Rejection]


class PullReply(SyncReply):
    cursor: Cursor
    records: RecordSet
    remaining_count: int = Field(description="The number of changes after this page.")
    missing_photo_ids: list[str] = Field(
        description="Live photos whose file the server lacks. Filled on the last page only."
    )
    renewed_token: str | None = Field(description="Replaces the bearer token when present.")
