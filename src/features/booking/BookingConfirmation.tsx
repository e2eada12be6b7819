import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast-store';
import { openPushPromptOnce } from '@/features/push/push-prompt-store';
import type { Booking } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/dates';
import { playSuccessHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/join-details';

interface BookingConfirmationProps {
  booking: Booking;
  isMoved: boolean;
}

const DISPLAY_DURATION_MS = 1600;

/** Shows the saved booking for a moment, then opens My bookings. */
export function BookingConfirmation({
  booking,
  isMoved,
}: BookingConfirmationProps): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const { t } = useTranslation();

  useEffect(() => {
    playSuccessHaptic();
    const timer = setTimeout(() => {
      router.dismissTo('/bookings?period=upcoming');
      showToast(t(isMoved ? 'booking.move.toast' : 'booking.confirmedToast'));
      openPushPromptOnce();
    }, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMoved, t]);

  return (
    <Screen background="surface">
      <View style={styles.content}>
        <Animated.View entering={ZoomIn.duration(250)} style={styles.halo}>
          <Animated.View entering={ZoomIn.delay(100)} style={styles.circle}>
            <Check size={44} strokeWidth={3} color={palette.onAccent} />
          </Animated.View>
        </Animated.View>
        <Animated.View entering={FadeInDown.delay(150)} style={styles.text}>
          <AppText role="heading" variant="display" isCentered>
            {t(`booking.${booking.business.type}.confirmedTitle`)}
          </AppText>
          <AppText variant="subheading" isCentered>
            {formatDateTime(booking.start)}
          </AppText>
          <AppText color="muted" isCentered>
            {joinDetails(booking.business.name, booking.resourceName)}
          </AppText>
        </Animated.View>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.gutter,
  },
  halo: {
    padding: spacing.gutter,
    borderRadius: radius.full,
    backgroundColor: palette.tones.green.soft,
  },
  circle: {
    padding: spacing.gutter,
    borderRadius: radius.full,
    backgroundColor: palette.tones.green.strong,
  },
  text: { gap: spacing.sm },
}));
