"""Databases hold these bytes, so every later release must decode them. Never edit the literals."""

from datetime import date
from uuid import UUID

from roadstead.enums import AlertKind, VehicleStatus
from roadstead.rules.state import (
    DayTotal,
    Fix,
    GeofenceVisit,
    OutlierFilter,
    RuleState,
    TripState,
    decode_day_totals,
    decode_state,
)

# `vehicle_states.rule_state` and `trips.checkpoint`.
STORED_STATE = bytes.fromhex(
    "9ecb402c0000000000009396cb3ff0000000000000cb404a000000000000cb402a000000000000cb400000000000"
    "0000030496cb4014000000000000cb404a800000000000cb402c000000000000cb000000000000000000c002c3cb"
    "402e000000000000cb4030000000000000a66f6e6c696e65cb40310000000000009bcb403200000000000096cb3f"
    "f0000000000000cb404a000000000000cb402a000000000000cb40000000000000000304cb403300000000000096"
    "cb4014000000000000cb404a800000000000cb402c000000000000cb000000000000000000c09199aa323032372d"
    "30312d3038cb4018000000000000cb401c000000000000cb4020000000000000cb4022000000000000cb40240000"
    "00000000cb4026000000000000cb4028000000000000cb402a0000000000009091921415cb4036000000000000cb"
    "4037000000000000c3c296cb3ff0000000000000cb404a000000000000cb402a000000000000cb40000000000000"
    "000304cb40380000000000001996cb4014000000000000cb404a800000000000cb402c000000000000cb00000000"
    "0000000000c081c4100000000000000000000000000000001a94cb403b000000000000cb403c000000000000cb40"
    "3d00000000000096cb3ff0000000000000cb404a000000000000cb402a000000000000cb40000000000000000304"
    "81ab68617273685f6272616b65cb403e000000000000"
)
# `trips.day_totals`.
STORED_DAY_TOTALS = bytes.fromhex(
    "9199aa323032372d30312d3038cb4018000000000000cb401c000000000000cb4020000000000000cb4022000000"
    "000000cb4024000000000000cb4026000000000000cb4028000000000000cb402a000000000000"
)

# Fields of one type have different values, so that swapping two of them fails a test.
FIX = Fix(timestamp=1.0, latitude=52.0, longitude=13.0, speed_kmh=2.0, heading=3, satellite_count=4)
OTHER_FIX = Fix(timestamp=5.0, latitude=53.0, longitude=14.0)
DAY_TOTAL = DayTotal(
    day=date(2027, 1, 8),
    next_midnight=6.0,
    started_at=7.0,
    ended_at=8.0,
    distance_m=9.0,
    driving_s=10.0,
    idle_s=11.0,
    long_idle_s=12.0,
    max_speed_kmh=13.0,
)
STATE = RuleState(
    timestamp=14.0,
    outlier_filter=OutlierFilter(last_fix=FIX, last_outlier=OTHER_FIX, outlier_count=2),
    ignition=True,
    speed_kmh=15.0,
    reported_speed_kmh=16.0,
    status=VehicleStatus.ONLINE,
    status_since=17.0,
    trip=TripState(
        started_at=18.0,
        start_fix=FIX,
        ended_at=19.0,
        end_fix=OTHER_FIX,
        day_totals=(DAY_TOTAL,),
        pending_day_totals=(),
        outline=[(20, 21)],
        outline_spacing_m=22.0,
        next_outline_distance_m=23.0,
        is_recognized=True,
        is_confirmed=False,
    ),
    stop_fix=FIX,
    idle_since=24.0,
    geofence_revision=25,
    geofence_fix=OTHER_FIX,
    geofence_visits={
        UUID(int=26): GeofenceVisit(
            started_at=27.0, speeding_since=28.0, peak_speed_kmh=29.0, speeding_alert_fix=FIX
        )
    },
    cooldown_deadlines={AlertKind.HARSH_BRAKE: 30.0},
)


def test_stored_state_decodes():
    assert decode_state(STORED_STATE) == STATE


def test_stored_day_totals_decode():
    assert decode_day_totals(STORED_DAY_TOTALS) == (DAY_TOTAL,)
