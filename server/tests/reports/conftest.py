import pytest


@pytest.fixture
def post_report(client):
    """Request a report, by default over 7 and 8 January 2027."""

    def post_report(
        report_type="utilisation",
        start="2027-01-07T00:00+01:00",
        end="2027-01-09T00:00+01:00",
        **order,
    ):
        return client.post("/reports", json={"type": report_type, "from": start, "to": end} | order)

    return post_report


@pytest.fixture
def create_report(post_report):
    def create_report(*arguments, **fields):
        return post_report(*arguments, **fields).raise_for_status().json()

    return create_report
