import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import type { Booking } from '@/services/api/generated';
import { findSlot } from './slot-lookup';
import { StepLayout } from './StepLayout';
import { SummaryDetails } from './SummaryDetails';
import { SummaryFooter } from './SummaryFooter';
import type { BookingFlow } from './use-booking-flow';

interface SummaryStepProps {
  flow: BookingFlow;
  onBooked(booking: Booking): void;
}

export function SummaryStep({ flow, onBooked }: SummaryStepProps): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch, isFetching, isFetchedAfterMount } =
    flow.availabilityQuery;
  // A link to a freed slot must not show the cached grid, where it is still taken.
  const availability = isFetching && !isFetchedAfterMount ? undefined : data;
  const match = findSlot(availability?.items ?? [], flow.draft.start);

  return (
    <StepLayout
      flow={flow}
      title={t(
        flow.movedBooking
          ? 'booking.move.summaryTitle'
          : 'booking.summaryTitle',
      )}
      footer={
        match && (
          <SummaryFooter flow={flow} slot={match.slot} onBooked={onBooked} />
        )
      }
    >
      <QueryContent
        query={{ data: availability, error, refetch }}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {({ cancelCutoffMin }) =>
          match ? (
            <SummaryDetails
              flow={flow}
              slot={match.slot}
              businessDate={match.day.date}
              cancelCutoffMin={cancelCutoffMin}
            />
          ) : (
            <EmptyState
              icon={CalendarOff}
              tone="neutral"
              title={t('booking.unavailableTitle')}
              hint={t('booking.unavailableHint')}
              action={{
                label: t('booking.chooseOtherTime'),
                onPress: flow.goBack,
              }}
            />
          )
        }
      </QueryContent>
    </StepLayout>
  );
}
