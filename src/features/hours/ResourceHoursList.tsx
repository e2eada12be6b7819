import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ResourceAvatar } from '@/components/ResourceAvatar';
import { usePanel } from '@/features/panel/panel-context';
import type { Resource } from '@/services/api/generated';
import { formatWeekdays } from './weekly-period';

export function ResourceHoursList({
  resources,
}: {
  resources: Resource[];
}): ReactNode {
  const { t } = useTranslation();
  const { businessType } = usePanel();

  const formatSummary = ({ weeklyHours, breaks }: Resource): string => {
    const days = weeklyHours
      ? formatWeekdays(weeklyHours.map(({ day }) => day)) || t('common.closed')
      : t('hours.resource.followsBusiness');
    const breakLabels = breaks.map(
      ({ label }) => label || t('hours.breaks.untitled'),
    );
    return [days, breakLabels.join(', ')].filter(Boolean).join('\n');
  };

  if (resources.length === 0) {
    return (
      <EmptyState
        icon={CalendarClock}
        title={t(`catalog.resources.${businessType}.emptyTitle`)}
        hint={t('hours.resource.emptyHint')}
      />
    );
  }
  return (
    <>
      <AppText variant="bodySmall" color="muted">
        {t(`hours.resource.${businessType}.listHint`)}
      </AppText>
      <ListGroup>
        {resources.map((resource) => (
          <ListRow
            key={resource.id}
            leading={
              <ResourceAvatar resource={resource} businessType={businessType} />
            }
            title={resource.name}
            subtitle={formatSummary(resource)}
            onPress={() => router.push(`/resource-hours/${resource.id}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
