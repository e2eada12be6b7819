import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast-store';
import { useIsOnline } from '@/hooks/use-is-online';
import { getLocale } from '@/i18n';
import { getErrorBody, getErrorMessage } from '@/services/api/errors';
import {
  requestCodeMutation,
  verifyCodeMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { startSession } from '@/services/session/session-store';
import { playErrorHaptic } from '@/utils/haptics';
import { useCountdown } from './use-countdown';

interface CodeVerification {
  resendWaitSec: number;
  lockWaitSec: number;
  errorMessage?: string;
  isVerifying: boolean;
  isResending: boolean;
  verifyCode(code: string, onError: () => void): void;
  resendCode(): void;
}

export function useCodeVerification(
  phone: string,
  resendAfterSec: number,
): CodeVerification {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [resendWaitSec, startResendWait] = useCountdown(resendAfterSec);
  const [lockWaitSec, startLockWait] = useCountdown(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    const {
      code,
      retryAfterSec = 0,
      remainingAttemptCount,
    } = getErrorBody(error) ?? {};
    playErrorHaptic();
    if (code === 'phone_locked') startLockWait(retryAfterSec);
    else if (code === 'resend_too_soon') startResendWait(retryAfterSec);
    else if (code === 'invalid_code' && remainingAttemptCount)
      setErrorMessage(
        t('auth.wrongCode', { attemptCount: remainingAttemptCount }),
      );
    else setErrorMessage(getErrorMessage(error));
  }

  const verification = useMutation({
    ...verifyCodeMutation(),
    meta: {
      handledErrorCodes: [
        'invalid_code',
        'code_expired',
        'phone_locked',
        'rate_limited',
      ],
    },
    onMutate: () => setErrorMessage(undefined),
    onSuccess: ({ token, user }) => startSession(token, user),
    onError: showError,
  });
  const resend = useMutation({
    ...requestCodeMutation(),
    meta: {
      handledErrorCodes: [
        'phone_locked',
        'resend_too_soon',
        'rate_limited',
        'sms_failed',
      ],
    },
    onMutate: () => setErrorMessage(undefined),
    onSuccess(reply) {
      startResendWait(reply.resendAfterSec);
      showToast(t('auth.resent'));
    },
    onError: showError,
  });

  function verifyCode(code: string, onError: () => void): void {
    if (verification.isPending) return;
    if (!isOnline) {
      setErrorMessage(t('errors.network'));
      return onError();
    }
    verification.mutate(
      { body: { phone, code, locale: getLocale() } },
      { onError },
    );
  }

  return {
    resendWaitSec,
    lockWaitSec,
    errorMessage,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    verifyCode,
    resendCode: () => resend.mutate({ body: { phone, locale: getLocale() } }),
  };
}
