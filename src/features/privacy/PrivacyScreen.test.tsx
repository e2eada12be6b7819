import { screen } from '@testing-library/react-native';
import { renderScreen } from '@test/render-screen';
import { PrivacyScreen } from './PrivacyScreen';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { dataController: 'Örnek A.Ş., kvkk@example.com' } },
}));

test.each([
  ['en', 'Your rights'],
  ['tr', 'Hakların neler?'],
])('is readable in %s before sign-in', (locale, expectedHeading) => {
  renderScreen(<PrivacyScreen />, { user: null, locale });

  expect(
    screen.getByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});

test('names the configured data controller', () => {
  renderScreen(<PrivacyScreen />);

  expect(screen.getByText('Örnek A.Ş., kvkk@example.com')).toBeOnTheScreen();
});
