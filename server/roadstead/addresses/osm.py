"""Reads streets and districts from an OpenStreetMap PBF extract."""

from collections.abc import Iterator
from itertools import groupby
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.filter import EntityFilter, KeyFilter, TagFilter
from osmium.osm import NODE, WAY, Node, Way
from osmium.osm.types import OSMEntity

from roadstead.addresses.storage import DistrictArea, Street

STREET_HIGHWAY_VALUES = (
    "motorway",
    "motorway_link",
    "trunk",
    "trunk_link",
    "primary",
    "primary_link",
    "secondary",
    "secondary_link",
    "tertiary",
    "tertiary_link",
    "unclassified",
    "residential",
    "living_street",
    "pedestrian",
    "service",
    "busway",
    "track",
    "road",
)

# OpenStreetMap maps most districts as one node, so the extent is estimated from the place tag.
DISTRICT_RADIUS_M_BY_PLACE = {
    "neighbourhood": 500,
    "hamlet": 500,
    "quarter": 1_000,
    "suburb": 2_000,
    "village": 2_000,
    "town": 5_000,
    "city": 15_000,
}


class InvalidExtractError(Exception):
    """The file is not a complete OpenStreetMap PBF extract with streets."""


def count_streets(path: Path) -> int:
    """Count the street ways. This decodes every block, so it also validates the file."""
    processor = osmium.FileProcessor(_open_extract(path), WAY)
    return sum(1 for _ in _read_street_ways(processor))


def read_streets(path: Path) -> Iterator[Street]:
    with TemporaryDirectory(prefix="roadstead-") as index_directory:
        processor = osmium.FileProcessor(_open_extract(path), NODE | WAY)
        # A file-backed node index keeps the heap size independent of the extract size.
        processor.with_locations(f"sparse_file_array,{Path(index_directory) / 'nodes'}")
        for name, way in _read_street_ways(processor):
            # A clipped extract omits the nodes outside its boundary, which splits a way.
            for is_located, nodes in groupby(way.nodes, key=lambda node: node.location.valid()):
                if is_located:
                    yield Street(name, [(node.lat, node.lon) for node in nodes])


def read_districts(path: Path) -> Iterator[DistrictArea]:
    processor = osmium.FileProcessor(_open_extract(path), NODE)
    processor.with_filter(TagFilter(*(("place", place) for place in DISTRICT_RADIUS_M_BY_PLACE)))
    processor.with_filter(KeyFilter("name"))
    for node in _read_entities(processor):
        if isinstance(node, Node) and node.location.valid():
            radius_m = DISTRICT_RADIUS_M_BY_PLACE[node.tags["place"]]
            yield DistrictArea(node.tags["name"], node.lat, node.lon, radius_m)


def _open_extract(path: Path) -> osmium.io.File:
    return osmium.io.File(str(path.absolute()), "pbf")


def _read_street_ways(processor: osmium.FileProcessor) -> Iterator[tuple[str, Way]]:
    """Yield each road with its name, or its route number (`ref`) if it has no name."""
    processor.with_filter(EntityFilter(WAY))
    processor.with_filter(TagFilter(*(("highway", value) for value in STREET_HIGHWAY_VALUES)))
    processor.with_filter(KeyFilter("name", "ref"))
    for way in _read_entities(processor):
        if isinstance(way, Way) and (name := way.tags.get("name") or way.tags.get("ref")):
            yield name, way


def _read_entities(processor: osmium.FileProcessor) -> Iterator[OSMEntity]:
    try:
        yield from processor
    except RuntimeError as error:
        raise InvalidExtractError(f"not a complete OpenStreetMap PBF file ({error})") from error
