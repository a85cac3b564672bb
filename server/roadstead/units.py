from roadstead.enums import DistanceUnit

KM_PER_UNIT = {DistanceUnit.KM: 1, DistanceUnit.MI: 1.609344}
SPEED_UNIT_LABELS = {DistanceUnit.KM: "km/h", DistanceUnit.MI: "mph"}
