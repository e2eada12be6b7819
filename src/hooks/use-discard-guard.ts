import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { confirmDiscard } from '@/components/confirmation-store';
import { useUnsavedChanges } from './use-unsaved-changes';

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const isGuarded = useUnsavedChanges(hasUnsavedChanges);
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
