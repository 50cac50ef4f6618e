import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormBody } from '../../components/form/FormBody';
import { Headline } from '../../components/Headline';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../sync/hooks';

function SessionNotice() {
  const { t } = useTranslation();
  const hasExpired = useSession((session) => session.status === 'expired');
  const wasDeleted = useSession((session) => session.signOutReason === 'accountDeleted');

  if (hasExpired) return <Notice message={t('auth:sessionExpired')} />;
  return wasDeleted ? <Notice message={t('auth:accountDeleted')} /> : null;
}

/** The frame of the screens before sign-in. `link` is `{ question, label, onPress }`. */
export function AuthScreen({ title, subtitle, link, children, ...formProps }) {
  const footer = (
    <Touchable role="link" onPress={link.onPress} className="min-h-11 justify-center">
      <Text color="textMuted" className="text-center">
        {link.question} <Text weight="bold">{link.label}</Text>
      </Text>
    </Touchable>
  );

  return (
    <Screen>
      <FormBody footer={footer} {...formProps}>
        <View className="items-start px-1 pb-2 pt-4">
          <Logo />
        </View>
        <Headline title={title} subtitle={subtitle} />
        <SessionNotice />
        {children}
      </FormBody>
    </Screen>
  );
}
