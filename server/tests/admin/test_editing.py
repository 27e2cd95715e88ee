import io

import pytest
from PIL import Image

RAMP = {
    "region_code": "AU-QLD",
    "name": "Test ramp",
    "lat": "-27.5",
    "lon": "153.25",
} | dict.fromkeys(["locality", "facilities", "notes", "source"], "")
SPECIES = {"common_name": "Test fish", "scientific_name": "", "id_notes": ""}
WARNINGS = {
    "warnings-0-kind": "venomous",
    "warnings-0-text": "Spines",
    "warnings-1-kind": "handling",
    "warnings-1-text": "Teeth",
    "warnings-1-is_removed": "y",
    "warnings-2-kind": "",
    "warnings-2-text": "",
}


def list_records(client, type_name):
    return client.get(f"/reference/{type_name}").json()["records"]


def encode_png(size):
    output = io.BytesIO()
    Image.new("RGB", size, "blue").save(output, "PNG")
    return output.getvalue()


@pytest.fixture
def ramp_id(maintainer):
    maintainer.post("/admin/ramp/create", data=RAMP)
    return list_records(maintainer, "ramps")[0]["id"]


def test_an_edit_reaches_the_api(maintainer, ramp_id):
    changes = {"lat": "27° 24′ S", "facilities": "Toilets\r\n\r\nPontoon"}

    maintainer.post(f"/admin/ramp/edit/{ramp_id}", data=RAMP | changes)

    [ramp] = list_records(maintainer, "ramps")
    assert (ramp["lat"], ramp["facilities"]) == (-27.4, ["Toilets", "Pontoon"])


def test_an_invalid_value_is_explained_and_not_saved(maintainer, ramp_id):
    response = maintainer.post(f"/admin/ramp/edit/{ramp_id}", data=RAMP | {"lat": "95"})

    assert "Latitude must be between −90 and 90" in response.text
    assert list_records(maintainer, "ramps")[0]["lat"] == -27.5


def test_a_deletion_reaches_the_api(maintainer, ramp_id):
    maintainer.delete("/admin/ramp/delete", params={"pks": ramp_id})

    assert list_records(maintainer, "ramps") == []


@pytest.mark.parametrize(("term", "is_found"), [("TEST", True), ("%", False), ("_", False)])
def test_search_matches_text_literally(maintainer, ramp_id, term, is_found):
    page = maintainer.get("/admin/ramp/list", params={"search": term}).text

    assert ("Test ramp" in page) == is_found


def test_markup_in_a_record_stays_text(maintainer):
    maintainer.post("/admin/ramp/create", data=RAMP | {"name": "<b>Bold</b>"})

    assert "&lt;b&gt;Bold" in maintainer.get("/admin/ramp/list").text


def test_removed_and_blank_entries_are_left_out(maintainer):
    maintainer.post("/admin/species/create", data=SPECIES | WARNINGS)

    [species] = list_records(maintainer, "species")
    assert species["warnings"] == [{"kind": "venomous", "text": "Spines"}]


def test_an_incomplete_entry_is_named(maintainer):
    response = maintainer.post(
        "/admin/species/create", data=SPECIES | WARNINGS | {"warnings-0-text": ""}
    )

    assert "Entry 1, text: This is required." in response.text


def test_an_uploaded_picture_is_scaled_and_served(maintainer):
    files = {"image_url": ("fish.png", encode_png((3200, 1600)))}

    maintainer.post("/admin/species/create", data=SPECIES, files=files)

    [species] = list_records(maintainer, "species")
    picture = Image.open(io.BytesIO(maintainer.get(species["imageUrl"]).content))
    assert (picture.format, picture.size) == ("WEBP", (1600, 800))


def test_a_knot_step_takes_a_picture(maintainer):
    knot = {
        "name": "Test knot",
        "category": "boating",
        "purpose": "",
        "order": "1",
        "steps-0-text": "Loop",
    }

    maintainer.post(
        "/admin/knot/create", data=knot, files={"steps-0-image_url": ("a.png", encode_png((4, 4)))}
    )

    [step] = list_records(maintainer, "knots")[0]["steps"]
    assert step["imageUrl"].startswith("/reference/images/uploads/")


def test_a_file_that_is_no_picture_is_refused(maintainer):
    files = {"image_url": ("fish.png", b"not a picture")}

    response = maintainer.post("/admin/species/create", data=SPECIES, files=files)

    assert "not a JPEG, PNG or WebP picture" in response.text
    assert list_records(maintainer, "species") == []
