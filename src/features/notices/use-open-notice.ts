import { onlineManager, useMutation } from '@tanstack/react-query';
import { router, useSegments, type Href } from 'expo-router';
import { useCallback } from 'react';
import { showToast } from '@/components/toast-store';
import { openCustomerSide, openPanel } from '@/features/panel/panel-navigation';
import { navigateAfterDiscard } from '@/hooks/use-unsaved-changes';
import { i18n } from '@/i18n';
import type { AgendaTarget, NoticeTarget } from '@/services/api/generated';
import { markNoticeReadMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { PushData } from '@/services/device/push';
import {
  findMembership,
  useSessionStore,
} from '@/services/session/session-store';

function openAgenda({ businessId, date, bookingId }: AgendaTarget): void {
  const membership = findMembership(businessId);
  if (!membership) return showToast(i18n.t('errors.forbidden'), 'error');
  void navigateAfterDiscard(() =>
    openPanel(membership, {
      pathname: '/agenda',
      params: { date, ...(bookingId && { bookingId }) },
    }),
  );
}

function openCustomerScreen(href: Href, { dismisses = false } = {}): void {
  if (useSessionStore.getState().side === 'panel')
    void navigateAfterDiscard(() => openCustomerSide(href));
  else if (dismisses) router.dismissTo(href);
  else router.push(href);
}

function openTarget(target: NoticeTarget, isAboveTabs: boolean): void {
  switch (target.type) {
    case 'agenda':
      return openAgenda(target);
    case 'booking':
      return openCustomerScreen(
        {
          pathname: '/bookings',
          params: { bookingId: target.bookingId },
        },
        // From a screen above the tabs, `push` would add a second tab navigator.
        { dismisses: isAboveTabs },
      );
    case 'business':
      return openCustomerScreen(`/business/${target.businessId}`);
    case 'slot':
      return openCustomerScreen({
        pathname: `/book/${target.businessId}`,
        params: {
          serviceIds: target.serviceIds.join(','),
          start: target.start,
          ...(target.resourceId && { resourceId: target.resourceId }),
        },
      });
  }
}

/** Returns the function that opens a notice's target and marks the notice as read. */
export function useOpenNotice(): (
  notice: PushData & { read?: boolean },
) => void {
  // `router.canDismiss()` is false on a screen that a link launched.
  const [sideGroup, screenName]: string[] = useSegments();
  const isAboveTabs = sideGroup === '(customer)' && screenName !== '(tabs)';
  const { mutate: markRead } = useMutation({
    ...markNoticeReadMutation(),
    // A push can outlive the session of the user who received it.
    meta: { handledErrorCodes: ['not_found'] },
  });
  return useCallback(
    ({ noticeId, target, read }) => {
      if (!read && onlineManager.isOnline()) markRead({ path: { noticeId } });
      openTarget(target, isAboveTabs);
    },
    [markRead, isAboveTabs],
  );
}
