import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from roadstead.ingest import batch_writer
from roadstead.ingest.batch import store_submissions
from roadstead.ingest.batch_writer import BatchWriter
from roadstead.ingest.device_store import TokenIdentity
from roadstead.ingest.submission import Submission
from roadstead.protocols.messages import Report
from tests.clock import NOW

FIX = Report(NOW, 52, 13)


@pytest.fixture
def identities(create_device, create_vehicle):
    devices = [create_device(vehicle=create_vehicle()) for _ in range(3)]
    return [TokenIdentity(device.ingest_token_hash) for device in devices]


def submit_reports(identities, reports):
    async def gather_results():
        writer = BatchWriter()
        submissions = map(Submission, identities, [[report] for report in reports])
        results = await asyncio.gather(*map(writer.submit, submissions), return_exceptions=True)
        # The writer's task runs on after the last result.
        await asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()})
        return results

    return [type(result).__name__ for result in asyncio.run(gather_results())]


def test_concurrent_submissions_share_one_transaction(identities, session):
    submit_reports(identities, [FIX] * 3)

    statement = text("SELECT count(*), count(DISTINCT xmin::text) FROM positions")
    assert session.execute(statement).one() == (3, 1)


def test_report_that_the_database_refuses_fails_alone(identities):
    unstorable_report = Report(NOW, 52, 13, event="x" * 100)

    result_types = submit_reports(identities, [FIX, unstorable_report, FIX])

    assert result_types == ["SubmissionResult", "DataError", "SubmissionResult"]


def test_writers_with_opposite_device_order_do_not_deadlock(identities, list_stored_positions):
    def write_batches(ordered_identities):
        for age_s in range(20):
            reports = [Report(NOW - timedelta(seconds=age_s), 52, 13)]
            store_submissions([Submission(identity, reports) for identity in ordered_identities])

    with ThreadPoolExecutor() as executor:
        list(executor.map(write_batches, [identities, identities[::-1]]))

    assert len(list_stored_positions()) == 60


def test_unchanged_cached_device_is_not_read_again(identities, monkeypatch):
    [result] = store_submissions([Submission(identities[0], [])])
    monkeypatch.setattr("roadstead.ingest.batch.lock_devices", lambda *_: [])

    [result] = store_submissions([Submission(identities[0], [FIX], cached_device=result.device)])

    assert result.device.report_state.last_recorded_at == NOW


def test_stale_cached_device_keeps_the_changes_of_another_writer(identities):
    [result] = store_submissions([Submission(identities[0], [None])])
    store_submissions([Submission(identities[0], [None])])

    [result] = store_submissions([Submission(identities[0], [None], cached_device=result.device)])

    assert result.device.rejection_counts == {"malformed": 3}


@pytest.mark.parametrize(
    ("min_upload_count", "interval_s", "expected_trigger_count"),
    [
        pytest.param(1, 0.1, 1, id="many buffer uploads"),
        pytest.param(2, 0.1, 3, id="few buffer uploads"),
        pytest.param(1, 1, 3, id="live reports"),
    ],
)
def test_only_many_buffer_uploads_defer_the_outbox_trigger_to_the_last_batch(
    identities, monkeypatch, time_machine, min_upload_count, interval_s, expected_trigger_count
):
    submit_reports(identities, [FIX] * 3)
    time_machine.shift(interval_s)
    trigger = Mock()
    monkeypatch.setattr(batch_writer, "trigger_outbox_processing", trigger)
    monkeypatch.setattr(batch_writer, "MAX_BATCH_REPORT_COUNT", 1)
    monkeypatch.setattr(batch_writer, "MIN_CATCH_UP_UPLOAD_COUNT", min_upload_count)

    submit_reports(identities, [FIX] * 3)

    assert trigger.call_count == expected_trigger_count


def test_database_outage_is_not_acknowledged(tracker, fail_next_commit, list_stored_positions):
    fail_next_commit()

    response = tracker.post_body({"positions": [{"ts": NOW, "lat": 52, "lon": 13}]})

    assert (response.status_code, list_stored_positions()) == (503, [])
