import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function CustomerScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="CustomerScreen" />
    </Screen>
  );
}
