import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { resolveApiUrl } from '@/services/api/client';
import type { Business } from '@/services/api/generated';
import { getCoverDesign } from './cover-design';
import { DrawnCover } from './DrawnCover';

interface BusinessCoverProps {
  business: Pick<Business, 'id' | 'type' | 'photoUrl'>;
  style: StyleProp<ViewStyle>;
}

/** The business's photo over its drawn cover, which shows while the photo is loading or unavailable. */
export function BusinessCover({
  business: { id, type, photoUrl },
  style,
}: BusinessCoverProps): ReactNode {
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <DrawnCover {...getCoverDesign(type, id)} />
      {photoUrl && (
        <Image
          testID="business-photo"
          alt=""
          source={{ uri: resolveApiUrl(photoUrl) }}
          recyclingKey={photoUrl}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });
