import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function NoticesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="NoticesScreen" />
    </Screen>
  );
}
