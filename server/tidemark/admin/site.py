"""Mounts the back office at /admin."""

from pathlib import Path

import shapely
from fastapi import FastAPI
from markupsafe import Markup
from sqladmin import Admin
from starlette.staticfiles import StaticFiles

from tidemark.admin.authentication import MaintainerAuthentication
from tidemark.admin.import_view import ImportView
from tidemark.admin.views import RECORD_VIEWS
from tidemark.reference.models import JsonObject

PACKAGE_DIRECTORY = Path(__file__).parent


def draw_outline(polygon: JsonObject) -> Markup:
    """Return a GeoJSON MultiPolygon as an SVG picture."""
    area = shapely.geometry.shape(polygon)
    west, south, east, north = area.bounds
    return Markup(
        '<svg class="outline" role="img" aria-label="Outline" viewBox="{} {} {} {}">'
        '<g transform="scale(1 -1)">{}</g></svg>'
    ).format(west, -north, east - west, north - south, Markup(area.svg()))


def mount_back_office(app: FastAPI) -> None:
    authentication = MaintainerAuthentication(app.state.settings)
    admin = Admin(
        app,
        app.state.database.engine,
        title="Tidemark back office",
        favicon_url="/admin/assets/logo.png",
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        authentication_backend=authentication,
    )
    authentication.templates = admin.templates
    admin.templates.env.filters["outline"] = draw_outline
    # Within the mount, `request.app` is SQLAdmin's own application.
    admin.admin.state = app.state
    admin.admin.mount("/assets", StaticFiles(directory=PACKAGE_DIRECTORY / "static"), "assets")
    for view in (*RECORD_VIEWS, ImportView):
        admin.add_view(view)
