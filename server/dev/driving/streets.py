"""The demo city as a graph. Its streets share a vertex at each crossing."""

from __future__ import annotations

import math
from collections import Counter
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from random import Random

import networkx

from dev.demo.city import CityStreet, Point, load_city
from dev.demo.geofences import build_shape, load_geofences
from roadstead.enums import GeofenceType
from roadstead.rules.fixes import KMH_PER_METER_PER_SECOND
from roadstead.rules.geometry import get_bearing

SPEED_KMH_BY_STREET_KIND = {"highway": 84, "major": 37, "secondary": 28}
MAX_ROAD_LENGTH_M = 280
# Routes enter a geofence that alerts on entry or exit only to reach a stop inside it.
GEOFENCE_COST_FACTOR = 50
SERVICE_AREA_CENTER = Point(43.672, -79.385)
SERVICE_AREA_RADIUS_M = 6_500
CUSTOMER_COUNT = 120


@dataclass(slots=True)
class Road:
    """A directed, straight edge of the graph."""

    start: Point
    end: Point
    length_m: float
    heading: int
    speed_kmh: float
    ends_at_traffic_light: bool
    zone_limit_kmh: float | None = None


def interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return Point(
        round(start.lat + (end.lat - start.lat) * fraction, 6),
        round(start.lon + (end.lon - start.lon) * fraction, 6),
    )


@cache
def find_nearest_node(point: Point) -> Point:
    return min(_build_graph(), key=lambda node: node.get_distance_m(point))


def find_route(origin: Point, destination: Point) -> list[Road]:
    """Return the fastest route between two graph nodes."""
    incoming_roads = _find_incoming_roads(origin)
    route = []
    node = destination
    while node != origin:
        route.append(incoming_roads[node])
        node = route[-1].start
    return route[::-1]


@cache
def list_customers(origin: Point, max_travel_s: int) -> list[Point]:
    """Return the customer sites within a free-flow travel time of `origin`, farthest first."""
    travel_times = [
        (sum(map(_get_travel_time, find_route(origin, customer))), customer)
        for customer in _choose_customers()
    ]
    travel_times.sort(reverse=True)
    return [customer for travel_s, customer in travel_times if 0 < travel_s <= max_travel_s]


@cache
def _choose_customers() -> list[Point]:
    """Choose mid-block nodes of the service area, away from highways and geofences."""
    graph = _build_graph()
    candidates = [
        node
        for node in graph
        if len(graph[node]) == 2
        and all(edge["allows_stopping"] for edge in graph[node].values())
        and node.get_distance_m(SERVICE_AREA_CENTER) <= SERVICE_AREA_RADIUS_M
    ]
    return Random(0).sample(candidates, CUSTOMER_COUNT)


@cache
def _find_incoming_roads(origin: Point) -> dict[Point, Road]:
    """Return the last road of the fastest route from `origin` to each other node."""
    graph = _build_graph()
    predecessors, _ = networkx.dijkstra_predecessor_and_distance(graph, origin, weight="cost")
    return {
        node: graph.edges[nodes[0], node]["road"] for node, nodes in predecessors.items() if nodes
    }


@cache
def _build_graph() -> networkx.DiGraph[Point]:
    streets = load_city().streets
    street_counts = Counter(point for street in streets for point in street.points)
    graph: networkx.DiGraph[Point] = networkx.DiGraph()
    for street in streets:
        nodes = _subdivide_street(street)
        is_highway = street.kind == "highway"
        for start, end in [*pairwise(nodes), *pairwise(reversed(nodes))]:
            road = Road(
                start=start,
                end=end,
                length_m=start.get_distance_m(end),
                heading=get_bearing(*start, *end),
                speed_kmh=SPEED_KMH_BY_STREET_KIND[street.kind],
                ends_at_traffic_light=street_counts[end] > 1 and not is_highway,
            )
            cost = _get_travel_time(road)
            graph.add_edge(start, end, road=road, cost=cost, allows_stopping=not is_highway)
    _apply_geofences(graph)
    return graph


def _apply_geofences(graph: networkx.DiGraph[Point]) -> None:
    for geofence in load_geofences():
        shape = build_shape(geofence)
        nodes = {node for node in graph if geofence.active and shape.contains_point(*node)}
        for start, end, edge in graph.edges(data=True):
            if start not in nodes and end not in nodes:
                continue
            edge["allows_stopping"] = False
            if geofence.type is GeofenceType.SPEED:
                edge["road"].zone_limit_kmh = geofence.speed_limit_kmh
                edge["road"].ends_at_traffic_light = False
            else:
                edge["cost"] *= GEOFENCE_COST_FACTOR


def _subdivide_street(street: CityStreet) -> list[Point]:
    nodes = [street.points[0]]
    for start, end in pairwise(street.points):
        count = math.ceil(start.get_distance_m(end) / MAX_ROAD_LENGTH_M)
        nodes += [interpolate_point(start, end, (index + 1) / count) for index in range(count)]
    return nodes


def _get_travel_time(road: Road) -> float:
    return road.length_m / road.speed_kmh * KMH_PER_METER_PER_SECOND
