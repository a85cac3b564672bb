from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from roadstead.alerts.schemas import AcknowledgementResult, AlertSelection
from roadstead.alerts.service import select_unacknowledged_ids
from roadstead.auth.scopes import Condition, build_alert_scope
from roadstead.clock import get_current_time
from roadstead.models import Alert, User
from roadstead.websocket.publisher import Topic, publish_change

# Bounds the duration of a request and the time for which it locks rows that tracking updates.
MAX_BATCH_SIZE = 200


def acknowledge_alert(session: Session, user: User, alert_id: UUID) -> None:
    _acknowledge_matching_alerts(session, user, build_alert_scope(user) & (Alert.id == alert_id))


def acknowledge_alerts(
    session: Session, user: User, selection: AlertSelection
) -> AcknowledgementResult:
    alert_ids = select_unacknowledged_ids(user, selection)
    # Waiting for a row that tracking has locked could deadlock; the next batch includes it.
    batch = (
        select(Alert.id)
        .where(Alert.id.in_(alert_ids.limit(MAX_BATCH_SIZE)))
        .with_for_update(key_share=True, skip_locked=True)
        .cte()
    )
    alert_count = _acknowledge_matching_alerts(session, user, Alert.id.in_(select(batch)))
    has_more = alert_count == MAX_BATCH_SIZE or session.scalar(alert_ids.limit(1)) is not None
    return AcknowledgementResult(acknowledged_count=alert_count, has_more=has_more)


def _acknowledge_matching_alerts(session: Session, user: User, condition: Condition) -> int:
    """Return the number of changed alerts. An earlier acknowledgement is never overwritten."""
    result = session.connection().execute(
        update(Alert)
        .where(condition, Alert.acknowledged_at.is_(None))
        .values(acknowledged_at=get_current_time(), acknowledged_by_id=user.id)
    )
    if result.rowcount:
        publish_change(session, user.workspace_id, Topic.ALERTS)
    return result.rowcount
