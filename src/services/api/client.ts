import { onlineManager } from '@tanstack/react-query';
import { create, isCancel, type AxiosError } from 'axios';
import { showToast } from '@/components/toast-store';
import { i18n } from '@/i18n';
import { endSession, useSessionStore } from '@/services/session/session-store';
import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;
const GATEWAY_STATUSES = [502, 503, 504];

export const apiAxios = create({ timeout: REQUEST_TIMEOUT_MS });

function isUnreachable(error: AxiosError): boolean {
  if (!error.response) return !isCancel(error);
  return (
    GATEWAY_STATUSES.includes(error.response.status) &&
    getErrorCode(error) !== 'sms_failed'
  );
}

function usesCurrentToken(error: AxiosError): boolean {
  return (
    error.config?.headers.Authorization ===
    `Bearer ${useSessionStore.getState().token}`
  );
}

apiAxios.interceptors.response.use(undefined, (error: AxiosError) => {
  if (isUnreachable(error)) onlineManager.setOnline(false);
  if (error.response?.status === 401 && usesCurrentToken(error)) {
    endSession();
    showToast(i18n.t('errors.unauthorized'), 'error');
  }
  throw error;
});

export function configureApiClient(baseURL: string): void {
  client.setConfig({
    axios: apiAxios,
    baseURL: baseURL.replace(/\/$/, ''),
    auth: () => useSessionStore.getState().token ?? undefined,
  });
}

/** The absolute URL of a server path, such as a `photoUrl`. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}
