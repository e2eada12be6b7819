import type { SmsGateway } from '../src/gateways/SmsGateway.ts';

export class FakeSmsGateway implements SmsGateway {
  readonly messages: { phone: string; text: string }[] = [];

  async send(phone: string, text: string): Promise<void> {
    this.messages.push({ phone, text });
  }

  findLatestCode(phone: string): string | undefined {
    const message = this.messages.findLast((item) => item.phone === phone);
    return message?.text.match(/\d{6}/)?.[0];
  }
}
