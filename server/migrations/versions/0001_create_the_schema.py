"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "districts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("center_x", sa.Double(), nullable=False),
        sa.Column("center_y", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_districts")),
    )
    op.create_index(
        "ix_districts_center",
        "districts",
        [sa.literal_column("point(center_x, center_y)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "position_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_position_outbox")),
    )
    op.create_table(
        "positions",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("heading", sa.Integer(), nullable=True),
        sa.Column("satellite_count", sa.Integer(), nullable=True),
        sa.Column("ignition", sa.Boolean(), nullable=True),
        sa.Column(
            "event",
            sa.Enum(
                "enter",
                "exit",
                "speeding",
                "harsh_brake",
                "harsh_accel",
                "idle",
                "device_offline",
                "sos",
                "power_cut",
                name="alertkind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("vehicle_id", "recorded_at", name=op.f("pk_positions")),
    )
    op.create_table(
        "street_segments",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_x", sa.Double(), nullable=False),
        sa.Column("start_y", sa.Double(), nullable=False),
        sa.Column("end_x", sa.Double(), nullable=False),
        sa.Column("end_y", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_street_segments")),
    )
    op.create_index(
        "ix_street_segments_box",
        "street_segments",
        [sa.literal_column("box(point(start_x, start_y), point(end_x, end_y))")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "distance_unit",
            sa.Enum("km", "mi", name="distanceunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("geofence_revision", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_table(
        "geofences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "allowed",
                "restricted",
                "speed",
                "alert",
                name="geofencetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "shape",
            sa.Enum("circle", "polygon", name="geofenceshape", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "center", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("radius_m", sa.Double(), nullable=True),
        sa.Column(
            "vertices", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("speed_limit_kmh", sa.Double(), nullable=True),
        sa.Column(
            "notify_on",
            postgresql.ARRAY(
                sa.Enum(
                    "enter", "exit", "speeding", name="geofenceevent", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_geofences_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_geofences")),
    )
    op.create_index("uq_geofences_name", "geofences", ["workspace_id", "name_key"], unique=True)
    op.create_table(
        "sso_providers",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_secret", sa.Text(), nullable=True),
        sa.Column("email_domains", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_sso_providers_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_sso_providers")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "manager",
                "dispatcher",
                "operator",
                "custodian",
                "inspector",
                "admin",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "notify_severities",
            postgresql.ARRAY(
                sa.Enum(
                    "info", "warning", "critical", name="severity", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column("email_critical_alerts", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_users_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_workspace_id"), "users", ["workspace_id"], unique=False)
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "operator",
                "custodian",
                "inspector",
                name="operatorrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "inactive", name="operatorstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_operators_user_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_operators_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("user_id", name=op.f("uq_operators_user_id")),
    )
    op.create_index("ix_operators_name", "operators", ["workspace_id", "name", "id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("utilisation", "activity", name="reporttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_reports_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_reports_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "created_by_id", "type", "first_day", "last_day", name=op.f("uq_reports_created_by_id")
        ),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("custodian_id", sa.Uuid(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("engine_locked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["custodian_id"], ["operators.id"], name=op.f("fk_vehicles_custodian_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_vehicles_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_vehicles_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_index(op.f("ix_vehicles_custodian_id"), "vehicles", ["custodian_id"], unique=False)
    op.create_index("ix_vehicles_name", "vehicles", ["workspace_id", "name", "id"], unique=False)
    op.create_index(op.f("ix_vehicles_operator_id"), "vehicles", ["operator_id"], unique=False)
    op.create_index(
        "uq_vehicles_plate",
        "vehicles",
        ["workspace_id", "plate"],
        unique=True,
        postgresql_where=sa.text("NOT archived"),
    )
    op.create_table(
        "compliance_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "registration",
                "insurance",
                "inspection",
                name="compliancekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_compliance_items_vehicle_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_compliance_items_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_compliance_items")),
        sa.UniqueConstraint("vehicle_id", "kind", name=op.f("uq_compliance_items_vehicle_id")),
    )
    op.create_index(
        "ix_compliance_items_expiry",
        "compliance_items",
        ["workspace_id", "expires_on", "id"],
        unique=False,
    )
    op.create_table(
        "daily_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("driving_s", sa.Double(), nullable=False),
        sa.Column("idle_s", sa.Double(), nullable=False),
        sa.Column("long_idle_s", sa.Double(), nullable=False),
        sa.Column("trip_count", sa.Integer(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.Column("first_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_stop_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alert_count", sa.Integer(), nullable=False),
        sa.Column("harsh_brake_count", sa.Integer(), nullable=False),
        sa.Column("harsh_accel_count", sa.Integer(), nullable=False),
        sa.Column("speeding_count", sa.Integer(), nullable=False),
        sa.Column("critical_speeding_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_daily_totals_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_daily_totals_vehicle_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_daily_totals_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_totals")),
        sa.UniqueConstraint(
            "vehicle_id",
            "day",
            "operator_id",
            name=op.f("uq_daily_totals_vehicle_id"),
            postgresql_nulls_not_distinct=True,
        ),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        "ix_daily_totals_operator_day", "daily_totals", ["operator_id", "day"], unique=False
    )
    op.create_index(
        "ix_daily_totals_workspace_day", "daily_totals", ["workspace_id", "day"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("imei", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column(
            "protocol",
            sa.Enum(
                "http",
                "osmand",
                "teltonika",
                "gt06",
                name="deviceprotocol",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "speed_unit",
            sa.Enum("knots", "kmh", "mps", name="speedunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "supported_commands",
            postgresql.ARRAY(
                sa.Enum(
                    "engine_lock",
                    "engine_unlock",
                    "status_request",
                    name="commandtype",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("ingest_token_hash", sa.Text(), nullable=False),
        sa.Column("unassigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejection_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "report_state",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_devices_vehicle_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_devices_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("ingest_token_hash", name=op.f("uq_devices_ingest_token_hash")),
        sa.UniqueConstraint("vehicle_id", name=op.f("uq_devices_vehicle_id")),
        postgresql_with={"fillfactor": 30},
    )
    op.create_index(op.f("ix_devices_workspace_id"), "devices", ["workspace_id"], unique=False)
    op.create_index(
        "uq_devices_imei",
        "devices",
        ["imei"],
        unique=True,
        postgresql_where=sa.text("NOT archived"),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_latitude", sa.Double(), nullable=False),
        sa.Column("start_longitude", sa.Double(), nullable=False),
        sa.Column("start_address", sa.Text(), nullable=True),
        sa.Column("end_latitude", sa.Double(), nullable=False),
        sa.Column("end_longitude", sa.Double(), nullable=False),
        sa.Column("end_address", sa.Text(), nullable=True),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("duration_s", sa.Double(), nullable=False),
        sa.Column("idle_s", sa.Double(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.Column("outline", postgresql.ARRAY(sa.Double(), dimensions=2), nullable=False),
        sa.Column("checkpoint", sa.LargeBinary(), nullable=True),
        sa.Column("checkpoint_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("day_totals", sa.LargeBinary(), nullable=True),
        sa.Column("protected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("protected_by_id", sa.Uuid(), nullable=True),
        sa.Column("protection_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_trips_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["protected_by_id"], ["users.id"], name=op.f("fk_trips_protected_by_id")
        ),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_trips_vehicle_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_trips_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        "ix_trips_long",
        "trips",
        ["workspace_id", "started_at"],
        unique=False,
        postgresql_where=sa.text("(ended_at IS NULL OR ended_at - started_at > interval '1 day')"),
    )
    op.create_index("ix_trips_operator_time", "trips", ["operator_id", "started_at"], unique=False)
    op.create_index(
        "ix_trips_protected",
        "trips",
        ["workspace_id", "protected_at"],
        unique=False,
        postgresql_where=sa.text("protected_at IS NOT NULL"),
    )
    op.create_index("ix_trips_vehicle_time", "trips", ["vehicle_id", "started_at"], unique=False)
    op.create_index(
        "ix_trips_workspace_time", "trips", ["workspace_id", "started_at", "id"], unique=False
    )
    op.create_table(
        "vehicle_photos",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("list_jpeg", sa.LargeBinary(), nullable=False),
        sa.Column("full_jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_vehicle_photos_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("vehicle_id", name=op.f("pk_vehicle_photos")),
    )
    op.create_table(
        "vehicle_states",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "online",
                "idle",
                "parked",
                "offline",
                name="vehiclestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fix_recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("speed_kmh", sa.Double(), nullable=False),
        sa.Column("heading", sa.Integer(), nullable=False),
        sa.Column("satellite_count", sa.Integer(), nullable=True),
        sa.Column("ignition", sa.Boolean(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("geofence_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("rule_state", sa.LargeBinary(), nullable=True),
        sa.Column(
            "position_status",
            sa.Enum(
                "online",
                "idle",
                "parked",
                "offline",
                name="vehiclestatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("position_status_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("trip_operator_id", sa.Uuid(), nullable=True),
        sa.Column("trip_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offline_timeout_s", sa.Double(), nullable=True),
        sa.Column("offline_alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_vehicle_states_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("vehicle_id", name=op.f("pk_vehicle_states")),
        postgresql_with={"fillfactor": 40},
    )
    op.create_index(
        "ix_vehicle_states_retry",
        "vehicle_states",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "enter",
                "exit",
                "speeding",
                "harsh_brake",
                "harsh_accel",
                "idle",
                "device_offline",
                "sos",
                "power_cut",
                name="alertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "severity",
            sa.Enum("info", "warning", "critical", name="severity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("heading", sa.Integer(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("limit", sa.Double(), nullable=True),
        sa.Column("geofence_id", sa.Uuid(), nullable=True),
        sa.Column(
            "geofence_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_by_id"], ["users.id"], name=op.f("fk_alerts_acknowledged_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_alerts_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_alerts_trip_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_alerts_vehicle_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_alerts_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(
        "ix_alerts_operator_time", "alerts", ["operator_id", "recorded_at"], unique=False
    )
    op.create_index("ix_alerts_raised_time", "alerts", ["workspace_id", "raised_at"], unique=False)
    op.create_index(
        "ix_alerts_severity_time",
        "alerts",
        ["workspace_id", "severity", "recorded_at"],
        unique=False,
    )
    op.create_index(op.f("ix_alerts_trip_id"), "alerts", ["trip_id"], unique=False)
    op.create_index(
        "ix_alerts_unacknowledged",
        "alerts",
        ["workspace_id", "recorded_at"],
        unique=False,
        postgresql_where=sa.text("acknowledged_at IS NULL"),
    )
    op.create_index(
        "ix_alerts_vehicle_time",
        "alerts",
        ["vehicle_id", "recorded_at"],
        unique=False,
        postgresql_include=["id", "raised_at", "acknowledged_at", "severity"],
    )
    op.create_index(
        "ix_alerts_workspace_time", "alerts", ["workspace_id", "recorded_at", "id"], unique=False
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "engine_lock",
                "engine_unlock",
                "status_request",
                name="commandtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "sent",
                "acknowledged",
                "failed",
                "timeout",
                name="commandstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "vehicle_moving",
                "cancelled_by_unlock",
                "device_unassigned",
                "refused_by_tracker",
                "deferred_by_tracker",
                name="commandfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed", sa.Boolean(), nullable=False),
        sa.Column("response", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_commands_created_by")),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_commands_device_id")),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_commands_vehicle_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_commands_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
        sa.UniqueConstraint("vehicle_id", "idempotency_key", name=op.f("uq_commands_vehicle_id")),
    )
    op.create_index(
        "ix_commands_device_id", "commands", ["device_id", "sequence_number"], unique=False
    )
    op.create_index(
        "ix_commands_open",
        "commands",
        ["state"],
        unique=False,
        postgresql_where=sa.text("state IN ('queued', 'sent')"),
    )
    op.create_index(
        "ix_commands_vehicle_id", "commands", ["vehicle_id", "sequence_number"], unique=False
    )
    op.create_table(
        "alert_emails",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_emails_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alert_emails_user_id")),
        sa.PrimaryKeyConstraint("alert_id", "user_id", name=op.f("pk_alert_emails")),
    )


def downgrade() -> None:
    op.drop_table("alert_emails")
    op.drop_index("ix_commands_vehicle_id", table_name="commands")
    op.drop_index(
        "ix_commands_open",
        table_name="commands",
        postgresql_where=sa.text("state IN ('queued', 'sent')"),
    )
    op.drop_index("ix_commands_device_id", table_name="commands")
    op.drop_table("commands")
    op.drop_index("ix_alerts_workspace_time", table_name="alerts")
    op.drop_index(
        "ix_alerts_vehicle_time",
        table_name="alerts",
        postgresql_include=["id", "raised_at", "acknowledged_at", "severity"],
    )
    op.drop_index(
        "ix_alerts_unacknowledged",
        table_name="alerts",
        postgresql_where=sa.text("acknowledged_at IS NULL"),
    )
    op.drop_index(op.f("ix_alerts_trip_id"), table_name="alerts")
    op.drop_index("ix_alerts_severity_time", table_name="alerts")
    op.drop_index("ix_alerts_raised_time", table_name="alerts")
    op.drop_index("ix_alerts_operator_time", table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(
        "ix_vehicle_states_retry",
        table_name="vehicle_states",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_table("vehicle_states")
    op.drop_table("vehicle_photos")
    op.drop_index("ix_trips_workspace_time", table_name="trips")
    op.drop_index("ix_trips_vehicle_time", table_name="trips")
    op.drop_index(
        "ix_trips_protected",
        table_name="trips",
        postgresql_where=sa.text("protected_at IS NOT NULL"),
    )
    op.drop_index("ix_trips_operator_time", table_name="trips")
    op.drop_index(
        "ix_trips_long",
        table_name="trips",
        postgresql_where=sa.text("(ended_at IS NULL OR ended_at - started_at > interval '1 day')"),
    )
    op.drop_table("trips")
    op.drop_index("uq_devices_imei", table_name="devices", postgresql_where=sa.text("NOT archived"))
    op.drop_index(op.f("ix_devices_workspace_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index("ix_daily_totals_workspace_day", table_name="daily_totals")
    op.drop_index("ix_daily_totals_operator_day", table_name="daily_totals")
    op.drop_table("daily_totals")
    op.drop_index("ix_compliance_items_expiry", table_name="compliance_items")
    op.drop_table("compliance_items")
    op.drop_index(
        "uq_vehicles_plate", table_name="vehicles", postgresql_where=sa.text("NOT archived")
    )
    op.drop_index(op.f("ix_vehicles_operator_id"), table_name="vehicles")
    op.drop_index("ix_vehicles_name", table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_custodian_id"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("reports")
    op.drop_index("ix_operators_name", table_name="operators")
    op.drop_table("operators")
    op.drop_index(op.f("ix_users_workspace_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("sso_providers")
    op.drop_index("uq_geofences_name", table_name="geofences")
    op.drop_table("geofences")
    op.drop_table("workspaces")
    op.drop_index("ix_street_segments_box", table_name="street_segments", postgresql_using="gist")
    op.drop_table("street_segments")
    op.drop_table("positions")
    op.drop_table("position_outbox")
    op.drop_index("ix_districts_center", table_name="districts", postgresql_using="gist")
    op.drop_table("districts")
