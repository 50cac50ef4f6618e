/** Returns the id of the record named `name`, or null without a name. */
function findId(records, name) {
  if (!name) return null;
  const record = records.find((candidate) => candidate.name === name);
  if (!record) throw new Error(`No demo record has name=${JSON.stringify(name)}`);
  return record.id;
}

module.exports = { findId };
