"""Three-way merges, by which concurrent edits of a list or a long text both survive."""

from collections import Counter
from collections.abc import Callable, Mapping
from difflib import SequenceMatcher
from typing import Any


def merge_list(*, base: list[Any] | None, stored: list[Any], edited: list[Any]) -> list[Any]:
    """Apply to `stored` the additions and removals that turned `base` into `edited`."""
    base_items = set(base or [])
    removed_items = base_items - set(edited)
    known_items = base_items | set(stored)
    kept_items = [item for item in stored if item not in removed_items]
    return kept_items + [item for item in edited if item not in known_items]


def list_added_lines(base: str | None, edited: str | None) -> list[str]:
    edited_lines = (edited or "").splitlines()
    matcher = SequenceMatcher(a=(base or "").splitlines(), b=edited_lines)
    return [
        line
        for operation, _, _, start, end in matcher.get_opcodes()
        if operation in ("insert", "replace")
        for line in edited_lines[start:end]
    ]


def merge_text(*, base: str | None, stored: str | None, edited: str | None) -> str | None:
    """Append to `stored` the lines that `edited` added to `base`, unless it gained them too."""
    gained_lines = Counter(line for line in list_added_lines(base, stored) if line.strip())
    new_lines = []
    for line in list_added_lines(base, edited):
        if gained_lines[line] > 0:
            gained_lines[line] -= 1
        else:
            new_lines.append(line)
    if not any(line.strip() for line in new_lines):
        return stored
    return "\n".join([stored.removesuffix("\n"), *new_lines] if stored else new_lines)


MERGED_FIELDS: Mapping[str, Callable[..., Any]] = {
    "attachment_ids": merge_list,
    "attendee_uids": merge_list,
    "excluded_dates": merge_list,
    "note": merge_text,
    "notes": merge_text,
}


def merge_changes(
    *, stored: Mapping[str, Any], changes: Mapping[str, Any], base_values: Mapping[str, Any]
) -> dict[str, Any]:
    """Return `stored` with `changes` applied, merging each field that moved on from its base."""
    values = {**stored, **changes}
    for name, base in base_values.items():
        if name in changes and stored[name] != base:
            values[name] = MERGED_FIELDS[name](base=base, stored=stored[name], edited=changes[name])
    return values
