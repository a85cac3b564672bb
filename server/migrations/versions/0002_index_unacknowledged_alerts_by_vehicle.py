"""Index unacknowledged alerts by vehicle"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_alerts_vehicle_unacknowledged",
        "alerts",
        ["vehicle_id", "recorded_at"],
        postgresql_include=["id", "raised_at", "severity"],
        postgresql_where=sa.text("acknowledged_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_alerts_vehicle_unacknowledged", table_name="alerts")
