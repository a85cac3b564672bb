"""Groups the submissions of many trackers into one transaction."""

import asyncio
import logging
from collections import deque
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from msgspec import Struct
from sqlalchemy.exc import OperationalError

from roadstead.ingest.batch import store_submissions
from roadstead.ingest.outbox_trigger import trigger_outbox_processing
from roadstead.ingest.submission import Submission, SubmissionResult

logger = logging.getLogger(__name__)

COLLECTION_INTERVAL_S = 0.005
MAX_BATCH_REPORT_COUNT = 2000
# With this many buffer uploads in one batch, the fleet is catching up after an outage. Storing a
# vehicle's rule results costs as much as evaluating 15 positions, so a continuously triggered
# worker would take the CPU time that the uploads need. Until the queue is empty, only beat
# triggers it.
MIN_CATCH_UP_UPLOAD_COUNT = 50

# None stands for an unknown device.
Outcome = SubmissionResult | Exception | None


class PendingSubmission(Struct, frozen=True):
    submission: Submission
    on_outcome: Callable[[Outcome], None]


class BatchWriter:
    """Writes one batch at a time, in a thread, while the event loop collects the next."""

    def __init__(self) -> None:
        self._queue: deque[PendingSubmission] = deque()
        self._drain_task: asyncio.Task[None] | None = None
        # Large and small batches alternate, so the latest one alone is no measure of the load.
        self._recent_upload_counts: deque[int] = deque(maxlen=2)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="batch-writer")

    async def submit(self, submission: Submission) -> SubmissionResult | None:
        """Return after `submission` is committed. The result is None for an unknown device."""
        future: asyncio.Future[Outcome] = asyncio.get_running_loop().create_future()

        def resolve_future(outcome: Outcome) -> None:
            if not future.cancelled():
                future.set_result(outcome)

        self.enqueue_submission(submission, resolve_future)
        outcome = await future
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    def enqueue_submission(
        self, submission: Submission, on_outcome: Callable[[Outcome], None]
    ) -> None:
        """Call `on_outcome`, which must not raise, once `submission` is committed or has failed."""
        self._queue.append(PendingSubmission(submission, on_outcome))
        if self._drain_task is None or self._drain_task.done():
            self._drain_task = asyncio.create_task(self._drain_queue())

    async def _drain_queue(self) -> None:
        await asyncio.sleep(COLLECTION_INTERVAL_S)
        while self._queue:
            await self._write_batch(self._take_batch())
            await asyncio.sleep(COLLECTION_INTERVAL_S)
        if self._is_catching_up():
            trigger_outbox_processing()

    def _is_catching_up(self) -> bool:
        return any(count >= MIN_CATCH_UP_UPLOAD_COUNT for count in self._recent_upload_counts)

    def _take_batch(self) -> list[PendingSubmission]:
        batch = []
        report_count = 0
        while self._queue and report_count < MAX_BATCH_REPORT_COUNT:
            pending = self._queue.popleft()
            batch.append(pending)
            report_count += len(pending.submission.reports)
        return batch

    async def _write_batch(self, batch: list[PendingSubmission]) -> None:
        submissions = [pending.submission for pending in batch]
        loop = asyncio.get_running_loop()
        try:
            results = await loop.run_in_executor(self._executor, store_submissions, submissions)
        except Exception as error:
            await self._handle_failure(batch, error)
            return
        upload_count = sum(result.is_buffer_upload for result in results if result)
        self._recent_upload_counts.append(upload_count)
        if not self._is_catching_up():
            trigger_outbox_processing()
        for pending, result in zip(batch, results, strict=True):
            pending.on_outcome(result)

    async def _handle_failure(self, batch: list[PendingSubmission], error: Exception) -> None:
        if isinstance(error, OperationalError) or len(batch) == 1:
            for pending in batch:
                pending.on_outcome(error)
            return
        # The database is up, so the data caused the error. Only its own submission may fail.
        logger.warning("batch of %d submissions failed; retrying each half", len(batch))
        middle_index = len(batch) // 2
        await self._write_batch(batch[:middle_index])
        await self._write_batch(batch[middle_index:])
