import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { i18n } from '@/i18n';
import { spacing } from '@/theme/tokens';
import { parsePhone } from '@/utils/phone';
import { makeOptional, validateName, validatePhone } from '@/utils/validation';
import { CustomerRow } from './CustomerRow';
import { CustomerSuggestions } from './CustomerSuggestions';
import type { CustomerInput } from './use-customer-input';

interface CustomerSelectorProps {
  input: CustomerInput;
  isNameRequired?: boolean;
  autoFocus?: boolean;
}

function validateCustomerName(text: string): string | undefined {
  return parsePhone(text)
    ? i18n.t('manualBooking.customer.phoneInName')
    : validateName(text);
}

/** The name and phone fields with their suggestions, or the card of the chosen customer. */
export function CustomerSelector({
  input: { form, knownCustomer, setKnownCustomer },
  isNameRequired,
  autoFocus,
}: CustomerSelectorProps): ReactNode {
  const { t } = useTranslation();
  const [name, phone] = useWatch({
    control: form.control,
    name: ['name', 'phone'],
  });

  if (knownCustomer) {
    return (
      <Card isFlush>
        <CustomerRow
          customer={knownCustomer}
          trailing={
            <IconButton
              icon={X}
              color="muted"
              label={t('manualBooking.customer.change')}
              onPress={() => setKnownCustomer(null)}
              style={styles.clearButton}
            />
          }
        />
      </Card>
    );
  }
  return (
    <>
      <View style={styles.fields}>
        <FormTextField
          control={form.control}
          name="name"
          validate={
            isNameRequired
              ? validateCustomerName
              : makeOptional(validateCustomerName)
          }
          label={t('manualBooking.customer.name')}
          placeholder={t('manualBooking.customer.namePlaceholder')}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('phone')}
          style={styles.field}
        />
        <FormTextField
          control={form.control}
          name="phone"
          validate={makeOptional(validatePhone)}
          label={t('manualBooking.customer.phone')}
          placeholder={t('manualBooking.customer.optional')}
          inputMode="tel"
          autoComplete="off"
          enterKeyHint="done"
          style={styles.field}
        />
      </View>
      <CustomerSuggestions
        text={phone || name}
        onSelect={(customer) => {
          Keyboard.dismiss();
          setKnownCustomer(customer);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 150 },
  clearButton: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
