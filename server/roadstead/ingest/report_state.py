from datetime import datetime, timedelta

import msgspec

from roadstead.enums import AlertKind

TIMESTAMP_INCREMENT = timedelta(milliseconds=1)


class ReportState(msgspec.Struct, omit_defaults=True):
    """What a device has reported so far, stored in `devices.report_state`.

    It commits together with the positions, so unlike the rule state it never lags behind them.
    """

    # The newest timestamp that the device sent, and the event that came with it.
    last_recorded_at: datetime | None = None
    last_recorded_event: AlertKind | None = None
    # The latest event, until a heartbeat arrives without it.
    active_alarm: AlertKind | None = None
    # The value and time of the newest position row that has an ignition value.
    ignition: bool | None = None
    ignition_recorded_at: datetime | None = None
    # For engine locks: when the ignition went from on to off, and when it was last seen off.
    switched_off_at: datetime | None = None
    confirmed_off_at: datetime | None = None

    def record_timestamp(self, recorded_at: datetime, event: AlertKind | None) -> None:
        if self.last_recorded_at is None or recorded_at > self.last_recorded_at:
            self.last_recorded_at = recorded_at
            self.last_recorded_event = event
            self.active_alarm = event or self.active_alarm

    def record_ignition(self, ignition: bool | None, recorded_at: datetime) -> None:
        if ignition is None:
            return
        if self.ignition_recorded_at is None or recorded_at > self.ignition_recorded_at:
            if self.ignition and not ignition:
                self.switched_off_at = recorded_at
            self.ignition = ignition
            self.ignition_recorded_at = recorded_at

    def confirm_ignition(self, ignition: bool | None, observed_at: datetime) -> None:
        if ignition is None:
            return
        if self.confirmed_off_at is None or observed_at >= self.confirmed_off_at:
            self.confirmed_off_at = None if ignition else observed_at

    def get_next_timestamp(self, received_at: datetime) -> datetime:
        """Return `received_at`, moved past the newest row if the device's clock runs ahead."""
        next_timestamp = received_at
        for timestamp in (self.last_recorded_at, self.ignition_recorded_at):
            if timestamp is not None and timestamp >= next_timestamp:
                next_timestamp = timestamp + TIMESTAMP_INCREMENT
        return next_timestamp
