import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runOperatorCommand, type OperatorContext } from './commands';

/** Uses Application Default Credentials, or the emulator named by FIRESTORE_EMULATOR_HOST. */
function createOperatorContext(): OperatorContext {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('Set GCLOUD_PROJECT to the Firebase project ID.');
  return { db: getFirestore(initializeApp({ projectId })), getNow: Date.now };
}

// JSON escapes the control characters in users' text, which a terminal would otherwise obey.
runOperatorCommand(createOperatorContext, process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
