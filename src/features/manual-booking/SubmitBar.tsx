import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';

interface SubmitBarProps {
  title: string;
  subtitle?: string;
  label: string;
  isDisabled: boolean;
  isBusy: boolean;
  onSubmit(): void;
}

/** What is about to be saved, beside the button that saves it. */
export function SubmitBar({
  title,
  subtitle,
  onSubmit,
  ...buttonProps
}: SubmitBarProps): ReactNode {
  return (
    <Row>
      <View aria-live="polite" style={styles.summary}>
        <AppText variant={subtitle ? 'heading' : 'subheading'} isNumeric>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Button
        {...buttonProps}
        requiresConnection
        onPress={onSubmit}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  button: { minWidth: '36%', maxWidth: '55%' },
});
