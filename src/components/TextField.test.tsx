import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '@test/render-screen';
import { TextField } from './TextField';

test('announces its error', () => {
  renderScreen(<TextField label="Name" error="Fill in this field." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Fill in this field.',
  );
});

test('keeps the keyboard open on "Next"', () => {
  renderScreen(<TextField label="Name" enterKeyHint="next" />);

  expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
});
