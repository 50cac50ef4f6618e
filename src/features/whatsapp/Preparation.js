import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ScrollContent } from '../../components/Screen';
import { useBottomSpace } from '../../components/useBottomSpace';
import { DashboardButton } from './DashboardButton';
import { Instruction, NumberCircle, StepHeading } from './SetupStep';

export const openCredentialsForm = () => router.push('/team/whatsapp-credentials');

function NumberStep() {
  const { t } = useTranslation();

  return (
    <>
      <StepHeading
        stepNumber={1}
        title={t('whatsapp:number.title')}
        message={t('whatsapp:number.message')}
      />
      <RowGroup>
        <Instruction
          leading={<IconCircle icon={Sparkles} />}
          title={t('whatsapp:number.newTitle')}
          message={t('whatsapp:number.newMessage')}
        />
        <Instruction
          leading={<IconCircle icon={Smartphone} tone="warning" />}
          title={t('whatsapp:number.inUseTitle')}
          message={t('whatsapp:number.inUseMessage')}
        />
        <Instruction
          leading={<IconCircle icon={Store} tone="neutral" />}
          title={t('whatsapp:number.businessTitle')}
          message={t('whatsapp:number.businessMessage')}
        />
      </RowGroup>
    </>
  );
}

function MetaStep() {
  const { t } = useTranslation();

  return (
    <>
      <StepHeading
        stepNumber={2}
        title={t('whatsapp:meta.title')}
        message={t('whatsapp:meta.message')}
      />
      <RowGroup>
        <Instruction
          leading={<NumberCircle number={1} />}
          title={t('whatsapp:meta.appTitle')}
          message={t('whatsapp:meta.appMessage')}
        />
        <Instruction
          leading={<NumberCircle number={2} />}
          title={t('whatsapp:meta.numberTitle')}
          message={t('whatsapp:meta.numberMessage')}
        />
        <Instruction
          leading={<NumberCircle number={3} />}
          title={t('whatsapp:meta.tokenTitle')}
          message={t('whatsapp:meta.tokenMessage')}
        />
      </RowGroup>
      <DashboardButton />
    </>
  );
}

/** The two steps that come before the credentials. */
export function Preparation() {
  const { t } = useTranslation();
  const { edge } = useBottomSpace();
  const [isFirstStep, setIsFirstStep] = useState(true);

  return (
    <>
      {/* The key returns the scroll position to the top. */}
      <ScrollContent key={String(isFirstStep)}>
        <View className="gap-4">{isFirstStep ? <NumberStep /> : <MetaStep />}</View>
      </ScrollContent>
      <View className="flex-row gap-2 px-4 pt-2.5" style={{ paddingBottom: edge }}>
        {!isFirstStep && (
          <Button
            tone="surface"
            label={t('whatsapp:previous')}
            onPress={() => setIsFirstStep(true)}
          />
        )}
        <Button
          label={t('whatsapp:continue')}
          className="flex-1"
          onPress={isFirstStep ? () => setIsFirstStep(false) : openCredentialsForm}
        />
      </View>
    </>
  );
}
