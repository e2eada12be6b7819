import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function CatalogScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="CatalogScreen" />
    </Screen>
  );
}
