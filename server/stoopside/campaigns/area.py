from typing import Annotated, Literal, Self

import shapely
from pydantic import Field, model_validator

from stoopside.schemas import ApiModel, Latitude, Longitude

MAX_RING_POSITION_COUNT = 2000

Ring = Annotated[list[tuple[Longitude, Latitude]], Field(max_length=MAX_RING_POSITION_COUNT)]


class AreaPolygon(ApiModel):
    """A GeoJSON Polygon. Positions are [longitude, latitude]."""

    type: Literal["Polygon"]
    coordinates: Annotated[list[Ring], Field(min_length=1, max_length=20)]

    @model_validator(mode="after")
    def check_outline(self) -> Self:
        if any(len(set(ring)) < 3 for ring in self.coordinates):
            raise ValueError("An area needs at least three corners.")
        if any(ring[0] != ring[-1] for ring in self.coordinates):
            raise ValueError("The outline must end at its first corner.")
        if not shapely.Polygon(self.coordinates[0], self.coordinates[1:]).is_valid:
            raise ValueError("The outline crosses itself.")
        return self
