import asyncio
from collections.abc import Awaitable


async def run_until_first_completes(*awaitables: Awaitable[None]) -> None:
    """Cancel the others when one of `awaitables` ends, and propagate its exception."""
    futures = [asyncio.ensure_future(awaitable) for awaitable in awaitables]
    try:
        completed, _ = await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*completed)
    finally:
        for future in futures:
            future.cancel()
