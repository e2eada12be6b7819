import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing, radius } from '@/theme/tokens';
import { navigateBack } from '@/utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Shows the progress of a guided flow; `step` starts at 1. */
  progress?: { step: number; stepCount: number };
  onBack?(): void;
}

/** The header of a pushed screen, with its back button. */
export function StackHeader({
  title,
  subtitle,
  trailing,
  progress,
  onBack = navigateBack,
}: StackHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Row gap="xs">
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              weight="regular"
              color="muted"
              numberOfLines={1}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
        {progress && (
          <AppText
            variant="caption"
            weight="semibold"
            color="muted"
            isNumeric
          >{`${progress.step}/${progress.stepCount}`}</AppText>
        )}
      </Row>
      {progress && (
        <Row
          accessible
          role="progressbar"
          aria-label={t('common.step', progress)}
          gap="xs"
        >
          {Array.from({ length: progress.stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                index < progress.step && styles.segmentReached,
              ]}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  backButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: palette.border,
  },
  segmentReached: { backgroundColor: palette.accent },
}));
