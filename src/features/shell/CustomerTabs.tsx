import { Tabs } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '@/features/notices/use-unread-count';
import { createTabOptions, useTabBarOptions } from './tab-options';

const MAX_BADGE_COUNT = 99;

export function CustomerTabs(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="index"
        options={createTabOptions(t('common.tabs.discover'), Compass)}
      />
      <Tabs.Screen
        name="bookings"
        options={createTabOptions(t('common.tabs.bookings'), CalendarCheck)}
      />
      <Tabs.Screen
        name="notices"
        options={{
          ...createTabOptions(t('common.tabs.notices'), Bell),
          ...(unreadCount > 0 && {
            tabBarBadge:
              unreadCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : unreadCount,
            tabBarAccessibilityLabel: t('notices.tabWithUnread', {
              unreadCount,
            }),
          }),
        }}
      />
      <Tabs.Screen
        name="profile"
        options={createTabOptions(t('common.tabs.profile'), User)}
      />
    </Tabs>
  );
}
