import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../components/DialogProvider';

const SCOPE_OPTIONS = {
  this: { icon: Calendar1, labelKey: 'agenda:scope.this' },
  following: { icon: CalendarArrowDown, labelKey: 'agenda:scope.following' },
  all: { icon: Repeat, labelKey: 'agenda:scope.all' },
};

/** Returns `chooseScope(request)`, which resolves to one of `scopes`, or undefined if dismissed. */
export function useChooseScope() {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();

  return function chooseScope({ title, message, scopes, isDestructive }) {
    const options = scopes.map((scope) => {
      const { icon, labelKey } = SCOPE_OPTIONS[scope];
      return { value: scope, icon, label: t(labelKey), isDestructive };
    });
    return chooseOption({ title, message, options });
  };
}
