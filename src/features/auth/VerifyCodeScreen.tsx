import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { useAppTheme } from '@/theme/theme';
import { navigateBack } from '@/utils/navigation';
import { formatPhone } from '@/utils/phone';
import { useCodeVerification } from './use-code-verification';
import { formatCountdown } from './use-countdown';
import { useStyles } from './VerifyCodeScreen.styles';

export function VerifyCodeScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { phone = '', resendAfterSec } = useLocalSearchParams<{
    phone?: string;
    resendAfterSec?: string;
  }>();
  const inputRef = useRef<OtpInputRef>(null);
  const verification = useCodeVerification(phone, Number(resendAfterSec ?? 0));
  const { errorMessage, isVerifying, lockWaitSec, resendWaitSec } =
    verification;

  if (lockWaitSec > 0) {
    return (
      <Screen background="surface">
        <StackHeader title={t('auth.codeTitle')} />
        <EmptyState
          icon={Lock}
          tone="red"
          title={t('auth.lockedTitle')}
          hint={t('auth.lockedHint', { time: formatCountdown(lockWaitSec) })}
          action={{ label: t('auth.changeNumber'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen background="surface">
      <StackHeader title={t('auth.codeTitle')} />
      <ScrollContent>
        <View>
          <AppText color="muted">{t('auth.codeHint')}</AppText>
          <AppText variant="title" isNumeric>
            {formatPhone(phone)}
          </AppText>
        </View>
        <Field error={errorMessage}>
          <OtpInput
            ref={inputRef}
            focusColor={palette.accent}
            onFilled={(code) =>
              verification.verifyCode(code, () => inputRef.current?.clear())
            }
            textInputProps={{ 'aria-label': t('auth.codeLabel') }}
            textProps={{ maxFontSizeMultiplier: 1.4 }}
            theme={{
              containerStyle: styles.digits,
              pinCodeContainerStyle: {
                ...styles.digit,
                ...(errorMessage ? styles.invalidDigit : {}),
              },
              focusedPinCodeContainerStyle: styles.focusedDigit,
              pinCodeTextStyle: styles.digitText,
            }}
          />
        </Field>
        <View style={styles.status}>
          {isVerifying && (
            <ActivityIndicator aria-label={t('common.loading')} />
          )}
          {!isVerifying && resendWaitSec > 0 && (
            <AppText variant="bodySmall" color="muted" isCentered isNumeric>
              {t('auth.resendIn', { time: formatCountdown(resendWaitSec) })}
            </AppText>
          )}
          {!isVerifying && resendWaitSec === 0 && (
            <Button
              variant="tonal"
              label={t('auth.resend')}
              isBusy={verification.isResending}
              requiresConnection
              onPress={verification.resendCode}
            />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}
