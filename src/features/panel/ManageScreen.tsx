import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ManageScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ManageScreen" />
    </Screen>
  );
}
