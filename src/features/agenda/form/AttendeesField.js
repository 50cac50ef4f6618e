import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { RowError } from '../../../components/form/FieldError';
import { IconCircle } from '../../../components/IconCircle';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { ValueRow } from '../../../components/ValueRow';
import { useSortedRecords } from '../../../sync/hooks';
import { MEMBERS_BY_NAME } from '../../team/memberIndexes';
import { useAttendees } from '../useAttendees';

const AVATAR_SIZE = 32;

function AttendeesSheet({ uids, onChange, onClose }) {
  const { t } = useTranslation();
  const members = useSortedRecords(MEMBERS_BY_NAME);
  const everyone = {
    label: t('agenda:fields.everyone'),
    leading: <IconCircle icon={Users} size={AVATAR_SIZE} />,
  };

  function toggleMember(uid) {
    onChange(uids.includes(uid) ? uids.filter((other) => other !== uid) : [...uids, uid]);
  }

  return (
    <Sheet
      title={t('agenda:fields.attendees')}
      message={t('agenda:form.attendeesHint')}
      onClose={onClose}
    >
      <ScrollView contentContainerClassName="px-4">
        <RowGroup>
          <OptionRow
            option={everyone}
            isSelected={uids.length === 0}
            onPress={() => onChange([])}
          />
          {members.map(({ uid, name }) => (
            <OptionRow
              key={uid}
              option={{ label: name, leading: <Avatar name={name} size={AVATAR_SIZE} /> }}
              isSelected={uids.includes(uid)}
              onPress={() => toggleMember(uid)}
            />
          ))}
        </RowGroup>
      </ScrollView>
      <Button className="mx-4 mt-2.5" label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
}

/** A row of a RowGroup that edits `attendeeUids`. An empty list stands for the whole team. */
export function AttendeesField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'attendeeUids' });
  const names = useAttendees(field.value).map(({ name }) => name);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <ValueRow
        label={t('agenda:fields.attendees')}
        value={names.join(', ') || t('agenda:fields.everyone')}
        onPress={openSheet}
      />
      <RowError error={fieldState.error} />
      {isOpen && (
        <AttendeesSheet
          uids={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
