import { useQuery } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { EmptyState } from '@/components/EmptyState';
import { Fab, FAB_CLEARANCE } from '@/components/Fab';
import { QueryContent } from '@/components/QueryContent';
import { ScrollContent } from '@/components/ScrollContent';
import { useCatalogQuery } from '@/features/catalog/use-catalog-query';
import { usePanel } from '@/features/panel/panel-context';
import { listClosuresOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { ClosureCard } from './ClosureCard';
import { ClosureSheet } from './ClosureSheet';

export function ClosuresTab(): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const closuresQuery = useQuery(listClosuresOptions({ path }));
  const catalog = useCatalogQuery().data;
  const [isAdding, setIsAdding] = useState(false);
  const addAction = {
    label: t('hours.closures.add'),
    onPress: () => setIsAdding(true),
  };

  return (
    <>
      <ScrollContent
        onRefresh={closuresQuery.refetch}
        style={{ paddingBottom: FAB_CLEARANCE }}
      >
        <QueryContent query={closuresQuery}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={CalendarOff}
                title={t('hours.closures.emptyTitle')}
                hint={t('hours.closures.emptyHint')}
                action={{ ...addAction, requiresConnection: true }}
              />
            ) : (
              items.map((closure) => (
                <Animated.View
                  key={closure.id}
                  entering={FadeIn}
                  layout={LinearTransition}
                >
                  <ClosureCard closure={closure} />
                </Animated.View>
              ))
            )
          }
        </QueryContent>
      </ScrollContent>
      {Boolean(closuresQuery.data?.items.length) && <Fab {...addAction} />}
      {isAdding && catalog && (
        <ClosureSheet catalog={catalog} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
