/**
 * Reads every document of a server's project in one request to the emulator. `text` is the JSON of
 * its fields, and the times are in milliseconds.
 */
export async function listAllDocuments({ context }) {
  const root = `projects/${context.db.projectId}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  if (!response.ok) throw new Error(`runQuery failed: ${await response.text()}`);
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  return documents.map(({ name, fields = {}, createTime, updateTime }) => ({
    path: name.slice(root.length + 1),
    text: JSON.stringify(fields),
    createTime: Date.parse(createTime),
    updateTime: Date.parse(updateTime),
  }));
}
