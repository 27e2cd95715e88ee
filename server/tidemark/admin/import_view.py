"""The import page: upload, preview, confirm, and the list of imported sources."""

import secrets
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from cachetools import TTLCache
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqladmin import BaseView, Flash, expose
from sqlalchemy import func, select
from starlette.datastructures import UploadFile
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from tidemark.admin.import_form import ImportForm
from tidemark.database import Database, get_database
from tidemark.errors import describe_validation_errors
from tidemark.reference.imports.features import ImportFileError
from tidemark.reference.imports.options import Dataset, ImportOptions
from tidemark.reference.imports.plan import (
    DATASET_TYPES,
    ImportPlan,
    apply_plan,
    count_source_records,
    delete_source,
)
from tidemark.reference.imports.planner import create_plan

MAX_PENDING_PLANS = 4
PLAN_LIFETIME_SECONDS = 30 * 60


def list_sources(database: Database) -> list[tuple[Dataset, str, int]]:
    """Return each source's data set, name and record count."""
    sources = []
    with database.read() as session:
        for dataset, (reference_type, *_) in DATASET_TYPES.items():
            source_column = reference_type.model.__table__.c.source
            counts = (
                select(source_column, func.count())
                .where(source_column != "")
                .group_by(source_column)
            )
            sources += [(dataset, source, count) for source, count in session.execute(counts)]
    return sources


def plan_upload(database: Database, values: dict[str, Any]) -> tuple[ImportPlan, int]:
    """Return the plan for the submitted form, and the count of the records that it replaces."""
    upload = values.pop("file")
    if not isinstance(upload, UploadFile) or not upload.filename:
        raise ImportFileError("Choose a file.")
    try:
        options = ImportOptions.model_validate(
            {name: value for name, value in values.items() if value}
        )
    except ValidationError as error:
        raise ImportFileError(describe_validation_errors(error.errors())) from None

    with TemporaryDirectory() as directory:
        path = Path(directory, "upload").with_suffix(Path(upload.filename).suffix)
        with path.open("wb") as file:
            shutil.copyfileobj(upload.file, file)
        plan = create_plan(path, options)
    with database.read() as session:
        return plan, count_source_records(session, plan.dataset, plan.source)


def write_plan(database: Database, plan: ImportPlan) -> None:
    with database.write() as session:
        apply_plan(session, plan)


def remove_source(database: Database, dataset: Dataset, source: str) -> None:
    with database.write() as session:
        delete_source(session, dataset, source)


class ImportView(BaseView):
    name = "Import a file"
    icon = "fa-solid fa-file-import"

    def __init__(self) -> None:
        self.pending_plans = TTLCache[str, ImportPlan](MAX_PENDING_PLANS, PLAN_LIFETIME_SECONDS)

    @expose("/imports", methods=["GET", "POST"], identity="imports")
    async def handle_request(self, request: Request) -> Response:
        if request.method == "GET":
            return await self.render_form(request, ImportForm())
        form_data = await request.form()
        if "plan_id" in form_data:
            await self.confirm_plan(request, str(form_data["plan_id"]))
        elif "removed_source" in form_data:
            await self.remove_source(
                request, str(form_data["removed_source"]), str(form_data["dataset"])
            )
        else:
            return await self.preview_upload(request, ImportForm(form_data))
        return RedirectResponse(request.url_for("admin:view-imports"), status_code=303)

    async def render_form(self, request: Request, form: ImportForm, error: str = "") -> Response:
        sources = await run_in_threadpool(list_sources, get_database(request))
        context = {"title": self.name, "form": form, "sources": sources, "error": error}
        return await self.templates.TemplateResponse(
            request, "import_form.html", context, status_code=400 if error else 200
        )

    async def preview_upload(self, request: Request, form: ImportForm) -> Response:
        try:
            plan, replaced_count = await run_in_threadpool(
                plan_upload, get_database(request), form.data
            )
        except ImportFileError as error:
            return await self.render_form(request, form, f"Nothing was imported. {error}")
        plan_id = secrets.token_urlsafe()
        self.pending_plans[plan_id] = plan
        context = {
            "title": "Check the import",
            "plan_id": plan_id,
            "summary": plan.summarize(replaced_count),
            "skipped_rows": plan.skipped_rows,
        }
        return await self.templates.TemplateResponse(request, "import_preview.html", context)

    async def confirm_plan(self, request: Request, plan_id: str) -> None:
        plan = self.pending_plans.pop(plan_id, None)
        if plan is None:
            Flash.error(request, "That preview was used or has expired. Upload the file again.")
            return
        await run_in_threadpool(write_plan, get_database(request), plan)
        Flash.success(request, f"Imported {plan.source}.")

    async def remove_source(self, request: Request, source: str, dataset: str) -> None:
        if dataset in DATASET_TYPES:
            await run_in_threadpool(remove_source, get_database(request), dataset, source)
            Flash.success(request, f"Removed {source}.")
