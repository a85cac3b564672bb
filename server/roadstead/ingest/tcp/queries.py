"""The gateway's database access outside the batch writer."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Concatenate, ParamSpec, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from roadstead.commands.queue import build_deliverable_condition
from roadstead.database import open_session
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


def list_connections_with_commands(session: Session) -> list[UUID]:
    device_ids = select(Command.device_id).where(build_deliverable_condition())
    connection_ids = session.scalars(select(Device.connection_id).where(Device.id.in_(device_ids)))
    return [connection_id for connection_id in connection_ids if connection_id]
