import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Badge } from '@/components/Badge';
import { Field } from '@/components/Field';
import { ListGroup } from '@/components/ListGroup';
import { usePanel } from '@/features/panel/panel-context';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { CustomerSuggestion } from '@/services/api/generated';
import { listCustomerSuggestionsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { CustomerRow } from './CustomerRow';

interface CustomerSuggestionsProps {
  /** Part of a name or of a phone number. */
  text: string;
  onSelect(customer: CustomerSuggestion): void;
}

const MIN_SEARCH_LENGTH = 2;

export function CustomerSuggestions({
  text,
  onSelect,
}: CustomerSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const search = useDebouncedValue(text.trim());
  const isEnabled = search.length >= MIN_SEARCH_LENGTH;
  const { data } = useQuery({
    ...listCustomerSuggestionsOptions({
      path: usePanel().path,
      query: { search },
    }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  if (!isEnabled || !data?.items.length) return null;
  return (
    <Animated.View entering={FadeIn.duration(150)}>
      <Field label={t('manualBooking.customer.suggestions')}>
        <ListGroup>
          {data.items.map((customer) => (
            <CustomerRow
              key={customer.id}
              customer={customer}
              trailing={<Badge label={t('common.select')} />}
              onPress={() => onSelect(customer)}
            />
          ))}
        </ListGroup>
      </Field>
    </Animated.View>
  );
}
