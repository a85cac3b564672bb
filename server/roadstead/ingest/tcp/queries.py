"""The gateway's database access outside the batch writer."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Concatenate, ParamSpec, TypeVar
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.commands.queue import build_deliverable_condition
from roadstead.database import open_session
from roadstead.ingest.submission import ImeiIdentity
from roadstead.models import Command, Device

RETRY_INTERVAL_S = 1.0
MAX_RETRY_COUNT = 600

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


async def run_transaction(
    function: Callable[Concatenate[Session, Parameters], Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call `function` with a new session in a worker thread, and commit."""

    def run_in_session() -> Result:
        with open_session() as session:
            return function(session, *args, **kwargs)

    return await asyncio.to_thread(run_in_session)


async def retry_during_outage(operation: Callable[[], Awaitable[Result]]) -> Result:
    """For data that trackers never resend: GT06 locations and all command replies."""
    for _ in range(MAX_RETRY_COUNT):
        try:
            return await operation()
        except OperationalError:
            await asyncio.sleep(RETRY_INTERVAL_S)
    return await operation()


def register_connection(
    session: Session, identity: ImeiIdentity, connection_id: UUID
) -> UUID | None:
    """Return the id of the device with this IMEI and protocol, if there is one."""
    return session.scalar(
        update(Device)
        .where(Device.imei == identity.imei, Device.protocol == identity.protocol, ~Device.archived)
        .values(connection_id=connection_id, last_seen_at=get_current_time())
        .returning(Device.id)
    )


def list_connections_with_commands(session: Session) -> list[UUID]:
    device_ids = select(Command.device_id).where(build_deliverable_condition())
    connection_ids = session.scalars(select(Device.connection_id).where(Device.id.in_(device_ids)))
    return [connection_id for connection_id in connection_ids if connection_id]
