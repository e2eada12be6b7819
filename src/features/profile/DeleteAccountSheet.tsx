import { useMutation } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconPoint } from '@/components/IconPoint';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast-store';
import { deleteMeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { endSession } from '@/services/session/session-store';

export function DeleteAccountSheet({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deleteAccount = useMutation({
    ...deleteMeMutation(),
    onSuccess() {
      endSession();
      showToast(t('profile.deletion.done'));
    },
  });

  return (
    <Sheet
      title={t('profile.deletion.title')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('profile.deletion.confirm')}
          isDisabled={!isAcknowledged}
          isBusy={deleteAccount.isPending}
          requiresConnection
          onPress={() => deleteAccount.mutate({})}
        />
      }
    >
      <IconPoint
        icon={CalendarX}
        tone="red"
        text={t('profile.deletion.bookings')}
      />
      <IconPoint
        icon={Eraser}
        tone="red"
        text={t('profile.deletion.personalData')}
      />
      <IconPoint icon={ChartColumn} text={t('profile.deletion.totals')} />
      <Card isFlush>
        <ChoiceRow
          title={t('profile.deletion.acknowledge')}
          isChecked={isAcknowledged}
          onPress={() => setIsAcknowledged(!isAcknowledged)}
        />
      </Card>
    </Sheet>
  );
}
