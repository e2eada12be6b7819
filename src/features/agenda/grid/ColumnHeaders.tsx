import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { createStyleHook } from '@/theme/create-style-hook';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { TIME_AXIS_WIDTH } from '../timeline/TimeAxis';
import type { DayLayout } from './day-layout';

interface ColumnHeadersProps {
  layout: DayLayout;
  scrollX: SharedValue<number>;
}

const MIN_WIDTH_WITH_AVATAR = 96;

export function ColumnHeaders({
  layout: { resources, columnWidth, width },
  scrollX,
}: ColumnHeadersProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));

  return (
    <View style={styles.container}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.row, { width }, scrollStyle]}>
          {resources.map(({ id, name, isActive }) => (
            <View key={id} style={[styles.header, { width: columnWidth }]}>
              {columnWidth >= MIN_WIDTH_WITH_AVATAR && (
                <Avatar
                  name={name}
                  size={28}
                  tone={isActive ? 'accent' : 'neutral'}
                />
              )}
              <View style={styles.text}>
                <AppText
                  role="heading"
                  variant="label"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {name}
                </AppText>
                {!isActive && (
                  <AppText
                    variant="caption"
                    color="muted"
                    maxFontSizeMultiplier={1.3}
                  >
                    {t('catalog.resources.inactive')}
                  </AppText>
                )}
              </View>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  container: { borderBottomWidth: 1, borderColor: palette.border },
  viewport: { marginLeft: TIME_AXIS_WIDTH, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
}));
