import type {
  PushGateway,
  PushNotice,
  PushResult,
  PushToken,
} from '../src/gateways/PushGateway.ts';

export class FakePushGateway implements PushGateway {
  readonly registrations: { userId: string; token: PushToken }[] = [];
  readonly sends: { userId: string; notice: PushNotice }[] = [];

  async registerToken(userId: string, token: PushToken): Promise<void> {
    this.registrations.push({ userId, token });
  }

  async send(userId: string, notice: PushNotice): Promise<PushResult> {
    this.sends.push({ userId, notice });
    return { status: 'delivered' };
  }
}
