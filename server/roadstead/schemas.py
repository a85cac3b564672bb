"""The base model and field types that all request and response schemas share."""

import unicodedata
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, with_config
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 60
MAX_SEARCH_LENGTH = 200


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        # A ValidationError can reach the log, and its input can be a password or a token.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(value: object) -> object:
    """Trim and collapse white space, compose accents, and drop NUL, which PostgreSQL rejects."""
    if not isinstance(value, str):
        return value
    return " ".join(unicodedata.normalize("NFC", value).replace("\0", "").split())


NormalizedText = BeforeValidator(normalize_text)
Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), NormalizedText]
SearchText = Annotated[str, Field(max_length=MAX_SEARCH_LENGTH), NormalizedText]

# The bounds keep date arithmetic on request values from overflowing.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]


# A dataclass, because a response can hold thousands. Requests still validate it.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class Coordinate:
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]
