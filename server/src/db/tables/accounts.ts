import type { Generated } from 'kysely';

export type Locale = 'tr' | 'en';
export type PushPlatform = 'ios' | 'android';

export interface AccountTables {
  users: {
    id: Generated<string>;
    phone: string;
    name: Generated<string>;
    locale: Generated<Locale>;
    notificationsEnabled: Generated<boolean>;
    broadcastsEnabled: Generated<boolean>;
    createdAt: Date;
  };
  sessions: { tokenHash: string; userId: string; createdAt: Date };
  pushTokens: {
    token: string;
    platform: PushPlatform;
    userId: string;
    sessionTokenHash: string;
  };
  signInCodes: {
    phone: string;
    codeHash: string | null;
    sentAt: Date | null;
    expiresAt: Date | null;
    failedAttemptCount: Generated<number>;
    lockedUntil: Date | null;
  };
}
