import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function SeriesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="SeriesScreen" />
    </Screen>
  );
}
