"""Array type aliases. Every array is indexed `[row, column]` or `[row, column, channel]`."""

from typing import Any, TypeAlias

from numpy.typing import NDArray

# OpenCV's type stubs do not preserve dtypes, so these aliases document them without enforcing them.

ByteImage: TypeAlias = NDArray[Any]
"""uint8 sRGB, in RGB order."""

FloatArray: TypeAlias = NDArray[Any]
"""float32 or float64. Colors, probabilities and alpha values are in 0..1."""

Mask: TypeAlias = NDArray[Any]
"""bool."""
