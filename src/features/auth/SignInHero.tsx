import { LinearGradient } from 'expo-linear-gradient';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { signInDesigns } from '@/components/covers/cover-design';
import { DrawnCover } from '@/components/covers/DrawnCover';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { brandColors } from '@/theme/palette';
import { spacing } from '@/theme/tokens';
import { useStyles } from './SignInScreen.styles';

const MIN_HEIGHT_FOR_COVERS = 700;

export function SignInHero(): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasRoomForCovers =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_COVERS;
  return (
    <LinearGradient
      colors={brandColors.gradient}
      style={[styles.hero, { paddingTop: insets.top + spacing.gutter }]}
    >
      <Row gap="sm">
        <View style={styles.logo}>
          <BellRing size={24} color={brandColors.primary} />
        </View>
        <AppText variant="heading" style={[styles.heroText, styles.fill]}>
          {t('common.appName')}
        </AppText>
        <Touchable
          onPress={() =>
            i18n.changeLanguage(i18n.language === 'tr' ? 'en' : 'tr')
          }
          style={styles.languageButton}
        >
          <Globe size={16} color={brandColors.onGradient} />
          <AppText variant="label" style={styles.heroText}>
            {t('auth.otherLanguage')}
          </AppText>
        </Touchable>
      </Row>
      {hasRoomForCovers && (
        <Row>
          <View style={[styles.cover, styles.leftCover]}>
            <DrawnCover {...signInDesigns.barber} />
          </View>
          <View style={[styles.cover, styles.rightCover]}>
            <DrawnCover {...signInDesigns.pitch} />
          </View>
        </Row>
      )}
      <AppText
        variant={hasRoomForCovers ? 'display' : 'title'}
        maxFontSizeMultiplier={1.3}
        style={styles.heroText}
      >
        {t('auth.headline')}
      </AppText>
    </LinearGradient>
  );
}
