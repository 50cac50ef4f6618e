from typing import Literal

from pydantic import Field

from cartera.schemas import ApiModel, TimeZone


class CsvOptions(ApiModel):
    csv_format: Literal["comma", "semicolon"] = Field(
        default="comma", description="The delimiter. With `semicolon`, decimals follow a comma."
    )
    time_zone: TimeZone = Field(default="UTC", description="Times are written in this zone.")


class MonthOptions(CsvOptions):
    month: str = Field(pattern=r"^(19|2[0-9])[0-9]{2}-(0[1-9]|1[0-2])$")
    language: Literal["en", "es"] = Field(default="en", description="Of the headers and types.")
