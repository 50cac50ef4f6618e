import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import pageAsset from '../../../viewer/dist/viewer.html';
import { files } from '../files/files';

async function stageDocument(uri, directory) {
  const { localUri } = await Asset.fromModule(pageAsset).downloadAsync();
  if (Platform.OS === 'android') return { pageUri: localUri, documentUri: uri };

  // WKWebView may read one directory, so that holds this document alone. APFS copies by cloning.
  await files.copyFile(localUri, `${directory}/viewer.html`);
  await files.copyFile(uri, `${directory}/document`);
  return {
    pageUri: files.getUri(`${directory}/viewer.html`),
    documentUri: files.getUri(`${directory}/document`),
    directoryUri: `${files.getUri(directory)}/`,
  };
}

/** Returns `{ pageUri, documentUri, directoryUri? }` once the WebView can read both, else null. */
export function useStagedDocument(uri, onError) {
  const [stagedDocument, setStagedDocument] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const directory = `temporary/${randomUUID()}`;
    let isMounted = true;
    const staging = stageDocument(uri, directory).then(
      (result) => isMounted && setStagedDocument(result),
      () => isMounted && reportError(),
    );

    return () => {
      isMounted = false;
      // The next launch deletes what remains.
      staging.then(() => files.deletePath(directory)).catch(() => {});
    };
  }, [uri]);

  return stagedDocument;
}
