import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { BusinessSwitcherSheet } from './BusinessSwitcherSheet';
import { usePanel } from './panel-context';

/** The name of the open business, as a header button that lists the caller's other businesses. */
export function BusinessSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { businessName } = usePanel();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('panelMenu.switcherLabel', { businessName })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText
          variant="label"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {businessName}
        </AppText>
        <View>
          <ChevronDown size={16} color={palette.textMuted} />
        </View>
      </Touchable>
      {isOpen && <BusinessSwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target within one line of the header.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    borderRadius: radius.sm,
    zIndex: 1,
  },
  name: { flexShrink: 1 },
});
