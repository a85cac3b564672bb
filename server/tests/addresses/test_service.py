import pytest

from roadstead.addresses.service import find_addresses
from roadstead.addresses.storage import DistrictArea, Street, insert_districts, insert_streets

MAIN_STREET = Street("Main St", [(52.0, 12.99), (52.0, 13.01)])


def test_address_names_street_and_district(session):
    insert_streets(session, "test", [MAIN_STREET])
    insert_districts(session, "test", [DistrictArea("Old Town", 52.005, 13.0, 1_000)])

    assert find_addresses(session, [(52.0, 13.0)]) == ["Main St, Old Town"]


def test_district_is_omitted_beyond_its_radius(session):
    insert_streets(session, "test", [MAIN_STREET])
    insert_districts(session, "test", [DistrictArea("Old Town", 52.01, 13.0, 1_000)])

    assert find_addresses(session, [(52.0, 13.0)]) == ["Main St"]


def test_smallest_covering_district_is_preferred(session):
    insert_streets(session, "test", [MAIN_STREET])
    city = DistrictArea("Capital", 52.0, 13.0, 15_000)
    suburb = DistrictArea("Old Town", 52.01, 13.0, 2_000)
    insert_districts(session, "test", [city, suburb])

    assert find_addresses(session, [(52.0, 13.0)]) == ["Main St, Old Town"]


def test_district_without_street_gives_no_address(session):
    insert_districts(session, "test", [DistrictArea("Old Town", 52.0, 13.0, 1_000)])

    assert find_addresses(session, [(52.0, 13.0)]) == [None]


def test_addresses_keep_the_order_of_points(session):
    north_street = Street("North St", [(52.001, 12.99), (52.001, 13.01)])
    insert_streets(session, "test", [MAIN_STREET, north_street])

    addresses = find_addresses(session, [(52.0006, 13.0), (10.0, 10.0), (52.0004, 13.0)])

    assert addresses == ["North St", None, "Main St"]


@pytest.mark.parametrize(("lat", "lon"), [(0.3, 32.6), (-54.8, -68.3), (78.2, 15.6)])
def test_street_distance_limit_is_150_m_at_any_latitude(session, lat, lon):
    insert_streets(session, "test", [Street("Main St", [(lat, lon - 0.01), (lat, lon + 0.01)])])

    assert find_addresses(session, [(lat + 0.0013, lon), (lat + 0.0014, lon)]) == ["Main St", None]


def test_long_diagonal_streets_do_not_hide_a_nearer_street(session):
    diagonals = [
        Street("Ring Rd", [(51.9, 12.8 - index / 1000), (52.2, 13.1)]) for index in range(9)
    ]
    insert_streets(session, "test", [*diagonals, MAIN_STREET])

    assert find_addresses(session, [(52.0002, 13.0)]) == ["Main St"]


def test_street_across_the_antimeridian_does_not_circle_the_earth(session):
    insert_streets(session, "test", [Street("Coast Rd", [(-16.8, 179.99), (-16.8, -179.99)])])

    addresses = find_addresses(session, [(-16.8, 179.995), (-16.8, -179.995), (-16.8, 25.0)])

    assert addresses == ["Coast Rd", "Coast Rd", None]


def test_poles_have_no_address(session):
    insert_streets(session, "test", [MAIN_STREET])

    assert find_addresses(session, [(90.0, 0.0), (-90.0, 0.0)]) == [None, None]
