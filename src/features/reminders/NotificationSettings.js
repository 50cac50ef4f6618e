import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useFormatters } from '../../settings/hooks';
import { useCurrentMember } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { MORNING_TIME } from './dueReminders';

function PermissionNotice() {
  const { t } = useTranslation();
  const { reminders, services } = useRuntime();
  const runAction = useGuardedAction();
  const missingPermission = useStore(reminders.store, ({ permission }) =>
    permission === 'granted' ? null : permission,
  );
  if (!missingPermission) return null;

  const [label, resolvePermission] =
    missingPermission === 'undetermined'
      ? [t('reminders:settings.allow'), reminders.requestPermission]
      : [t('reminders:settings.openSettings'), services.linking.openSettings];

  return (
    <Notice
      icon={BellOff}
      message={t('reminders:settings.notPermitted')}
      action={{ label, onPress: () => runAction(() => resolvePermission()) }}
      className="mb-2"
    />
  );
}

/** The switch of the member's boolean field `name`. It works offline. */
export function NotificationToggle({ name, icon, ...props }) {
  const { settings } = useRuntime().reminders;
  const runAction = useGuardedAction();
  const member = useCurrentMember();
  const unsentValue = useStore(settings.store, (state) => state.unsentChanges[name]);

  return (
    <SwitchRow
      leading={<IconCircle icon={icon} />}
      value={unsentValue ?? member?.[name] ?? false}
      onChange={(isEnabled) => runAction(() => settings.setToggle(name, isEnabled))}
      {...props}
    />
  );
}

/** The Notifications section of Profile. `children` are further rows after its toggles. */
export function NotificationSettings({ children }) {
  const { t } = useTranslation();
  const { reminders, services } = useRuntime();
  const runAction = useGuardedAction();
  const time = useFormatters().formatClockTime(MORNING_TIME);

  return (
    <Section title={t('reminders:settings.title')}>
      <PermissionNotice />
      <RowGroup>
        <NotificationToggle
          name="notifyTasks"
          icon={SquareCheckBig}
          label={t('reminders:settings.tasks')}
          description={t('reminders:settings.tasksHint', { time })}
        />
        <NotificationToggle
          name="notifyEvents"
          icon={CalendarDays}
          label={t('reminders:settings.events')}
          description={t('reminders:settings.eventsHint')}
        />
        <NotificationToggle
          name="notifyContracts"
          icon={FileText}
          label={t('reminders:settings.contracts')}
          description={t('reminders:settings.contractsHint')}
        />
        <NotificationToggle
          name="notifyMessages"
          icon={MessageCircle}
          label={t('reminders:settings.messages')}
          description={t('reminders:settings.messagesHint')}
        />
        {children}
        {services.push.hasExactAlarmSetting && (
          <ListRow
            leading={<IconCircle icon={AlarmClock} tone="neutral" />}
            title={t('reminders:settings.exactAlarms')}
            subtitle={t('reminders:settings.exactAlarmsHint')}
            lineCount={4}
            onPress={() => runAction(reminders.openExactAlarmSetting)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
