import { z } from 'zod';

const publicUrlSchema = z
  .url({
    protocol: /^https$/,
    hostname: z.regexes.domain,
    error: 'must be a public https:// address',
  })
  .transform((url) => url.replace(/\/+$/, ''));

const serverConfigSchema = z.object({
  APP_URL: publicUrlSchema,
  PUBLIC_URL: publicUrlSchema,
  MAIL_FROM: z.string('must be a sender address').includes('@'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  HASH_SECRET: z.string('must have at least 32 characters').min(32),
});

export function parseServerConfig(
  environment: Record<string, string | undefined>,
): z.output<typeof serverConfigSchema> {
  const result = serverConfigSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid server configuration: ${problems.join('; ')}. See docs/deploying.md.`);
}
