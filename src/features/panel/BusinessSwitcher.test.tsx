import { act, screen, userEvent } from '@testing-library/react-native';
import { OWNER_MEMBERSHIP, renderScreen, TEST_USER } from '@test/render-screen';
import { router } from '@test/router-mock';
import {
  updateSessionUser,
  useSessionStore,
} from '@/services/session/session-store';
import { BusinessSwitcher } from './BusinessSwitcher';

const PITCH_MEMBERSHIP = {
  businessId: 'business-2',
  businessName: 'Moda Arena',
  businessType: 'pitch',
  isOwner: false,
  permissions: ['reports'],
};

async function selectBusiness(name) {
  renderScreen(<BusinessSwitcher />, { membership: OWNER_MEMBERSHIP });
  act(() =>
    updateSessionUser({
      ...TEST_USER,
      memberships: [OWNER_MEMBERSHIP, PITCH_MEMBERSHIP],
    }),
  );
  await userEvent.press(
    screen.getByRole('button', { name: 'Switch business: Usta Makas' }),
  );
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('another business opens on a screen that the member may see', async () => {
  await selectBusiness(/Moda Arena/);

  expect(useSessionStore.getState().panelBusinessId).toBe('business-2');
  expect(router.replace).toHaveBeenLastCalledWith('/manage', expect.anything());
});

test('selecting the open business does not navigate', async () => {
  await selectBusiness(/Usta Makas/);

  expect(router.replace).not.toHaveBeenCalled();
});
