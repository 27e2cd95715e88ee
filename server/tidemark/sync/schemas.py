"""Request and reply bodies of /sync."""

from typing import TYPE_CHECKING, Annotated, Any, Literal

from pydantic import BaseModel, ConfigDict, Field, SkipValidation, create_model, model_validator

from tidemark.body_limits import MEGABYTE
from tidemark.schemas import ApiModel
from tidemark.sync.records import RECORD_SCHEMAS, Tombstone

MAX_PAGE_RECORDS = 500
MAX_PAGE_BYTES = 8 * MEGABYTE
# Leaves room for the envelope, the rejections and the missing photo ids.
MAX_PAGE_RECORD_BYTES = 6 * MEGABYTE
MAX_MISSING_PHOTO_IDS = 40_000
# Bounds the validation errors, one per key, that a malformed record set can generate.
MAX_RECORD_TYPES = 100

TypeName = Annotated[str, Field(max_length=50)]
Cursor = Annotated[str, Field(pattern=r"^[0-9a-f]{32}\.[0-9]{1,15}$")]
JsonRecordSet = dict[str, list[dict[str, Any]]]


class OpenRecordSet(BaseModel):
    """Keeps types that this server does not know, so that each record can be rejected."""

    model_config = ConfigDict(extra="allow")
    __pydantic_extra__: dict[TypeName, list[Any]] = Field(init=False)

    @model_validator(mode="before")
    @classmethod
    def limit_type_count(cls, value: object) -> object:
        if isinstance(value, dict) and len(value) > MAX_RECORD_TYPES:
            raise ValueError(f"A page is limited to {MAX_RECORD_TYPES} record types.")
        return value


if TYPE_CHECKING:
    RecordSet = OpenRecordSet
else:
    # The schemas document each list. Validation is per record, so that one blocks no other.
    RecordSet = create_model(
        "RecordSet",
        __base__=OpenRecordSet,
        __doc__="Records and tombstones, grouped by type.",
        **{
            record_type: (list[SkipValidation[schema | Tombstone]], Field(default_factory=list))
            for record_type, schema in RECORD_SCHEMAS.items()
        },
    )


class PushRequest(ApiModel):
    since: Cursor | None = Field(default=None, description="The phone's current cursor.")
    records: RecordSet


class Rejection(ApiModel):
    type: str
    index: int = Field(description="The record's index in the pushed list of its type.")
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
