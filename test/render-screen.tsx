import {
  notifyManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { useConfirmationStore } from '@/components/confirmation-store';
import { ConfirmationHost } from '@/components/ConfirmationHost';
import { OverlayHost } from '@/components/Overlay';
import { useToastStore } from '@/components/toast-store';
import { ToastHost } from '@/components/ToastHost';
import { PanelContext } from '@/features/panel/panel-context';
import { i18n } from '@/i18n';
import { queryClient } from '@/services/api/query-client';
import { DeviceServicesContext } from '@/services/device/DeviceServices';
import { endSession, startSession } from '@/services/session/session-store';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { useLocalSearchParams } from './router-mock';

export const TEST_USER = {
  id: 'user-1',
  phone: '+905320000000',
  name: 'Ali Demir',
  locale: 'en',
  notificationsEnabled: true,
  broadcastsEnabled: true,
  createdAt: '2027-01-01T09:00:00.000Z',
  utcOffsetMin: 180,
  memberships: [],
};

export const OWNER_MEMBERSHIP = {
  businessId: 'business-1',
  businessName: 'Usta Makas',
  businessType: 'barber',
  isOwner: true,
  permissions: [
    'agenda',
    'bookings',
    'catalog',
    'hours',
    'customers',
    'reports',
    'notify',
    'members',
  ],
};

// An infinite gcTime starts no timer that would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// Query updates arrive on a timer, outside the act() scope of any user event.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  jest.clearAllMocks();
  // Monday 08:00 in Istanbul.
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T05:00:00Z'));
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
  useToastStore.setState({ toast: null });
  useConfirmationStore.setState({ pending: null });
});

/** Renders a screen inside the app's providers, in English. `user: null` is signed out; `membership` opens the panel. */
export function renderScreen(screen, options = {}) {
  const {
    user = TEST_USER,
    membership = null,
    params = {},
    locale = 'en',
    deviceServices = {},
  } = options;
  void i18n.changeLanguage(locale);
  useLocalSearchParams.mockReturnValue(params);
  if (user)
    startSession(
      'test-token',
      membership ? { ...user, memberships: [membership] } : user,
    );
  else endSession();

  return render(
    <DeviceServicesContext value={deviceServices}>
      <QueryClientProvider client={queryClient}>
        <PanelContext value={membership}>
          <AppThemeProvider side={membership ? 'panel' : 'customer'}>
            <OverlayHost>
              {screen}
              <ConfirmationHost />
            </OverlayHost>
            <ToastHost />
          </AppThemeProvider>
        </PanelContext>
      </QueryClientProvider>
    </DeviceServicesContext>,
  );
}
