import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { useDialogs } from '../../components/DialogProvider';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useGuardedAction } from '../../components/useGuardedAction';
import { LANGUAGE_OPTIONS } from '../../locales';
import { usePreference } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';

function PreferenceRow({ name, icon, title, options }) {
  const { preferences } = useRuntime();
  const { chooseOption } = useDialogs();
  const runGuarded = useGuardedAction();
  const selectedValue = usePreference(name);

  async function choosePreference() {
    const value = await chooseOption({ title, options, selectedValue });
    if (value !== undefined) await runGuarded(() => preferences.setState({ [name]: value }));
  }

  return (
    <ListRow
      leading={<IconCircle icon={icon} />}
      title={title}
      subtitle={options.find((option) => option.value === selectedValue)?.label}
      onPress={choosePreference}
    />
  );
}

export function PreferencesSection() {
  const { t } = useTranslation();
  const systemOption = { value: 'system', label: t('profile:preferences.system') };

  return (
    <Section title={t('profile:preferences.title')}>
      <RowGroup>
        <PreferenceRow
          name="language"
          icon={Languages}
          title={t('profile:preferences.language')}
          options={[systemOption, ...LANGUAGE_OPTIONS]}
        />
        <PreferenceRow
          name="theme"
          icon={SunMoon}
          title={t('profile:preferences.theme')}
          options={[
            systemOption,
            { value: 'light', label: t('profile:preferences.light') },
            { value: 'dark', label: t('profile:preferences.dark') },
          ]}
        />
      </RowGroup>
    </Section>
  );
}
