from typing import Annotated, Any

from pydantic import BaseModel, Field, create_model

from cartera.schemas import ApiModel


def create_partial_model(
    name: str, model: type[BaseModel], /, **extra_fields: Any
) -> type[ApiModel]:
    """Derive a model in which any field of `model` can be left out, with its rules unchanged.

    Read an instance with `get_set_fields`.
    """
    fields: dict[str, Any] = {
        # A factory keeps the default out of the OpenAPI file: an absent field is not a null.
        field_name: Annotated[field.rebuild_annotation(), Field(default_factory=lambda: None)]
        for field_name, field in model.model_fields.items()
    }
    return create_model(name, __base__=ApiModel, **fields, **extra_fields)


def get_set_fields(body: BaseModel) -> dict[str, Any]:
    """Return the fields that the request held, under their snake_case names."""
    return {name: getattr(body, name) for name in body.model_fields_set}
