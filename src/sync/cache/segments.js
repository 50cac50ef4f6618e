// A segment is a JSON array of entries. An entry is a record, or the id of a deleted record.

// One UTF-16 code unit takes at most 3 bytes of UTF-8, so this length stays under 256 KB.
const MAX_SEGMENT_LENGTH = 85_000;

/** Serializes `entries` into segments. The first one continues `openSegment`, if it is given. */
export function serializeSegments(entries, openSegment) {
  const segments = [];
  let parts = openSegment ? [openSegment.slice(1, -1)] : [];
  let length = openSegment?.length ?? 0;

  function closeSegment() {
    if (parts.length > 0) segments.push(`[${parts.join(',')}]`);
    parts = [];
    length = 0;
  }

  entries.forEach((entry) => {
    const json = JSON.stringify(entry);
    if (length + json.length > MAX_SEGMENT_LENGTH) closeSegment();
    parts.push(json);
    length += json.length + 1;
  });
  closeSegment();
  return segments;
}

export function applyEntries(table, entries) {
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    if (typeof entry === 'string') table.delete(entry);
    else table.set(entry.id, entry);
  }
}
