"""A clock that tests advance manually."""

from attrs import define


@define
class FakeClock:
    now: float

    def get_time(self) -> float:
        return self.now

    def advance_seconds(self, seconds: float) -> None:
        self.now += seconds
