"""Plans a vehicle's working day. The same vehicle and day always give the same waypoints."""

from datetime import date, datetime
from functools import lru_cache
from random import Random

from dev.demo.city import Point
from dev.demo.fleet import FLEET_TIMEZONE, DemoVehicle, Duty
from dev.driving.motion import (
    EXCESS_SPEED_KMH,
    Incident,
    Waypoint,
    downsample_waypoints,
    drive_route,
)
from dev.driving.streets import Road, find_nearest_node, find_route, list_customers

RAIL_YARD_DOCK = Point(43.6408, -79.4163)
# The two ends of the street through each speed zone.
SPEED_ZONE_STREETS = (
    (Point(43.66101, -79.40883), Point(43.66256, -79.40168)),
    (Point(43.64999, -79.35364), Point(43.65772, -79.3296)),
)
INCIDENT_CYCLE = (
    Incident.SPEEDING,
    Incident.HARSH_BRAKING,
    Incident.LONG_IDLE,
    Incident.SEVERE_SPEEDING,
    Incident.HARSH_ACCELERATION,
    Incident.SPEEDING,
    Incident.HARSH_BRAKING,
    Incident.SPEEDING,
)

# Free-flow travel time between two stops.
MAX_DELIVERY_TRAVEL_S = 2100
MAX_REFRIGERATED_TRAVEL_S = 690
PARKING_RANGE_S = (330, 660)
SHORT_IDLE_RANGE_S = (15, 120)
LONG_IDLE_RANGE_S = (720, 1260)
WARM_UP_S = 10
# Below the idle alert threshold. Three vehicles, started this far apart, cover the whole cycle.
REFRIGERATED_IDLE_S = 540
REFRIGERATED_CYCLE_S = 3 * REFRIGERATED_IDLE_S
RAIL_YARD_IDLE_S = 45


def find_home(vehicle: DemoVehicle) -> Point:
    return find_nearest_node(Point(vehicle.home_lat, vehicle.home_lon))


@lru_cache(maxsize=128)
def plan_shift(vehicle: DemoVehicle, day: date, *, downsample: bool = False) -> list[Waypoint]:
    """Return the shift that starts on `day`. It starts and ends at home, and may pass midnight.

    `downsample` omits most waypoints of the legs that have no incident.
    """
    if day.weekday() >= vehicle.days_per_week:
        return []
    random = Random(f"{vehicle.imei}/{day}")
    shift_start = int(datetime.combine(day, vehicle.shift_start, FLEET_TIMEZONE).timestamp())
    stops = _choose_stops(vehicle, random)
    incidents = _choose_incidents(vehicle, random)

    waypoints: list[Waypoint] = []
    departure = shift_start
    for index in range(vehicle.leg_count):
        incident = incidents.get(index)
        leg = drive_route(_plan_route(stops[index], stops[index + 1], incident), incident, random)
        if downsample and incident is None:
            leg = downsample_waypoints(leg)
        if vehicle.duty is Duty.REFRIGERATED:
            idle_s, parking_s = REFRIGERATED_IDLE_S, WARM_UP_S
            arrival = shift_start + (index + 1) * REFRIGERATED_CYCLE_S - idle_s
            departure = max(departure, arrival - leg[-1].timestamp - WARM_UP_S)
        else:
            idle_s = random.randint(*SHORT_IDLE_RANGE_S)
            parking_s = random.randint(*PARKING_RANGE_S)
        if incident is Incident.LONG_IDLE:
            idle_s = random.randint(*LONG_IDLE_RANGE_S)
        waypoints += _schedule_leg(leg, departure, idle_s)
        departure = waypoints[-1].timestamp + parking_s
    return waypoints


def plan_rail_yard_visit(vehicle: DemoVehicle, departure: int) -> list[Waypoint]:
    """Return an unscheduled round trip from home into the restricted Rail Yard."""
    random = Random(departure)
    home, dock = find_home(vehicle), find_nearest_node(RAIL_YARD_DOCK)
    outward_leg = drive_route(find_route(home, dock), None, random)
    return_leg = drive_route(find_route(dock, home), None, random)
    waypoints = _schedule_leg(outward_leg, departure, RAIL_YARD_IDLE_S)
    return waypoints + _schedule_leg(return_leg, waypoints[-1].timestamp + WARM_UP_S, WARM_UP_S)


def _choose_stops(vehicle: DemoVehicle, random: Random) -> list[Point]:
    home = find_home(vehicle)
    is_refrigerated = vehicle.duty is Duty.REFRIGERATED
    max_travel_s = MAX_REFRIGERATED_TRAVEL_S if is_refrigerated else MAX_DELIVERY_TRAVEL_S
    territory = set(list_customers(home, max_travel_s))
    stops = [home]
    if vehicle.duty is Duty.RAIL_FREIGHT:
        stops.append(find_nearest_node(RAIL_YARD_DOCK))
    while len(stops) < vehicle.leg_count:
        customers = [site for site in list_customers(stops[-1], max_travel_s) if site in territory]
        # Choosing among the farthest third keeps the vehicles moving for most of a shift.
        stops.append(random.choice(customers[: len(customers) // 3 + 1]))
    return [*stops, home]


def _choose_incidents(vehicle: DemoVehicle, random: Random) -> dict[int, Incident]:
    """Return the incident of each leg index that has one."""
    incident_count = int(vehicle.incidents_per_shift + random.random())
    leg_indexes = random.sample(range(1, vehicle.leg_count), incident_count)
    incidents = {
        leg_index: INCIDENT_CYCLE[cycle_index % len(INCIDENT_CYCLE)]
        for cycle_index, leg_index in enumerate(leg_indexes, random.randrange(len(INCIDENT_CYCLE)))
    }
    if vehicle.duty is Duty.RAIL_FREIGHT:
        # With the midnight shifts' Rail Yard entry and depot exit, this gives each day an alert of
        # every severity in its first two minutes.
        incidents[0] = Incident.HARSH_ACCELERATION
    return incidents


def _plan_route(origin: Point, destination: Point, incident: Incident | None) -> list[Road]:
    """Return the fastest route, through the nearest speed zone if `incident` needs one."""
    if incident not in EXCESS_SPEED_KMH:
        return find_route(origin, destination)
    directions = [*SPEED_ZONE_STREETS, *((end, start) for start, end in SPEED_ZONE_STREETS)]
    zone_start, zone_end = min(
        directions,
        key=lambda ends: origin.get_distance_m(ends[0]) + ends[1].get_distance_m(destination),
    )
    return [
        *find_route(origin, zone_start),
        *find_route(zone_start, zone_end),
        *find_route(zone_end, destination),
    ]


def _schedule_leg(leg: list[Waypoint], departure: int, idle_s: int) -> list[Waypoint]:
    """Turn the ignition on at `departure`, drive `leg`, idle for `idle_s` and turn it off."""
    offset_s = departure + WARM_UP_S
    waypoints = [waypoint._replace(timestamp=waypoint.timestamp + offset_s) for waypoint in leg]
    ignition_off = waypoints[-1]._replace(
        timestamp=waypoints[-1].timestamp + idle_s, ignition=False
    )
    return [leg[0]._replace(timestamp=departure), *waypoints, ignition_off]
