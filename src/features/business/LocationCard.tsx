import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { Business } from '@/services/api/generated';
import { useDeviceServices } from '@/services/device/DeviceServices';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';
import { formatLocation } from './format';

interface LocationCardProps {
  business: Business;
  distanceM: number | null;
}

/** The address, joined by the map once its tiles have loaded. */
export function LocationCard({
  business,
  distanceM,
}: LocationCardProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useDeviceServices();
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  return (
    <Card isFlush style={styles.card}>
      <View
        // Flattening this view once the map loads would detach the native map.
        collapsable={false}
        aria-hidden={!isMapLoaded}
        style={[styles.map, !isMapLoaded && styles.loadingMap]}
      >
        <MapView
          lat={business.lat}
          lng={business.lng}
          onLoad={() => setIsMapLoaded(true)}
        />
      </View>
      <Row style={styles.address}>
        <IconTile icon={MapPin} />
        <View style={styles.text}>
          <AppText variant="label" selectable>
            {business.address}
          </AppText>
          <AppText variant="bodySmall" color="muted">
            {formatLocation(business.district, distanceM)}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: { backgroundColor: palette.background },
  map: { width: '100%', height: 140 },
  // A map needs its full size to load tiles, so it is transparent and out of the flow.
  loadingMap: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  address: { padding: spacing.md },
  text: { flex: 1 },
}));
