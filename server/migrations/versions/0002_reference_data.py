"""Reference data"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "coastline",
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("bounds", sa.JSON(), nullable=False),
        sa.Column("polygon", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coastline")),
    )
    with op.batch_alter_table("coastline", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_coastline_source"), ["source"], unique=False)

    op.create_table(
        "emergency_contacts",
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("organisation", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("source_url", sa.String(), nullable=True),
        sa.Column("confidence", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_contacts")),
    )
    op.create_table(
        "knots",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("line", sa.String(), nullable=True),
        sa.Column("purpose", sa.String(), nullable=False),
        sa.Column("tags", sa.JSON(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("steps", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_knots")),
    )
    op.create_table(
        "ramps",
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("locality", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("facilities", sa.JSON(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ramps")),
    )
    with op.batch_alter_table("ramps", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_ramps_source"), ["source"], unique=False)

    op.create_table(
        "seed_states",
        sa.Column("type_name", sa.String(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("content_hash", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("type_name", "record_id", name=op.f("pk_seed_states")),
    )
    op.create_table(
        "species",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("common_name", sa.String(), nullable=False),
        sa.Column("scientific_name", sa.String(), nullable=False),
        sa.Column("other_names", sa.JSON(), nullable=False),
        sa.Column("habitats", sa.JSON(), nullable=False),
        sa.Column("id_notes", sa.String(), nullable=False),
        sa.Column("look_alikes", sa.JSON(), nullable=False),
        sa.Column("warnings", sa.JSON(), nullable=False),
        sa.Column("no_take", sa.JSON(), nullable=False),
        sa.Column("links", sa.JSON(), nullable=False),
        sa.Column("image_url", sa.String(), nullable=True),
        sa.Column("region_codes", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_species")),
    )
    op.create_table(
        "tide_stations",
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("datum_offset_m", sa.Double(), nullable=False),
        sa.Column("is_datum_estimated", sa.Boolean(), nullable=False),
        sa.Column("attribution", sa.String(), nullable=False),
        sa.Column("constituents", sa.JSON(), nullable=False),
        sa.Column("offsets", sa.JSON(none_as_null=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tide_stations")),
    )
    with op.batch_alter_table("tide_stations", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_tide_stations_lat"), ["lat"], unique=False)

    op.create_table(
        "uploaded_images",
        sa.Column("content_hash", sa.String(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("content_hash", name=op.f("pk_uploaded_images")),
    )
    op.create_table(
        "zone_coverage",
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("bounds", sa.JSON(), nullable=False),
        sa.Column("polygon", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zone_coverage")),
    )
    with op.batch_alter_table("zone_coverage", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_zone_coverage_source"), ["source"], unique=False)

    op.create_table(
        "zones",
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("zone_type", sa.String(), nullable=False),
        sa.Column("rules", sa.String(), nullable=False),
        sa.Column("rules_url", sa.String(), nullable=True),
        sa.Column("source_date", sa.String(), nullable=False),
        sa.Column("bounds", sa.JSON(), nullable=False),
        sa.Column("polygon", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zones")),
    )
    with op.batch_alter_table("zones", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_zones_source"), ["source"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("zones", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_zones_source"))

    op.drop_table("zones")
    with op.batch_alter_table("zone_coverage", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_zone_coverage_source"))

    op.drop_table("zone_coverage")
    op.drop_table("uploaded_images")
    with op.batch_alter_table("tide_stations", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_tide_stations_lat"))

    op.drop_table("tide_stations")
    op.drop_table("species")
    op.drop_table("seed_states")
    with op.batch_alter_table("ramps", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_ramps_source"))

    op.drop_table("ramps")
    op.drop_table("knots")
    op.drop_table("emergency_contacts")
    with op.batch_alter_table("coastline", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_coastline_source"))

    op.drop_table("coastline")
