from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roadstead.models import Operator
from roadstead.sql_arrays import bind_any

SELECT_NAMES = select(Operator.id, Operator.name).where(Operator.id == bind_any("operator_ids"))


def load_operator_names(session: Session, operator_ids: list[UUID]) -> dict[UUID, str]:
    return dict(session.execute(SELECT_NAMES, {"operator_ids": operator_ids}).all())
