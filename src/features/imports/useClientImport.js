import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '../../sync/RuntimeContext';
import { uploadImport } from './uploadImport';

const INITIAL_STATE = {
  file: null,
  choices: {},
  // The last dry run. It is out of date while `activity` or `error` is set.
  preview: null,
  summary: null,
  // 'previewing', 'importing' or null.
  activity: null,
  progress: 0,
  error: null,
};

/** Holds one import from the choice of a file to its summary. */
export function useClientImport() {
  const runtime = useRuntime();
  const { sync, mutations, services } = runtime;
  const [state, setState] = useState(INITIAL_STATE);
  const previewControllerRef = useRef(null);
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  useEffect(() => () => previewControllerRef.current?.abort(), []);

  async function pushQueue() {
    // The server can only recognize a duplicate of a client that it has received.
    if (mutations.store.getState().items.length > 0) await sync.run();
  }

  async function loadPreview(file, choices) {
    previewControllerRef.current?.abort();
    previewControllerRef.current = new AbortController();
    const { signal } = previewControllerRef.current;
    const updateIfCurrent = (changes) => !signal.aborted && updateState(changes);
    const onProgress = (progress) => updateIfCurrent({ progress });

    updateState({ file, choices, activity: 'previewing', progress: 0, error: null });
    try {
      await pushQueue();
      const request = { file, choices, dryRun: true, onProgress, signal };
      updateIfCurrent({ preview: await uploadImport(runtime, request), activity: null });
    } catch (error) {
      updateIfCurrent({ error, activity: null });
    }
  }

  async function pickFile() {
    try {
      // Android reports CSV and vCard files under many types, so a filter would hide some.
      const [file] = await services.pickers.pickDocuments();
      if (!file) return;
      setState(INITIAL_STATE);
      loadPreview(file, {});
    } catch (error) {
      setState({ ...INITIAL_STATE, error });
    }
  }

  async function confirmImport() {
    const { file, choices } = state;
    updateState({ activity: 'importing', error: null });
    try {
      const summary = await uploadImport(runtime, { file, choices, dryRun: false });
      services.haptics.signalSuccess();
      updateState({ summary, activity: null });
    } catch (error) {
      updateState({ error, activity: null });
    }
    // Also after an error: the import may have committed before its response was lost.
    sync.run();
  }

  function changeChoices(choices) {
    if (state.activity !== 'importing') loadPreview(state.file, choices);
  }

  return {
    ...state,
    pickFile,
    confirmImport,
    reloadPreview: () => changeChoices(state.choices),
    setColumnField: (index, field) =>
      changeChoices({
        ...state.choices,
        columnMapping: { ...state.choices.columnMapping, [index]: field },
      }),
    setHasHeader: (hasHeader) => changeChoices({ ...state.choices, hasHeader }),
    setSheetIndex: (sheetIndex) => changeChoices({ sheetIndex }),
  };
}
