import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { DOCUMENTS, IDENTITIES } from './documents';

export const RULES_PROJECT_ID = 'demo-rules';

export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: RULES_PROJECT_ID,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const clients = Object.fromEntries(
    Object.entries(IDENTITIES).map(([uid, claims]) => [
      uid,
      (claims
        ? environment.authenticatedContext(uid, claims)
        : environment.unauthenticatedContext()
      ).firestore(),
    ]),
  );

  async function resetDocuments() {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const [path, data] of Object.entries(DOCUMENTS)) batch.set(doc(db, path), data);
      await batch.commit();
    });
  }

  /** Any failure other than a refusal by the rules fails the test. */
  async function isAllowed(uid, operation) {
    const result = operation.run(clients[uid], uid);
    const hasSucceeded = await result.then(
      () => true,
      () => false,
    );
    if (!hasSucceeded) await assertFails(result);
    else if (operation.isWrite) await resetDocuments();
    return hasSucceeded;
  }

  async function listAllowedIdentities(operation) {
    const allowedUids = [];
    for (const uid of Object.keys(IDENTITIES)) {
      if (await isAllowed(uid, operation)) allowedUids.push(uid);
    }
    return allowedUids;
  }

  await resetDocuments();
  return { isAllowed, listAllowedIdentities, cleanup: () => environment.cleanup() };
}
