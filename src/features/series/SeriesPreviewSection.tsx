import type { UseQueryResult } from '@tanstack/react-query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Callout } from '@/components/Callout';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { getErrorCode } from '@/services/api/errors';
import type { SeriesPreview } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';

interface SeriesPreviewSectionProps {
  query: UseQueryResult<SeriesPreview, unknown>;
  isOpenEnded: boolean;
}

/** The first week that would be booked, then each week that cannot be. */
export function SeriesPreviewSection({
  query,
  isOpenEnded,
}: SeriesPreviewSectionProps): ReactNode {
  const { t } = useTranslation();
  if (getErrorCode(query.error) === 'validation_failed') {
    return <Callout tone="red" message={t('series.preview.noWeeks')} />;
  }
  return (
    <>
      <SectionHeader title={t('series.preview.title')} />
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ occurrences }) => {
          const firstFree = occurrences.find(({ conflict }) => !conflict);
          return (
            <ListGroup>
              {firstFree && (
                <ListRow
                  leading={<IconTile icon={CalendarCheck} />}
                  title={t('series.preview.firstBooking', {
                    date: formatDate(firstFree.date, 'short'),
                  })}
                  subtitle={
                    isOpenEnded ? t('series.preview.extended') : undefined
                  }
                />
              )}
              {occurrences.map(
                ({ date, conflict }) =>
                  conflict && (
                    <ListRow
                      key={date}
                      title={formatDate(date)}
                      trailing={
                        <Badge
                          tone="red"
                          label={t(`series.conflicts.${conflict}`)}
                        />
                      }
                    />
                  ),
              )}
            </ListGroup>
          );
        }}
      </QueryContent>
    </>
  );
}
