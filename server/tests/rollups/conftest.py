import pytest

from roadstead.rollups.tasks import roll_up_totals_task


@pytest.fixture
def run_rollup_task(monkeypatch):
    """Run the task and each one that it queues."""
    monkeypatch.setattr(roll_up_totals_task, "delay", roll_up_totals_task)
    return roll_up_totals_task
