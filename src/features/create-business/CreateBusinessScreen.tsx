import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function CreateBusinessScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="CreateBusinessScreen" />
    </Screen>
  );
}
