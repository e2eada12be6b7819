import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { renderScreen } from '@test/render-screen';
import { useIsFocused } from '@test/router-mock';
import { Sheet } from './Sheet';

async function renderSheet(props) {
  renderScreen(
    <>
      <Text>Screen content</Text>
      <Sheet title="Edit name" {...props}>
        <Text>Sheet content</Text>
      </Sheet>
    </>,
  );
  return screen.findByLabelText('Edit name');
}

afterEach(() => useIsFocused.mockReturnValue(true));

test('announces its title', async () => {
  await renderSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Edit name',
  );
});

test('hides the screen below it from screen readers', async () => {
  await renderSheet();

  expect(screen.queryByText('Screen content')).toBeNull();
});

test("closes on the screen reader's escape gesture", async () => {
  const onClose = jest.fn();

  fireEvent(await renderSheet({ onClose }), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalled();
});

test('is hidden from screen readers while a dialog covers it', async () => {
  const sheet = await renderSheet({ hasUnsavedChanges: true });

  fireEvent(sheet, 'accessibilityEscape');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('stays closed while its screen is not focused', () => {
  useIsFocused.mockReturnValue(false);

  renderScreen(
    <>
      <Text>Screen content</Text>
      <Sheet title="Edit name" />
    </>,
  );

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Edit name')).toBeNull();
});
