import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
    | 'customerPhone',
    string
  >
>;

export function ManualBookingScreen(): ReactNode {
  const { t } = useTranslation();
  const { date, start, resourceId, ...customer } =
    useLocalSearchParams<LinkParams>();
  return (
    <CatalogGate title={t('manualBooking.title')}>
      {(catalog) => (
        <ManualBookingForm
          catalog={catalog}
          initialCustomer={customer}
          initialChoice={{ resourceId }}
          initialTime={parseBookingTime(date, start)}
        />
      )}
    </CatalogGate>
  );
}
