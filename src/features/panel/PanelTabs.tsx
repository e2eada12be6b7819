import { Tabs } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createTabOptions,
  useTabBarOptions,
} from '@/features/shell/tab-options';
import { usePanel } from './panel-context';

export function PanelTabs(): ReactNode {
  const { t } = useTranslation();
  const { hasPermission } = usePanel();
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Protected guard={hasPermission('agenda', 'bookings')}>
        <Tabs.Screen
          name="agenda"
          options={createTabOptions(t('common.tabs.agenda'), Columns3)}
        />
        <Tabs.Screen
          name="calendar"
          options={createTabOptions(t('common.tabs.calendar'), CalendarDays)}
        />
      </Tabs.Protected>
      <Tabs.Protected guard={hasPermission('customers')}>
        <Tabs.Screen
          name="customers"
          options={createTabOptions(t('common.tabs.customers'), Users)}
        />
      </Tabs.Protected>
      <Tabs.Protected guard={hasPermission('reports')}>
        <Tabs.Screen
          name="reports"
          options={createTabOptions(t('common.tabs.reports'), ChartColumn)}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="manage"
        options={createTabOptions(t('common.tabs.business'), Store)}
      />
    </Tabs>
  );
}
