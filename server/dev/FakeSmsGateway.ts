import type { SmsGateway } from '../src/gateways/SmsGateway.ts';

interface SmsMessage {
  phone: string;
  text: string;
}

export class FakeSmsGateway implements SmsGateway {
  readonly messages: SmsMessage[] = [];
  readonly #onSend?: (message: SmsMessage) => void;

  constructor(onSend?: (message: SmsMessage) => void) {
    this.#onSend = onSend;
  }

  async send(phone: string, text: string): Promise<void> {
    this.messages.push({ phone, text });
    this.#onSend?.({ phone, text });
  }

  findLatestCode(phone: string): string | undefined {
    const message = this.messages.findLast((item) => item.phone === phone);
    return message?.text.match(/\d{6}/)?.[0];
  }
}
