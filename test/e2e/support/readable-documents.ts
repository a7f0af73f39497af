import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { LOCAL_PROJECT_ID } from '@/dev/local-project';

async function listDocumentPaths(parent) {
  const paths = [];
  for (const collection of await parent.listCollections()) {
    for (const document of await collection.listDocuments()) {
      paths.push(document.path, ...(await listDocumentPaths(document)));
    }
  }
  return paths;
}

/** Tries to read every document in the database as `user`. Returns what the rules allow, by path. */
export async function readAllowedDocuments(server, { id, role, shopId }) {
  const environment = await initializeTestEnvironment({ projectId: LOCAL_PROJECT_ID });
  const client = environment.authenticatedContext(id, { role, shopId }).firestore();
  const documentsByPath = {};
  for (const path of await listDocumentPaths(server.context.db)) {
    const read = client.doc(path).get();
    await read.then(
      (snapshot) => (documentsByPath[path] = snapshot.data()),
      () => assertFails(read),
    );
  }
  await environment.cleanup();
  return documentsByPath;
}
