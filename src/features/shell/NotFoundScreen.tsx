import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useIsSignedIn } from '@/services/session/session-store';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homePath = useIsSignedIn() ? '/' : '/sign-in';
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={MapPinOff}
          title={t('common.states.notFoundTitle')}
          hint={t('common.states.notFoundHint')}
          action={{
            label: t('common.states.goHome'),
            onPress: () => router.replace(homePath),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
