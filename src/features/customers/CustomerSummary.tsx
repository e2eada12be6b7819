import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { Customer } from '@/services/api/generated';
import { BlockCustomerRow } from './BlockCustomerRow';
import { CustomerProfile } from './CustomerProfile';
import { useStyles } from './CustomerScreen.styles';
import { CustomerStatistics } from './CustomerStatistics';

interface CustomerSummaryProps {
  customer: Customer;
  onEdit(): void;
}

/** Everything above the booking history. */
export function CustomerSummary({
  customer,
  onEdit,
}: CustomerSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  // Only a phone number links a record to an account that could book in the app.
  const canBookInApp = customer.phone !== null;
  return (
    <View style={styles.summary}>
      <CustomerProfile customer={customer} />
      <CustomerStatistics customer={customer} />
      <ListGroup>
        <ListRow
          title={t(customer.note ? 'customers.note' : 'customers.addNote')}
          subtitle={customer.note || t('customers.noteHint')}
          leading={<IconTile icon={StickyNote} tone="amber" />}
          onPress={onEdit}
        />
        {canBookInApp && <BlockCustomerRow customer={customer} />}
      </ListGroup>
      <SectionHeader title={t('customers.history')} />
    </View>
  );
}
