"""User preferences"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("users", sa.Column("units", sa.String(), nullable=True))
    op.add_column("users", sa.Column("region_code", sa.String(), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "region_code")
    op.drop_column("users", "units")
