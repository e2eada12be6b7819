import * as Linking from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Callout } from '@/components/Callout';
import { useSessionStore } from '@/services/session/session-store';
import { openPushPrompt } from './push-prompt-store';
import { usePushPermission } from './use-push-permission';

/** Says that notices reach only the inbox, and how to change that. Renders nothing while push works. */
export function PushDeniedHint({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const isPushEnabled = useSessionStore(
    ({ pushChoice, user }) =>
      pushChoice === 'accepted' && user.notificationsEnabled,
  );
  if (!permission || (permission === 'granted' && isPushEnabled)) return null;

  return (
    <View style={style}>
      <Callout
        icon={BellOff}
        tone="amber"
        title={t('notices.push.hintTitle')}
        message={t('notices.push.hintMessage')}
        action={
          permission === 'denied'
            ? { label: t('common.openSettings'), onPress: Linking.openSettings }
            : { label: t('notices.push.enable'), onPress: openPushPrompt }
        }
      />
    </View>
  );
}
