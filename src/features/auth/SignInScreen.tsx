import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CountrySheet } from '@/components/CountrySheet';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { KEYBOARD_CLEARANCE } from '@/components/ScrollContent';
import { SelectField } from '@/components/SelectField';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/use-is-online';
import { getLocale } from '@/i18n';
import { getErrorBody, getErrorMessage } from '@/services/api/errors';
import { requestCodeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { DEFAULT_COUNTRY, parsePhone } from '@/utils/phone';
import { validatePhone } from '@/utils/validation';
import { SignInHero } from './SignInHero';
import { useStyles } from './SignInScreen.styles';
import { formatCountdown } from './use-countdown';

function openCodeEntry(phone: string, resendAfterSec = 0): void {
  router.push({ pathname: '/verify', params: { phone, resendAfterSec } });
}

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [country, setCountry] = useState<CountryCode>(DEFAULT_COUNTRY);
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  const form = useForm({ defaultValues: { phone: '' } });

  const requestCode = useMutation({
    ...requestCodeMutation(),
    meta: {
      handledErrorCodes: [
        'validation_failed',
        'country_not_supported',
        'phone_locked',
        'resend_too_soon',
        'rate_limited',
        'sms_failed',
      ],
    },
    onSuccess: ({ phone, resendAfterSec }) =>
      openCodeEntry(phone, resendAfterSec),
    onError(error, { body }) {
      const { code, retryAfterSec = 0 } = getErrorBody(error) ?? {};
      // The code sent a moment ago is still valid.
      if (code === 'resend_too_soon')
        return openCodeEntry(body.phone, retryAfterSec);
      let message = getErrorMessage(error);
      if (code === 'validation_failed') message = t('common.validation.phone');
      if (code === 'phone_locked')
        message = t('auth.lockedHint', {
          time: formatCountdown(retryAfterSec),
        });
      form.setError('phone', { message });
    },
  });
  const submit = form.handleSubmit(({ phone }) => {
    // The keyboard's Enter key submits although the button is disabled.
    if (requestCode.isPending || !isOnline) return;
    requestCode.mutate({
      body: { phone: parsePhone(phone, country) ?? phone, locale: getLocale() },
    });
  });

  return (
    <Screen isEdgeToEdge background="surface">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <SignInHero />
        <View style={styles.form}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading">
              {t('auth.phoneTitle')}
            </AppText>
            <AppText variant="bodySmall" color="muted">
              {t('auth.phoneHint')}
            </AppText>
          </View>
          <View style={styles.phoneRow}>
            <SelectField
              aria-label={t('common.phone.country')}
              valueText={`+${getCountryCallingCode(country)}`}
              onPress={() => setIsCountrySheetOpen(true)}
            />
            <FormTextField
              control={form.control}
              name="phone"
              validate={(text) => validatePhone(text, country)}
              aria-label={t('common.phone.label')}
              placeholder={t('common.phone.label')}
              inputMode="tel"
              autoComplete="tel"
              onSubmitEditing={submit}
              style={styles.fill}
            />
          </View>
          <Button
            label={t('auth.sendCode')}
            isBusy={requestCode.isPending}
            requiresConnection
            onPress={submit}
          />
          <Touchable
            role="link"
            onPress={() => router.push('/privacy')}
            style={styles.privacyLink}
          >
            <AppText
              variant="caption"
              weight="regular"
              color="muted"
              isCentered
            >
              {`${t('auth.privacyLead')} `}
              <AppText variant="caption" weight="semibold" color="accent">
                {t('auth.privacyLink')}
              </AppText>
            </AppText>
          </Touchable>
        </View>
      </KeyboardAwareScrollView>
      {isCountrySheetOpen && (
        <CountrySheet
          selectedCountry={country}
          onSelect={setCountry}
          onClose={() => setIsCountrySheetOpen(false)}
        />
      )}
    </Screen>
  );
}
