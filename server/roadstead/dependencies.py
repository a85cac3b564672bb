from collections.abc import AsyncIterator
from typing import Annotated

from anyio import Semaphore
from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from roadstead.database import POOL_SIZE, open_session

# Requests queue here, on the event loop. If they queued in the connection pool, they would occupy
# every worker thread, and the requests that hold a connection could not finish.
session_semaphore = Semaphore(POOL_SIZE)


async def get_session() -> AsyncIterator[Session]:
    async with session_semaphore, contextmanager_in_threadpool(open_session()) as session:
        yield session


# The "function" scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
