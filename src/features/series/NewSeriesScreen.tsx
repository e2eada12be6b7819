import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function NewSeriesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="NewSeriesScreen" />
    </Screen>
  );
}
