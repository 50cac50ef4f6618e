import { CHILD_REFERENCES } from '../recordTypes';

/**
 * Lists what deleting the records `ids` (a Set) of `type` does to other records. Each effect is
 * `{ type, record, field, cascades }`: the record is deleted if `cascades`, or else loses `field`.
 */
export function listDeleteEffects(type, ids, getTable) {
  if (ids.size === 0) return [];

  return CHILD_REFERENCES[type].flatMap(({ type: childType, field, cascades }) => {
    const effects = [];
    getTable(childType).forEach((record) => {
      if (ids.has(record[field]) && !(childType === type && ids.has(record.id))) {
        effects.push({ type: childType, record, field, cascades });
      }
    });
    // A derived event names its original series, so cascades within one type do not chain.
    if (!cascades || childType === type) return effects;

    const childIds = new Set(effects.map(({ record }) => record.id));
    return effects.concat(listDeleteEffects(childType, childIds, getTable));
  });
}

export function countEffectsByType(effects) {
  const counts = { deleted: {}, detached: {} };
  for (const { type, cascades } of effects) {
    const countsByType = cascades ? counts.deleted : counts.detached;
    countsByType[type] = (countsByType[type] ?? 0) + 1;
  }
  return counts;
}
