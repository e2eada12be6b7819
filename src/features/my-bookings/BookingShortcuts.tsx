import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { Booking } from '@/services/api/generated';
import { useDeviceServices } from '@/services/device/DeviceServices';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { callPhone, openDirections } from '@/utils/links';
import { addToCalendar, shareBooking } from './booking-actions';

interface BookingShortcutsProps {
  booking: Booking;
  isUpcoming: boolean;
  onClose(): void;
}

export function BookingShortcuts({
  booking,
  isUpcoming,
  onClose,
}: BookingShortcutsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { calendar } = useDeviceServices();
  const openBusiness = (): void => {
    onClose();
    router.push(`/business/${booking.businessId}`);
  };

  return (
    <View style={styles.shortcuts}>
      <Shortcut
        icon={Phone}
        label={t('common.call')}
        onPress={() => callPhone(booking.business.phone)}
      />
      <Shortcut
        icon={Navigation}
        label={t('common.directions')}
        onPress={() => openDirections(booking.business)}
      />
      {isUpcoming ? (
        <>
          <Shortcut
            icon={Share}
            label={t('common.share')}
            onPress={() => shareBooking(booking)}
          />
          <Shortcut
            icon={CalendarPlus}
            label={t('myBookings.addToCalendar')}
            onPress={() => addToCalendar(calendar, booking)}
          />
        </>
      ) : (
        <Shortcut
          icon={Store}
          label={t('myBookings.viewBusiness')}
          onPress={openBusiness}
        />
      )}
    </View>
  );
}

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

const MIN_SHORTCUT_WIDTH = 64;

function Shortcut({ icon: Icon, label, onPress }: ShortcutProps): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const minWidth = MIN_SHORTCUT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.shortcut, { flexBasis: minWidth }]}
    >
      <Icon size={20} color={palette.accent} />
      <AppText
        variant="caption"
        weight="semibold"
        color="accent"
        isCentered
        style={{ maxWidth: minWidth }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.tones.accent.tint,
  },
}));
