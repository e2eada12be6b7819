import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, ScrollView, StyleSheet, Pressable } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyleHook } from '@/theme/create-style-hook';
import type { ThemeToneName } from '@/theme/theme';
import { spacing, radius } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: ThemeToneName;
  /** The buttons, main action first. */
  actions: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

/** A centered dialog that is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  actions,
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay role="alertdialog" title={title} onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {icon && <IconTile icon={icon} tone={tone} size={48} />}
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="secondary">{message}</AppText> : null}
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: palette.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
