import { messageSchema } from '@/domain/common/schemas';
import { queryLatestReports } from '@/domain/moderation/queries';
import type { ServerContext } from '@/functions/core/context';
import { runQuery } from '@/functions/core/database';
import { decideVerification } from '@/functions/verification/decide-verification';
import { migrateData } from './migrate';
import { loadPlateTable } from './plate-table';
import { removeReply, removeReview } from './reviews';
import { describeShop, listPendingShops, setSuspended } from './shops';

export type OperatorContext = Pick<ServerContext, 'db' | 'getNow'>;

interface Command {
  parameters: string[];
  description: string;
  run: (getContext: () => OperatorContext, ...values: string[]) => Promise<object>;
}

const COMMANDS: Record<string, Command> = {
  list: {
    parameters: [],
    description: 'Lists the shops that await verification, oldest first.',
    run: (getContext) => listPendingShops(getContext().db),
  },
  show: {
    parameters: ['SHOP_ID'],
    description:
      'Shows a shop with its submission ID, and saves its papers to a temporary directory.',
    run: (getContext, shopId) => describeShop(getContext().db, shopId),
  },
  approve: {
    parameters: ['SHOP_ID', 'SUBMISSION_ID'],
    description: 'Gives the verified mark.',
    async run(getContext, shopId, submissionId) {
      await decideVerification(getContext(), { shopId, submissionId, refusalReason: null });
      return { shopId, verified: true };
    },
  },
  refuse: {
    parameters: ['SHOP_ID', 'SUBMISSION_ID', 'REASON'],
    description: "Refuses or revokes the mark. The shop's admins read REASON.",
    async run(getContext, shopId, submissionId, reason) {
      const refusalReason = messageSchema.safeParse(reason).data;
      if (!refusalReason)
        throw new Error(`REASON must have 1 to ${messageSchema.maxLength} characters.`);
      await decideVerification(getContext(), { shopId, submissionId, refusalReason });
      return { shopId, verified: false };
    },
  },
  suspend: {
    parameters: ['SHOP_ID'],
    description: 'Takes a shop out of searches, leads and new bookings.',
    run: (getContext, shopId) => setSuspended(getContext().db, shopId, true),
  },
  reinstate: {
    parameters: ['SHOP_ID'],
    description: 'Ends a suspension.',
    run: (getContext, shopId) => setSuspended(getContext().db, shopId, false),
  },
  reports: {
    parameters: [],
    description: "Shows users' latest reports of chats and reviews.",
    async run(getContext) {
      const reports = await runQuery(getContext().db, queryLatestReports());
      return reports.map((report) => ({ ...report, at: new Date(report.at) }));
    },
  },
  'remove-review': {
    parameters: ['SHOP_ID', 'REVIEW_ID'],
    description: "Deletes a review and its stars for good. A report's contentPath holds both IDs.",
    run: (getContext, shopId, reviewId) => removeReview(getContext(), shopId, reviewId),
  },
  'remove-reply': {
    parameters: ['SHOP_ID', 'REVIEW_ID'],
    description: "Deletes a shop's reply to a review.",
    run: (getContext, shopId, reviewId) => removeReply(getContext(), shopId, reviewId),
  },
  'load-plates': {
    parameters: ['CSV_FILE'],
    description:
      'Replaces the plate table, which takes effect at the next deploy. Columns: plate, plateRegion, make, model, year, tireSize and optionally rearTireSize.',
    run: (_getContext, csvPath) => loadPlateTable(csvPath),
  },
  migrate: {
    parameters: [],
    description: 'Brings stored data up to this version. It is safe to repeat.',
    run: (getContext) => migrateData(getContext().db),
  },
};

function formatUsage(): string {
  const entries = Object.entries(COMMANDS).map(
    ([name, { parameters, description }]) =>
      `  ${[name, ...parameters].join(' ')}\n      ${description}`,
  );
  return ['Usage: GCLOUD_PROJECT=PROJECT_ID npm run operator -- COMMAND', ...entries].join('\n');
}

export async function runOperatorCommand(
  getContext: () => OperatorContext,
  [name = '', ...values]: string[],
): Promise<object> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (command?.parameters.length !== values.length) throw new Error(formatUsage());
  return command.run(getContext, ...values);
}
