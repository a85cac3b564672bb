from roadstead.schemas import ApiModel


class AssetSummary(ApiModel):
    """Counts within the caller's scope, without archived and inactive records."""

    vehicle_count: int
    device_count: int
    operator_count: int
