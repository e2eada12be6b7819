import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PrivacyScreen" />
    </Screen>
  );
}
