import { Stack, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import type { Booking, Business } from '@/services/api/generated';
import type { BookingParams } from './booking-draft';
import { BookingConfirmation } from './BookingConfirmation';
import { ResourceStep } from './ResourceStep';
import { ServicesStep } from './ServicesStep';
import { SummaryStep } from './SummaryStep';
import { TimeStep } from './TimeStep';
import { useBookingFlow, type BookingFlow } from './use-booking-flow';

interface BookingStepsProps {
  business: Business;
  params: BookingParams;
  movedBooking?: Booking;
}

export function BookingSteps({
  business,
  params,
  movedBooking,
}: BookingStepsProps): ReactNode {
  const flow = useBookingFlow(business, params, movedBooking);
  const [savedBooking, setSavedBooking] = useState<Booking>();
  useHardwareBack(useIsFocused() && !savedBooking, flow.goBack);

  if (savedBooking) {
    return (
      <BookingConfirmation
        booking={savedBooking}
        isMoved={movedBooking !== undefined}
      />
    );
  }
  return (
    <>
      {/* The steps share one route, so iOS's back swipe would discard them all. */}
      <Stack.Screen options={{ gestureEnabled: !flow.hasPreviousStep }} />
      <CurrentStep flow={flow} onBooked={setSavedBooking} />
    </>
  );
}

interface CurrentStepProps {
  flow: BookingFlow;
  onBooked(booking: Booking): void;
}

function CurrentStep({ flow, onBooked }: CurrentStepProps): ReactNode {
  switch (flow.draft.step) {
    case 'services':
      return <ServicesStep flow={flow} />;
    case 'resource':
      return <ResourceStep flow={flow} />;
    case 'time':
      return <TimeStep flow={flow} />;
    case 'summary':
      return <SummaryStep flow={flow} onBooked={onBooked} />;
  }
}
