import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function MembersScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MembersScreen" />
    </Screen>
  );
}
