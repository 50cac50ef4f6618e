import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Dialog } from './Dialog';

const DialogContext = createContext(null);

/**
 * Returns three async functions. Each request has a `title` and an optional `message`.
 * - `confirm({ confirmLabel, cancelLabel?, isDestructive? })` resolves to a boolean.
 * - `chooseOption({ options, selectedValue? })` resolves to the `value` of the chosen option (see
 *   OptionRow), or to undefined when dismissed.
 * - `showMenu({ options })` calls the `onSelect` of the chosen option.
 */
export function useDialogs() {
  return useContext(DialogContext);
}

// Dialogs are an overlay and not a native modal: iOS drops a picker or share sheet that is
// presented while a modal is still closing, and a menu often opens one.
export function DialogProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const current = queue[0];

  const dialogs = useMemo(() => {
    function showDialog(request) {
      Keyboard.dismiss();
      return new Promise((resolve) => setQueue((entries) => [...entries, { request, resolve }]));
    }

    return {
      confirm: async (request) => (await showDialog(request)) === true,
      chooseOption: async (request) => (await showDialog(request))?.value,
      showMenu: async (request) => (await showDialog(request))?.onSelect(),
    };
  }, []);

  function closeDialog(result) {
    setQueue((entries) => entries.filter((entry) => entry !== current));
    current.resolve(result);
  }

  return (
    <DialogContext.Provider value={dialogs}>
      <View className="flex-1" collapsable={false} aria-hidden={Boolean(current)}>
        {children}
      </View>
      {current && <Dialog request={current.request} onClose={closeDialog} />}
    </DialogContext.Provider>
  );
}
