import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function BusinessScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="BusinessScreen" />
    </Screen>
  );
}
