import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function AgendaScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="AgendaScreen" />
    </Screen>
  );
}
