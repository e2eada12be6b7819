import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

type ToastKind = 'success' | 'error' | 'info';

export const useToastStore = create<{
  toast: { message: string; kind: ToastKind } | null;
}>(() => ({ toast: null }));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  if (kind === 'success') playSuccessHaptic();
  if (kind === 'error') playErrorHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message, kind } });
}
