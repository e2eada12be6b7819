import { useMutation } from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Store from 'lucide-react-native/icons/store';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Dialog } from '@/components/Dialog';
import { IconPoint } from '@/components/IconPoint';
import { updateMe } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { useDeviceServices } from '@/services/device/DeviceServices';
import {
  updateSessionUser,
  useCurrentUser,
  useSessionStore,
} from '@/services/session/session-store';
import { PUSH_PERMISSION_QUERY_KEY } from './use-push-permission';

/** Explains push and takes the separate choice about broadcasts, before the system prompt. */
export function PushPromptDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { push } = useDeviceServices();
  const user = useCurrentUser();
  const isMember = user.memberships.length > 0;
  // Before the first choice, `user.broadcastsEnabled` is only the server's default.
  const hasChosen = useSessionStore((state) => state.pushChoice === 'accepted');
  const [broadcastsEnabled, setBroadcastsEnabled] = useState(
    hasChosen && user.broadcastsEnabled,
  );

  const enablePush = useMutation({
    async mutationFn() {
      const { data: updatedUser } = await updateMe({
        body: { notificationsEnabled: true, broadcastsEnabled },
      });
      updateSessionUser(updatedUser);
      return push.requestPermission();
    },
    onSuccess(permission) {
      queryClient.setQueryData(PUSH_PERMISSION_QUERY_KEY, permission);
      useSessionStore.setState({ pushChoice: 'accepted' });
      onClose();
    },
  });

  function postponePush(): void {
    useSessionStore.setState({ pushChoice: 'postponed' });
    onClose();
  }

  return (
    <Dialog
      icon={BellRing}
      title={t(
        isMember ? 'notices.push.staffPromptTitle' : 'notices.push.promptTitle',
      )}
      onClose={postponePush}
      actions={
        <>
          <Button
            label={t('notices.push.enable')}
            isBusy={enablePush.isPending}
            requiresConnection
            onPress={enablePush.mutate}
          />
          <Button
            variant="text"
            isCompact
            label={t('notices.push.postpone')}
            onPress={postponePush}
          />
        </>
      }
    >
      {isMember ? (
        <IconPoint
          icon={Store}
          tone="green"
          text={t('notices.push.staffBenefit')}
        />
      ) : (
        <IconPoint
          icon={AlarmClock}
          tone="green"
          text={t('notices.push.reminderBenefit')}
        />
      )}
      <IconPoint
        icon={Zap}
        tone="amber"
        text={t('notices.push.freedBenefit')}
      />
      <Card isFlush>
        <ChoiceRow
          title={t('notices.push.broadcastChoice')}
          isChecked={broadcastsEnabled}
          onPress={() => setBroadcastsEnabled(!broadcastsEnabled)}
        />
      </Card>
    </Dialog>
  );
}
