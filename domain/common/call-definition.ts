import type { z } from 'zod';

/** `member` and `admin` need both the token's claims and a live membership. */
export type CallAccess = 'public' | 'user' | 'member' | 'admin';

export interface CallDefinition {
  access: CallAccess;
  input: z.ZodType;
  output: z.ZodType;
}

export type CallDefinitions = Record<string, CallDefinition>;
