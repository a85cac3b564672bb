import osmium
import pytest
from osmium.osm.mutable import Node, Way

from roadstead.addresses.service import find_addresses
from roadstead.addresses.storage import delete_region
from roadstead.database import open_session

POINT = (52.0, 13.0005)
MAIN_STREET_TAGS = {"highway": "residential", "name": "Main St"}


@pytest.fixture
def write_extract(tmp_path):
    """Write an extract with the suburb Old Town and one way from (lat, 13.0) to (lat, 13.001)."""

    def write_extract(name="north.osm.pbf", tags=MAIN_STREET_TAGS, lat=52.0, node_ids=(1, 2)):
        path = tmp_path / name
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            writer.add(Node(id=1, location=(13.0, lat)))
            writer.add(Node(id=2, location=(13.001, lat)))
            writer.add(
                Node(id=3, location=(13.02, lat), tags={"place": "suburb", "name": "Old Town"})
            )
            writer.add(Way(id=1, nodes=node_ids, tags=tags))
        return path

    return write_extract


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "primary", "name": 'Töölön "tie"', "ref": "E12"}, 'Töölön "tie", Old Town'),
        ({"highway": "motorway", "ref": "A 9"}, "A 9, Old Town"),
    ],
)
def test_import_loads_streets_and_districts(session, run_command, write_extract, tags, expected):
    run_command("import-addresses", write_extract(tags=tags))

    assert find_addresses(session, [POINT]) == [expected]


def test_newer_download_replaces_its_region(session, run_command, write_extract):
    run_command("import-addresses", write_extract("north-latest.osm.pbf"))

    run_command("import-addresses", write_extract("north-270109.osm.pbf", lat=53.0))

    assert find_addresses(session, [POINT, (53.0, 13.0)]) == [None, "Main St, Old Town"]


def test_region_option_overrides_the_file_name(session, run_command, write_extract):
    run_command("import-addresses", write_extract())

    run_command("import-addresses", write_extract("export.pbf", lat=53.0), "--region", "north")

    assert find_addresses(session, [POINT]) == [None]


def test_import_keeps_other_regions(session, run_command, write_extract):
    run_command("import-addresses", write_extract())

    output = run_command("import-addresses", write_extract("south.osm.pbf", lat=48.0))

    assert "Regions: north, south" in output
    assert find_addresses(session, [POINT]) == ["Main St, Old Town"]


def test_missing_node_splits_a_way(session, run_command, write_extract):
    run_command("import-addresses", write_extract(node_ids=(1, 2, 99, 3)))

    assert find_addresses(session, [POINT, (52.0, 13.01)]) == ["Main St, Old Town", None]


@pytest.mark.parametrize(
    "corrupt_content",
    [lambda _: b"", lambda _: b"<html>Not Found</html>", lambda content: content[:-10]],
    ids=["empty", "wrong format", "truncated"],
)
def test_invalid_file_changes_nothing(session, run_command, write_extract, corrupt_content):
    path = write_extract()
    run_command("import-addresses", path)
    path.write_bytes(corrupt_content(path.read_bytes()))

    output = run_command("import-addresses", path)

    assert output.startswith(f"Error: {path}: not a complete OpenStreetMap PBF file")
    assert find_addresses(session, [POINT]) == ["Main St, Old Town"]


def test_extract_without_streets_changes_nothing(session, run_command, write_extract):
    run_command("import-addresses", write_extract())

    output = run_command(
        "import-addresses", write_extract(tags={"highway": "steps", "name": "Stairs"})
    )

    assert "contains no named streets" in output
    assert find_addresses(session, [POINT]) == ["Main St, Old Town"]


def test_lookups_continue_while_a_region_is_replaced(session, run_command, write_extract):
    run_command("import-addresses", write_extract())

    with open_session() as import_session:
        delete_region(import_session, "north")

        assert find_addresses(session, [POINT]) == ["Main St, Old Town"]


def test_delete_removes_a_region(session, run_command, write_extract):
    run_command("import-addresses", write_extract())

    run_command("delete-addresses", "north")

    assert find_addresses(session, [POINT]) == [None]


def test_delete_refuses_an_unknown_region(run_command):
    assert "region 'nort' is not one of" in run_command("delete-addresses", "nort")
