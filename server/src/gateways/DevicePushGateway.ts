import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { PushPlatform } from '../db/tables/accounts.ts';
import type {
  PushGateway,
  PushNotice,
  PushResult,
  PushToken,
} from './PushGateway.ts';
import type { PushTransport } from './PushTransport.ts';

export type PushTransports = Partial<Record<PushPlatform, PushTransport>>;

/** When a user's devices disagree, the first of these statuses is the result. */
const STATUS_PRECEDENCE = ['retry', 'delivered', 'failed', 'skipped'];

interface Device {
  userId: string;
  token: string;
  platform: PushPlatform;
}

/** Keeps device tokens in PostgreSQL and sends through the configured transports. */
export class DevicePushGateway implements PushGateway {
  readonly #db: Database;
  readonly #transports: PushTransports;
  /** Reads the devices of simultaneous sends in one query. */
  readonly #deviceLoader = new DataLoader(
    (userIds: readonly string[]) => this.#listDevicesByUser(userIds),
    { cache: false },
  );

  constructor(db: Database, transports: PushTransports) {
    this.#db = db;
    this.#transports = transports;
  }

  /** A session is one device, so its new token replaces its previous one. */
  registerToken(userId: string, pushToken: PushToken): Promise<void> {
    const values = { ...pushToken, userId };
    return this.#db.transaction().execute(async (transaction) => {
      await transaction
        .deleteFrom('pushTokens')
        .where('sessionTokenHash', '=', pushToken.sessionTokenHash)
        .execute();
      await transaction
        .insertInto('pushTokens')
        .values(values)
        .onConflict((conflict) => conflict.column('token').doUpdateSet(values))
        .execute();
    });
  }

  async send(userId: string, notice: PushNotice): Promise<PushResult> {
    const devices = await this.#deviceLoader.load(userId);
    const results = await Promise.all(
      devices.map(({ token, platform }) =>
        this.#sendToDevice(token, platform, notice),
      ),
    );
    results.sort(
      (left, right) =>
        STATUS_PRECEDENCE.indexOf(left.status) -
        STATUS_PRECEDENCE.indexOf(right.status),
    );
    return results[0] ?? { status: 'skipped' };
  }

  async #listDevicesByUser(userIds: readonly string[]): Promise<Device[][]> {
    const { rows } = await sql<Device>`
      select user_id, token, platform from push_tokens where user_id = any(${userIds}::uuid[])
    `.execute(this.#db);
    return userIds.map((id) => rows.filter(({ userId }) => userId === id));
  }

  async #sendToDevice(
    token: string,
    platform: PushPlatform,
    notice: PushNotice,
  ): Promise<PushResult> {
    const transport = this.#transports[platform];
    if (!transport) return { status: 'skipped' };
    const result = await transport.send(token, notice);
    if (result.status !== 'unregistered') return result;
    await this.#db
      .deleteFrom('pushTokens')
      .where('token', '=', token)
      .execute();
    return { status: 'skipped' };
  }
}
