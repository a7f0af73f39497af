import { describe, expect, it } from 'vitest';

import { assistantAnswersSchema } from './questions';

describe('assistantAnswersSchema', () => {
  it('accepts a subset of the questions', () => {
    expect(assistantAnswersSchema.parse({ has_spare: 'yes' })).toEqual({ has_spare: 'yes' });
  });

  it("rejects another question's answer", () => {
    expect(assistantAnswersSchema.safeParse({ has_spare: 'blue' }).success).toBe(false);
  });

  it('rejects an unknown question', () => {
    expect(assistantAnswersSchema.safeParse({ phone: 'yes' }).success).toBe(false);
  });
});
