import { LinearGradient } from 'expo-linear-gradient';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { BusinessCover } from '@/components/covers/BusinessCover';
import { Row } from '@/components/Row';
import type { Business } from '@/services/api/generated';
import { coverScrimGradient } from '@/theme/cover-colors';
import { callPhone, openDirections } from '@/utils/links';
import { COVER_HEIGHT, useStyles } from './BusinessScreen.styles';
import { LocationCard } from './LocationCard';
import { OpeningHours } from './OpeningHours';
import { PolicyList } from './PolicyList';
import { ResourceList } from './ResourceList';
import { ServiceList } from './ServiceList';

interface BusinessDetailsProps {
  business: Business;
  distanceM: number | null;
}

export function BusinessDetails({
  business,
  distanceM,
}: BusinessDetailsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <BusinessCover
        business={business}
        style={{ height: insets.top + COVER_HEIGHT }}
      />
      <LinearGradient
        colors={coverScrimGradient}
        style={[styles.statusBarScrim, { height: insets.top * 2 }]}
      />
      <View style={styles.body}>
        <View>
          <AppText role="heading" variant="title">
            {business.name}
          </AppText>
          <OpeningHours business={business} />
        </View>
        <Row gap="sm" style={styles.actions}>
          <Button
            variant="tonal"
            isCompact
            icon={Phone}
            label={t('common.call')}
            onPress={() => callPhone(business.phone)}
            style={styles.action}
          />
          <Button
            variant="tonal"
            isCompact
            icon={Navigation}
            label={t('common.directions')}
            onPress={() => openDirections(business)}
            style={styles.action}
          />
        </Row>
        <LocationCard business={business} distanceM={distanceM} />
        {business.isListed ? (
          <>
            <ServiceList business={business} />
            <ResourceList business={business} />
            <PolicyList cancelCutoffMin={business.cancelCutoffMin} />
          </>
        ) : (
          <Callout tone="amber" message={t('business.notBookable')} />
        )}
      </View>
    </>
  );
}
