"""Derive fleet totals and shared days from daily totals"""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"

ADD_TO_FLEET_TOTALS = """
    INSERT INTO fleet_totals AS stored (
        workspace_id, day, backend_pid, trip_day_count, distance_km, driving_s, idle_s, long_idle_s,
        trip_count, alert_count, harsh_brake_count, harsh_accel_count, speeding_count,
        critical_speeding_count
    )
    SELECT
        workspace_id, day, pg_backend_pid(), {factor} * count(first_start_at),
        {factor} * sum(distance_km), {factor} * sum(driving_s), {factor} * sum(idle_s),
        {factor} * sum(long_idle_s), {factor} * sum(trip_count), {factor} * sum(alert_count),
        {factor} * sum(harsh_brake_count), {factor} * sum(harsh_accel_count),
        {factor} * sum(speeding_count), {factor} * sum(critical_speeding_count)
    FROM {table}
    GROUP BY workspace_id, day
    ON CONFLICT (workspace_id, day, backend_pid) DO UPDATE SET
        trip_day_count = stored.trip_day_count + excluded.trip_day_count,
        distance_km = stored.distance_km + excluded.distance_km,
        driving_s = stored.driving_s + excluded.driving_s,
        idle_s = stored.idle_s + excluded.idle_s,
        long_idle_s = stored.long_idle_s + excluded.long_idle_s,
        trip_count = stored.trip_count + excluded.trip_count,
        alert_count = stored.alert_count + excluded.alert_count,
        harsh_brake_count = stored.harsh_brake_count + excluded.harsh_brake_count,
        harsh_accel_count = stored.harsh_accel_count + excluded.harsh_accel_count,
        speeding_count = stored.speeding_count + excluded.speeding_count,
        critical_speeding_count = stored.critical_speeding_count + excluded.critical_speeding_count
"""

CREATE_FLEET_TOTAL_TRIGGERS = f"""
    CREATE FUNCTION add_to_fleet_totals() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        factor integer := TG_ARGV[0];
    BEGIN
        {ADD_TO_FLEET_TOTALS.format(table="changed_rows", factor="factor")};
        RETURN NULL;
    END $$;

    CREATE TRIGGER add_inserted_rows AFTER INSERT ON daily_totals
        REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION add_to_fleet_totals('1');
    CREATE TRIGGER add_updated_rows AFTER UPDATE ON daily_totals
        REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION add_to_fleet_totals('1');
    CREATE TRIGGER subtract_replaced_rows AFTER UPDATE ON daily_totals
        REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION add_to_fleet_totals('-1');
    CREATE TRIGGER subtract_deleted_rows AFTER DELETE ON daily_totals
        REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION add_to_fleet_totals('-1');
"""

MARK_SHARED_DAYS = """
    UPDATE daily_totals SET is_shared_day = true
    WHERE (vehicle_id, day) IN (
        SELECT vehicle_id, day FROM daily_totals GROUP BY vehicle_id, day HAVING count(*) > 1
    )
"""

CREATE_SHARED_DAY_TRIGGER = """
    CREATE FUNCTION mark_shared_day() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF count(*) > 1 FROM daily_totals WHERE vehicle_id = NEW.vehicle_id AND day = NEW.day THEN
            UPDATE daily_totals SET is_shared_day = true
            WHERE vehicle_id = NEW.vehicle_id AND day = NEW.day;
        END IF;
        RETURN NULL;
    END $$;

    CREATE TRIGGER mark_shared_day AFTER INSERT ON daily_totals
        FOR EACH ROW EXECUTE FUNCTION mark_shared_day();
"""


def upgrade() -> None:
    # This also locks daily_totals until the triggers exist.
    op.add_column(
        "daily_totals",
        sa.Column("is_shared_day", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.execute(MARK_SHARED_DAYS)
    op.execute(CREATE_SHARED_DAY_TRIGGER)
    op.create_index(
        "ix_daily_totals_shared_day",
        "daily_totals",
        ["workspace_id", "day"],
        postgresql_where=sa.text("is_shared_day"),
    )

    op.create_table(
        "fleet_totals",
        sa.Column("workspace_id", sa.Uuid(), sa.ForeignKey("workspaces.id"), primary_key=True),
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("backend_pid", sa.Integer(), primary_key=True),
        sa.Column("trip_day_count", sa.Integer(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("driving_s", sa.Double(), nullable=False),
        sa.Column("idle_s", sa.Double(), nullable=False),
        sa.Column("long_idle_s", sa.Double(), nullable=False),
        sa.Column("trip_count", sa.Integer(), nullable=False),
        sa.Column("alert_count", sa.Integer(), nullable=False),
        sa.Column("harsh_brake_count", sa.Integer(), nullable=False),
        sa.Column("harsh_accel_count", sa.Integer(), nullable=False),
        sa.Column("speeding_count", sa.Integer(), nullable=False),
        sa.Column("critical_speeding_count", sa.Integer(), nullable=False),
    )
    op.execute(ADD_TO_FLEET_TOTALS.format(table="daily_totals", factor=1))
    op.execute(CREATE_FLEET_TOTAL_TRIGGERS)


def downgrade() -> None:
    op.execute("DROP FUNCTION add_to_fleet_totals, mark_shared_day CASCADE")
    op.drop_table("fleet_totals")
    op.drop_column("daily_totals", "is_shared_day")
