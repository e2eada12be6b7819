import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentBusinessDate } from '@/features/agenda/use-agenda-week';
import { parseBookingTime } from './booking-time';
import { CatalogGate } from './CatalogGate';
import { ManualBookingForm } from './ManualBookingForm';

type LinkParams = Partial<
  Record<
    | 'date'
    | 'start'
    | 'resourceId'
    | 'customerId'
    | 'customerName'
    | 'customerPhone'
    | 'isCustomerBlocked',
    string
  >
>;

export function ManualBookingScreen(): ReactNode {
  const { t } = useTranslation();
  const { date, start, resourceId, isCustomerBlocked, ...customer } =
    useLocalSearchParams<LinkParams>();
  const currentDate = useCurrentBusinessDate();
  return (
    <CatalogGate title={t('manualBooking.title')}>
      {(catalog) => (
        <ManualBookingForm
          catalog={catalog}
          initialCustomer={{
            ...customer,
            isCustomerBlocked: isCustomerBlocked === 'true',
          }}
          initialChoice={{ resourceId }}
          initialTime={parseBookingTime({ date, start }, currentDate)}
        />
      )}
    </CatalogGate>
  );
}
