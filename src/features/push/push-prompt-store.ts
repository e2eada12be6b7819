import { create } from 'zustand';
import { useSessionStore } from '@/services/session/session-store';

export const usePushPromptStore = create(() => ({ isOpen: false }));

export function openPushPrompt(): void {
  usePushPromptStore.setState({ isOpen: true });
}

/** Call it when push first becomes useful. It asks once per sign-in. */
export function openPushPromptOnce(): void {
  if (useSessionStore.getState().pushChoice === 'unasked') openPushPrompt();
}
