import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { BusinessCreated } from './BusinessCreated';
import { useStyles } from './CreateBusinessScreen.styles';
import { StepFields } from './StepFields';
import { STEPS, useBusinessSetup } from './use-business-setup';

export function CreateBusinessScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const flow = useBusinessSetup();
  const { step, setup, createdBusiness } = flow;
  const hasPreviousStep = step !== 'type' && !createdBusiness;
  const isLastStep = step === 'services';
  useDiscardGuard(flow.detailsForm.formState.isDirty && !createdBusiness);
  useHardwareBack(useIsFocused() && hasPreviousStep, flow.openPreviousStep);

  if (createdBusiness) return <BusinessCreated business={createdBusiness} />;

  const textKey =
    step === 'resources'
      ? (`createBusiness.${setup.type}.resources` as const)
      : (`createBusiness.steps.${step}` as const);
  return (
    <Screen
      footer={
        hasPreviousStep && (
          <Button
            label={t(isLastStep ? 'createBusiness.submit' : 'common.continue')}
            isBusy={flow.isCreating}
            requiresConnection={isLastStep}
            onPress={flow.submitStep}
          />
        )
      }
    >
      <Stack.Screen options={{ gestureEnabled: !hasPreviousStep }} />
      <StackHeader
        title={t('createBusiness.title')}
        progress={{ step: STEPS.indexOf(step) + 1, stepCount: STEPS.length }}
        onBack={hasPreviousStep ? flow.openPreviousStep : undefined}
      />
      <Animated.View key={step} entering={FadeIn} style={styles.step}>
        <ScrollContent>
          <View style={styles.introduction}>
            <AppText role="heading" variant="title">
              {t(`${textKey}.title`)}
            </AppText>
            <AppText variant="bodySmall" color="muted">
              {t(`${textKey}.hint`)}
            </AppText>
          </View>
          <StepFields flow={flow} />
        </ScrollContent>
      </Animated.View>
    </Screen>
  );
}
