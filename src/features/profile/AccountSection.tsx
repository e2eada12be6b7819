import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { requestConfirmation } from '@/components/confirmation-store';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useIsOnline } from '@/hooks/use-is-online';
import { signOutMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { endSession, useCurrentUser } from '@/services/session/session-store';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { OwnedBusinessesSheet } from './OwnedBusinessesSheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ownerships = useCurrentUser().memberships.filter(
    ({ isOwner }) => isOwner,
  );
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const closeDeletion = (): void => setIsDeletionOpen(false);
  // The server must confirm, or it would go on sending this user's pushes to the phone.
  const signOut = useMutation({ ...signOutMutation(), onSuccess: endSession });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
    });
    if (isConfirmed) signOut.mutate({});
  }

  return (
    <>
      <SectionHeader title={t('profile.account')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title={t('profile.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          leading={<IconTile icon={LogOut} tone="neutral" />}
          title={t('profile.signOut')}
          trailing={
            signOut.isPending && <ActivityIndicator aria-hidden size={18} />
          }
          disabled={!isOnline || signOut.isPending}
          onPress={confirmSignOut}
        />
        <ListRow
          leading={<IconTile icon={UserX} tone="red" />}
          title={t('profile.deletion.title')}
          titleColor="red"
          trailing={null}
          disabled={!isOnline}
          onPress={() => setIsDeletionOpen(true)}
        />
      </ListGroup>
      {isDeletionOpen &&
        (ownerships.length > 0 ? (
          <OwnedBusinessesSheet
            ownerships={ownerships}
            onClose={closeDeletion}
          />
        ) : (
          <DeleteAccountSheet onClose={closeDeletion} />
        ))}
    </>
  );
}
