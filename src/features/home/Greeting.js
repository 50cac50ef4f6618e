import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline } from '../../components/Headline';
import { Text } from '../../components/Text';
import { getFirstName } from '../../lib/text';
import { toLocalTime } from '../../lib/timeZones';
import { useFormatters, useLocaleSettings, useNow, useToday } from '../../settings/hooks';
import { useCurrentMember, useRecordQuery, useSyncState } from '../../sync/hooks';
import { getDayPeriod, summarizeDay } from './homeData';

const STARTER_TYPES = ['events', 'contracts', 'projects', 'clients'];

export function Greeting({ homeData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const now = useNow();
  const today = useToday();
  const name = getFirstName(useCurrentMember()?.name ?? '');
  const hasDownloaded = useSyncState((state) => state.hasDownloaded);
  const isNewTeam = useRecordQuery(STARTER_TYPES, (records) =>
    STARTER_TYPES.every((type) => records.getTable(type).size === 0),
  );
  const period = isNewTeam ? 'welcome' : getDayPeriod(toLocalTime(now, timeZone));

  function getSummary() {
    if (!hasDownloaded) return t('home:summary.loading');
    if (isNewTeam) return t('home:summary.newTeam');
    const { topic, count } = summarizeDay(homeData, { now, today });
    return t(`home:summary.${topic}`, { count });
  }

  return (
    <View className="gap-1">
      <Text variant="label" color="accentText" className="px-1">
        {formatDate(today, 'long')}
      </Text>
      <Headline title={t(`home:greeting.${period}`, { name })} subtitle={getSummary()} />
    </View>
  );
}
