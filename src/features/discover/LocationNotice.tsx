import * as Linking from 'expo-linking';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Callout } from '@/components/Callout';
import { useStyles } from './DiscoverScreen.styles';
import type { NearMe } from './use-near-me';

/** Explains why "near me" has not sorted the list. */
export function LocationNotice({
  nearMe: { status, toggle },
}: {
  nearMe: NearMe;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  if (status === 'idle') return null;
  return (
    <Animated.View entering={FadeIn} style={styles.locationNotice}>
      {status === 'locating' ? (
        <Callout icon={LocateFixed} message={t('discover.location.locating')} />
      ) : (
        <Callout
          tone="amber"
          icon={MapPinOff}
          title={t(`discover.location.${status}Title`)}
          message={t(`discover.location.${status}Hint`)}
          action={
            status === 'denied'
              ? {
                  label: t('common.openSettings'),
                  onPress: Linking.openSettings,
                }
              : { label: t('common.retry'), onPress: toggle }
          }
        />
      )}
    </Animated.View>
  );
}
