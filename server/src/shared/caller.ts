import type { Language, Role, UserStatus } from '@multiservice/domain';

/** Who holds a token, as of the start of the request. A command rechecks what it depends on. */
export interface Visitor {
  id: string;
  /** The hash of the token. */
  sessionId: string;
  /** Null until Profile setup. */
  role: Role | null;
  status: UserStatus;
  language: Language;
}

export interface Caller extends Visitor {
  role: Role;
}

export type Authenticate = (token: string) => Promise<Visitor | undefined>;
