import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ResourceHoursScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ResourceHoursScreen" />
    </Screen>
  );
}
