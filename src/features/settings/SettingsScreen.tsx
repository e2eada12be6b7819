import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="SettingsScreen" />
    </Screen>
  );
}
