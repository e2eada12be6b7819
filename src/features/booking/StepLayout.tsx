import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { spacing } from '@/theme/tokens';
import { joinDetails } from '@/utils/join-details';
import type { BookingFlow } from './use-booking-flow';
import { useIsShortScreen } from './use-is-short-screen';

interface StepLayoutProps {
  flow: BookingFlow;
  title: string;
  /** Above the content; it stays in place where the screen is tall enough. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  flow: { business, draft, resourceName, availabilityQuery, goBack },
  title,
  toolbar,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isToolbarPinned = !useIsShortScreen();
  const isTimeStep = draft.step === 'time';
  return (
    <Screen footer={footer} background={isTimeStep ? 'surface' : 'background'}>
      <StackHeader
        title={title}
        subtitle={joinDetails(
          business.name,
          isTimeStep && (resourceName ?? t('booking.anyResource')),
        )}
        progress={{
          step: draft.steps.indexOf(draft.step) + 1,
          stepCount: draft.steps.length,
        }}
        onBack={goBack}
      />
      <Animated.View entering={FadeIn.duration(200)} style={styles.body}>
        {isToolbarPinned && toolbar ? (
          <View style={styles.toolbar}>{toolbar}</View>
        ) : null}
        <ScrollContent
          onRefresh={isTimeStep ? availabilityQuery.refetch : undefined}
        >
          {!isToolbarPinned && toolbar}
          {children}
        </ScrollContent>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
