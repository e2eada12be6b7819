import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { Business } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { navigateBack } from '@/utils/navigation';
import { useStyles } from './BusinessScreen.styles';
import { FavoriteButton } from './FavoriteButton';
import { shareBusiness } from './share-business';

interface BusinessToolbarProps {
  business: Business | undefined;
  isCoverVisible: boolean;
}

/** Floats over the cover, and becomes a titled bar once the cover has scrolled away. */
export function BusinessToolbar({
  business,
  isCoverVisible,
}: BusinessToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTitle = business !== undefined && !isCoverVisible;
  return (
    <Row
      gap="sm"
      style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}
    >
      {isFocused && business && isCoverVisible && <StatusBar style="light" />}
      {hasTitle && (
        <Animated.View
          entering={FadeIn.duration(150)}
          exiting={FadeOut.duration(150)}
          style={styles.toolbarBackground}
        />
      )}
      <IconButton
        icon={ArrowLeft}
        variant="surface"
        label={t('common.back')}
        onPress={navigateBack}
      />
      <View style={styles.fill}>
        {hasTitle && (
          <AppText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {business.name}
          </AppText>
        )}
      </View>
      {business && (
        <>
          <FavoriteButton business={business} />
          <IconButton
            icon={Share}
            variant="surface"
            label={t('common.share')}
            onPress={() => shareBusiness(business)}
          />
        </>
      )}
    </Row>
  );
}
