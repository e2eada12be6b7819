import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ProfileScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ProfileScreen" />
    </Screen>
  );
}
