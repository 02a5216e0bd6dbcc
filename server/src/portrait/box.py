"""An axis-aligned rectangle in pixel coordinates."""

from attrs import frozen


@frozen
class Box:
    left: float
    top: float
    width: float
    height: float

    @property
    def right(self) -> float:
        return self.left + self.width

    @property
    def bottom(self) -> float:
        return self.top + self.height

    @property
    def center_x(self) -> float:
        return self.left + self.width / 2

    @property
    def center_y(self) -> float:
        return self.top + self.height / 2

    def translate_by(self, offset_x: float, offset_y: float) -> "Box":
        return Box(self.left + offset_x, self.top + offset_y, self.width, self.height)

    def scale_by(self, factor: float) -> "Box":
        """Scale about the origin, as when the image is resized."""
        return Box(self.left * factor, self.top * factor, self.width * factor, self.height * factor)

    def expand_by(self, margin: float) -> "Box":
        """Move every edge outward by `margin`, or inward if it is negative."""
        return Box(
            self.left - margin, self.top - margin, self.width + 2 * margin, self.height + 2 * margin
        )

    def to_slices(self) -> tuple[slice, slice]:
        """Return the row and column slices of the part that lies inside an image."""
        top, bottom, left, right = (
            max(0, round(edge)) for edge in (self.top, self.bottom, self.left, self.right)
        )
        return slice(top, bottom), slice(left, right)
