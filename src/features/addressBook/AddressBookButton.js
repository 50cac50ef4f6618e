import BookUser from 'lucide-react-native/icons/book-user';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialogs } from '../../components/DialogProvider';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { PermissionDeniedError } from '../../services/files/PermissionDeniedError';
import { useServices } from '../../services/ServicesContext';

/** Fills whichever of `name`, `company`, `role`, `phone` and `email` the enclosing form has. */
export function AddressBookButton() {
  const { t } = useTranslation();
  const { addressBook, linking } = useServices();
  const { chooseOption } = useDialogs();
  const { getValues, setValue } = useFormContext();
  const [isDenied, setIsDenied] = useState(false);

  async function chooseValue(values, title) {
    // A contact that is linked across accounts repeats its values.
    const options = [...new Set(values)].map((value) => ({ value, label: value }));
    return options.length > 1 ? chooseOption({ title, options }) : values[0];
  }

  async function fillForm({ name, company, role, phones, emails }) {
    const values = {
      name: name || company,
      company,
      role,
      phone: await chooseValue(phones, t('addressBook:choosePhone')),
      email: await chooseValue(emails, t('addressBook:chooseEmail')),
    };
    Object.entries(values)
      .filter(([field, value]) => value && field in getValues())
      .forEach(([field, value]) =>
        setValue(field, value, { shouldDirty: true, shouldValidate: true }),
      );
  }

  async function pickContact() {
    Keyboard.dismiss();
    try {
      const contact = await addressBook.pickContact();
      setIsDenied(false);
      if (contact) await fillForm(contact);
    } catch (error) {
      if (error instanceof PermissionDeniedError) setIsDenied(true);
      else showToast(t('addressBook:failed'));
    }
  }

  return (
    <View className="gap-2">
      <Button
        isSmall
        tone="surface"
        icon={BookUser}
        label={t('addressBook:fill')}
        onPress={pickContact}
      />
      {isDenied && (
        <Notice
          icon={Lock}
          message={t('addressBook:denied')}
          action={{ label: t('addressBook:settings'), onPress: linking.openSettings }}
        />
      )}
    </View>
  );
}
