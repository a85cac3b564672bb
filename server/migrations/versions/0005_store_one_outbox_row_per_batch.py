"""Store one outbox row per batch, and the report state as JSON text"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0005"
down_revision: str | None = "0004"

# Each 1,000 consecutive ids become one batch.
MOVE_ENTRIES_TO_BATCHES = """
    INSERT INTO outbox_batches (vehicle_ids, entries)
    SELECT array_agg(vehicle_id), json_object_agg(vehicle_id, entry)
    FROM (
        SELECT
            id / 1000 AS batch_number,
            vehicle_id,
            json_agg(json_build_array(
                date_part('epoch', recorded_at), latitude, longitude, speed_kmh, heading,
                satellite_count, ignition, event, date_part('epoch', received_at)
            )) AS entry
        FROM position_outbox JOIN positions USING (vehicle_id, recorded_at)
        GROUP BY batch_number, vehicle_id
    ) AS entries
    GROUP BY batch_number
    ORDER BY batch_number
"""

MOVE_BATCHES_TO_ENTRIES = """
    INSERT INTO position_outbox (vehicle_id, recorded_at)
    SELECT vehicle_id, to_timestamp(CAST(fields ->> 0 AS float8))
    FROM outbox_batches, json_each(CAST(entries AS json)) AS entry, vehicle_states,
        json_array_elements(entry.value) AS fields
    WHERE vehicle_id = CAST(entry.key AS uuid) AND id > last_batch_id
    ORDER BY id
"""


def upgrade() -> None:
    op.alter_column("devices", "report_state", type_=sa.JSON(), server_default="{}")
    op.add_column(
        "vehicle_states",
        sa.Column("last_batch_id", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.create_table(
        "outbox_batches",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("vehicle_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("entries", sa.Text(), nullable=False),
    )
    # A row lives for milliseconds, so compressing it would only cost time.
    op.execute("""
        ALTER TABLE outbox_batches
            ALTER vehicle_ids SET STORAGE EXTERNAL, ALTER entries SET STORAGE EXTERNAL
    """)
    op.execute(MOVE_ENTRIES_TO_BATCHES)
    op.drop_table("position_outbox")


def downgrade() -> None:
    op.create_table(
        "position_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(MOVE_BATCHES_TO_ENTRIES)
    op.drop_table("outbox_batches")
    op.drop_column("vehicle_states", "last_batch_id")
    op.alter_column("devices", "report_state", type_=postgresql.JSONB(), server_default="{}")
