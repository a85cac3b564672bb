"""Roll up daily totals

The tables start empty. Every stored day is pending, so the worker fills them.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0004"
down_revision: str | None = "0003"

# Each change to daily_totals inserts a row of fleet_totals, or assigns to its distance_km.
CREATE_PENDING_DAY_TRIGGER = """
    CREATE FUNCTION mark_pending_day() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        NEW.is_rolled_up := false;
        RETURN NEW;
    END $$;

    CREATE TRIGGER mark_pending_day BEFORE UPDATE OF distance_km ON fleet_totals
        FOR EACH ROW WHEN (OLD.is_rolled_up) EXECUTE FUNCTION mark_pending_day();
"""


def upgrade() -> None:
    op.add_column(
        "fleet_totals",
        sa.Column("is_rolled_up", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.execute(CREATE_PENDING_DAY_TRIGGER)
    op.create_table(
        "vehicle_rollups",
        sa.Column("workspace_id", sa.Uuid(), primary_key=True),
        sa.Column("first_day", sa.Date(), primary_key=True),
        sa.Column("last_day", sa.Date(), primary_key=True),
        sa.Column("vehicle_id", sa.Uuid(), primary_key=True),
        sa.Column("first_start_at", sa.DateTime(timezone=True)),
        sa.Column("last_stop_at", sa.DateTime(timezone=True)),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("driving_s", sa.Double(), nullable=False),
        sa.Column("idle_s", sa.Double(), nullable=False),
        sa.Column("trip_count", sa.Integer(), nullable=False),
        sa.Column("alert_count", sa.Integer(), nullable=False),
        sa.Column("used_day_count", sa.Integer(), nullable=False),
        sa.Column("min_sort_keys", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("max_sort_keys", postgresql.ARRAY(sa.Double()), nullable=False),
    )
    op.create_table(
        "operator_rollups",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid()),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("long_idle_s", sa.Double(), nullable=False),
        sa.Column("trip_day_count", sa.Integer(), nullable=False),
        sa.Column("harsh_brake_count", sa.Integer(), nullable=False),
        sa.Column("harsh_accel_count", sa.Integer(), nullable=False),
        sa.Column("speeding_count", sa.Integer(), nullable=False),
        sa.Column("critical_speeding_count", sa.Integer(), nullable=False),
    )
    op.create_index(
        "ix_operator_rollups_period",
        "operator_rollups",
        ["workspace_id", "first_day", "last_day", "operator_id"],
    )


def downgrade() -> None:
    op.drop_table("operator_rollups")
    op.drop_table("vehicle_rollups")
    op.execute("DROP FUNCTION mark_pending_day CASCADE")
    op.drop_column("fleet_totals", "is_rolled_up")
