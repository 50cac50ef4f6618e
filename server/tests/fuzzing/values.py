"""The values that replace one part of a valid request."""

import random
from dataclasses import dataclass


@dataclass(frozen=True)
class NestedJson:
    """Stands for JSON that is too deep for `json.dumps`."""

    opening: str
    closing: str
    depth: int

    def __str__(self):
        return f"{self.opening * self.depth}1{self.closing * self.depth}"


# Incompressible, so that it passes the size limit of an index entry.
LONG_TEXT = random.Random(0).randbytes(4_000).hex()

QUICK_VALUES = [
    "a\x00b",
    "lone \ud800 surrogate",
    LONG_TEXT,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    10**30,
    NestedJson("[", "]", 900),
]
ALL_VALUES = [
    *QUICK_VALUES,
    *("", " ", "\x00", "\udfff", "\r\n", "%_\\", "'\"", "../../name", "😀" * 200, "İß" * 100),
    *("x" * 30_000, "9" * 40, "9" * 5_000, "-1", "0", "NaN", "1e999", "²", "١٢٣", "99999999999"),
    *("0000-00-00", "0001-01-01", "9999-12-31", "2027-02-30", "0000-01", "0001-01", "9999-12"),
    *("1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59-23:59", "2016-12-31T23:59:60Z"),
    *("Etc", "America", "Etc/GMT-14", "localtime", "00000000-0000-0000-0000-000000000000"),
    *(None, True, -1, 0, 2**31, 2**63, -(2**63), 0.5, 1e308, float("inf"), float("nan")),
    *([], {}, [[]], ["a\x00", "\ud800", None], {"\ud800": "\x00", "notes": "\ud800"}),
    *(NestedJson('{"a":', "}", depth) for depth in (200, 900, 2_000)),
    *(NestedJson("[", "]", depth) for depth in (200, 2_000)),
]
