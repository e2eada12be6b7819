import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function HoursScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="HoursScreen" />
    </Screen>
  );
}
