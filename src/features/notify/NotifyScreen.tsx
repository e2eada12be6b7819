import { useMutation, useQuery } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useNow } from '@/hooks/use-now';
import {
  getBroadcastStatusOptions,
  sendBroadcastMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showFieldErrors } from '@/utils/validation';
import { BroadcastAvailability } from './BroadcastAvailability';
import { BroadcastFields } from './BroadcastFields';
import { LastBroadcast } from './LastBroadcast';
import { NotifySkeleton } from './NotifySkeleton';

export function NotifyScreen(): ReactNode {
  const { t } = useTranslation();
  const { businessName, path } = usePanel();
  const statusQuery = useQuery(getBroadcastStatusOptions({ path }));
  const form = useForm({
    mode: 'onChange',
    defaultValues: { title: '', body: '' },
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);

  const sendBroadcast = useMutation({
    ...sendBroadcastMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: ({ recipientCount: count }) => {
      showToast(t('notify.sentCount', { count }));
      form.reset();
    },
    onError: (error) => showFieldErrors(form, error),
  });

  const recipientCount = statusQuery.data?.recipientCount ?? 0;
  const nowMs = useNow();
  const nextAllowedAt = statusQuery.data?.nextAllowedAt;
  const isLimited = nextAllowedAt && nowMs < Date.parse(nextAllowedAt);
  const isAllowedNow = statusQuery.data !== undefined && !isLimited;
  // A draft stays on screen when another member sends the day's broadcast first.
  const isFormVisible = isAllowedNow || isDirty;

  const submit = form.handleSubmit(async (body) => {
    const isConfirmed = await requestConfirmation({
      title: t('notify.confirmTitle'),
      message: t('notify.confirmMessage', { count: recipientCount }),
      confirmLabel: t('notify.confirm'),
    });
    if (isConfirmed) sendBroadcast.mutate({ path, body });
  });

  return (
    <Screen
      footer={
        isFormVisible && (
          <Button
            icon={Send}
            label={t('notify.send')}
            isBusy={sendBroadcast.isPending}
            isDisabled={!isAllowedNow || recipientCount === 0}
            requiresConnection
            onPress={submit}
          />
        )
      }
    >
      <StackHeader title={t('panelMenu.notify')} subtitle={businessName} />
      <ScrollContent onRefresh={statusQuery.refetch}>
        <QueryContent query={statusQuery} skeleton={<NotifySkeleton />}>
          {(status) => (
            <>
              <BroadcastAvailability
                recipientCount={recipientCount}
                nextAllowedAt={isLimited ? nextAllowedAt : null}
              />
              {isFormVisible && <BroadcastFields control={form.control} />}
              {!isFormVisible && status.lastBroadcast && (
                <LastBroadcast broadcast={status.lastBroadcast} />
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
