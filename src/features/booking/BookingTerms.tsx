import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/use-now';
import { formatDateTime } from '@/utils/dates';
import { NoteRow } from './NoteRow';

/** How to pay, and until when the booking can be cancelled in the app. */
export function BookingTerms({
  cancelDeadline,
}: {
  cancelDeadline: string;
}): ReactNode {
  const { t } = useTranslation();
  const hasDeadlinePassed = useNow() > Date.parse(cancelDeadline);
  return (
    <>
      <NoteRow icon={Wallet} text={t('booking.payAtVenue')} />
      {hasDeadlinePassed ? (
        <NoteRow
          icon={TriangleAlert}
          color="amber"
          text={t('booking.deadlinePassed')}
        />
      ) : (
        <NoteRow
          icon={Undo2}
          text={t('booking.deadline', {
            time: formatDateTime(cancelDeadline),
          })}
        />
      )}
    </>
  );
}
