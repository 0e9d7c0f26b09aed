"""The base class of request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        # An unhandled ValidationError is logged, and its input can hold a code or an account number.
        hide_input_in_errors=True,
    )


class CountResponse(ApiModel):
    count: int
