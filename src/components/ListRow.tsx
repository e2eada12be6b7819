import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { AppText, type TextColor } from './AppText';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'style'
> {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  /** Usually an IconTile or an Avatar. */
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  style,
  ...props
}: ListRowProps): ReactNode {
  const { palette } = useAppTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="subheading" weight="medium" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, props.disabled && styles.disabled, style]}
      {...props}
    >
      {content}
      {trailing === undefined && (
        <ChevronRight size={20} color={palette.textMuted} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
});
