import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import type { SmsGateway } from './SmsGateway.ts';

export interface HttpSmsOptions {
  url: string;
  headers: Record<string, string>;
  /** JSON whose strings hold {{text}} and one of {{phone}}, {{phoneDigits}}, {{phoneNational}}. */
  bodyTemplate: string;
  /** For providers that report a failure inside an HTTP 200. */
  successPattern?: RegExp;
  timeoutMs: number;
}

/**
 * Never retries, because a request that timed out may have been delivered.
 * Errors omit the request and the reply, which can hold credentials and codes.
 */
export class HttpSmsGateway implements SmsGateway {
  readonly #options: HttpSmsOptions;

  constructor(options: HttpSmsOptions) {
    this.#options = options;
  }

  async send(phone: string, text: string): Promise<void> {
    const { url, headers, bodyTemplate, successPattern, timeoutMs } =
      this.#options;
    const requestHeaders = new Headers(headers);
    requestHeaders.set('Content-Type', 'application/json');
    const response = await fetch(url, {
      method: 'POST',
      headers: requestHeaders,
      body: renderBody(bodyTemplate, phone, text),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const reply = await response.text();
    if (!response.ok) {
      throw new Error(`SMS provider answered HTTP ${response.status}`);
    }
    if (successPattern && !successPattern.test(reply)) {
      throw new Error('SMS provider reply does not match SMS_SUCCESS_PATTERN');
    }
  }
}

function renderBody(template: string, phone: string, text: string): string {
  const values: Record<string, string> = {
    text,
    phone,
    phoneDigits: phone.slice(1),
    phoneNational: parsePhoneNumberWithError(phone).nationalNumber,
  };
  return template.replace(
    /{{(text|phone|phoneDigits|phoneNational)}}/g,
    (_placeholder, name: string) => JSON.stringify(values[name]).slice(1, -1),
  );
}
