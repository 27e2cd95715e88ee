from collections import defaultdict

import pytest
from bs4 import BeautifulSoup

from tidemark.admin import views
from tidemark.reference.seeding import SEED_DIRECTORY, SEED_FILES, apply_seed, parse_records


def read_form_values(html):
    """Return what a browser submits for the untouched form."""
    values = defaultdict(list)
    for control in BeautifulSoup(html, "html.parser").select("form [name]:not([type=file])"):
        if control.name == "textarea":
            values[control["name"]].append(control.text.removeprefix("\r\n"))
        elif control.name == "select":
            option = control.select_one("[selected]") or control.option
            values[control["name"]].append(option["value"])
        elif control["type"] != "checkbox" or control.has_attr("checked"):
            values[control["name"]].append(control["value"])
    return dict(values)


@pytest.mark.parametrize(
    "view",
    [
        views.SpeciesView,
        views.KnotView,
        views.EmergencyContactView,
        views.TideStationView,
        views.CoastlineView,
    ],
)
def test_saving_an_untouched_form_changes_nothing(maintainer, database, view):
    reference_type = view.reference_type
    seed = parse_records(reference_type, (SEED_DIRECTORY / SEED_FILES[reference_type]).read_bytes())
    largest_record = max(seed, key=lambda record: len(record.model_dump_json()))
    with database.write() as session:
        apply_seed(session, reference_type, [largest_record])
    expected = maintainer.get(f"/reference/{reference_type.name}").json()
    url = f"/admin/{view.identity}/edit/{largest_record.id}"

    response = maintainer.post(url, data=read_form_values(maintainer.get(url).text))

    assert "Saved." in response.text
    assert maintainer.get(f"/reference/{reference_type.name}").json() == expected
