import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useRecord } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { MissingRecordScreen } from '../MissingRecordScreen';

/**
 * Serves `/<type>/new` and `/<type>/<id>/edit`, and renders `<Form editor={editor} />`.
 * - `editor.record` is null for a new record. Otherwise it is the record as it was when the form
 *   opened, so that a teammate's edit never replaces what is being typed.
 * - `editor.params` holds the route's parameters. With `mutationId`, the form corrects that
 *   queued change.
 * - `editor.saveRecord(fields)` queues the change, and resolves to the record's id.
 */
export function RecordFormRoute({ type, form: Form }) {
  const { id, ...params } = useLocalSearchParams();
  const { mutationId } = params;
  const { mutations } = useRuntime();
  const liveRecord = useRecord(type, id ?? null);
  const [correction] = useState(() =>
    mutations.store.getState().items.find((item) => item.id === mutationId),
  );
  const [record, setRecord] = useState(() => (correction ? mutations.getDraft(mutationId) : null));

  if (!record && liveRecord) setRecord(liveRecord);
  if (id && !record) return <MissingRecordScreen />;

  const isDeleted = Boolean(id) && !liveRecord && correction?.action !== 'create';

  async function saveRecord(fields) {
    if (!id || isDeleted) {
      const newId = await mutations.createRecord(type, fields);
      if (correction) await mutations.discard(mutationId);
      return newId;
    }
    // The change may have been sent while its form was open.
    const isStillQueued = correction && mutations.getDraft(mutationId);
    if (isStillQueued) await mutations.correct(mutationId, fields);
    else await mutations.updateRecord(type, id, fields, record);
    return id;
  }

  return <Form editor={{ type, record, params, isDeleted, correction, saveRecord }} />;
}
