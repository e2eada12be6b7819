import type { PushGateway, PushNotice } from '../src/gateways/PushGateway.ts';

export class FakePushGateway implements PushGateway {
  readonly sends: { userId: string; notice: PushNotice }[] = [];

  async send(userId: string, notice: PushNotice): Promise<void> {
    this.sends.push({ userId, notice });
  }
}
