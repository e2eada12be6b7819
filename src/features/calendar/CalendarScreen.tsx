import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function CalendarScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="CalendarScreen" />
    </Screen>
  );
}
