import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { useDialogs } from '../../components/DialogProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { ValueRow } from '../../components/ValueRow';
import { FileRow } from './FileRow';

/** The file, and the detected properties of its layout that the user can correct. */
export function FileOptions({ clientImport }) {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const { preview, choices, setHasHeader, setSheetIndex } = clientImport;
  const { fileFormat, sheetNames, sheetIndex, hasHeader } = { ...preview, ...choices };

  async function chooseSheet() {
    const index = await chooseOption({
      title: t('imports:file.sheet'),
      selectedValue: sheetIndex,
      options: sheetNames.map((label, value) => ({ label, value })),
    });
    if (index !== undefined) setSheetIndex(index);
  }

  return (
    <RowGroup className="mt-3">
      <FileRow clientImport={clientImport} />
      {sheetNames.length > 1 && (
        <ValueRow
          label={t('imports:file.sheet')}
          value={sheetNames[sheetIndex]}
          onPress={chooseSheet}
        />
      )}
      {fileFormat !== 'vcard' && (
        <SwitchRow label={t('imports:file.hasHeader')} value={hasHeader} onChange={setHasHeader} />
      )}
    </RowGroup>
  );
}
