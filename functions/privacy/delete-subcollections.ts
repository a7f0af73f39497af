import type { DocumentReference } from 'firebase-admin/firestore';

/**
 * Call it before deleting the document itself. `recursiveDelete` on a document removes it even if
 * a child fails, and a retry would then not find that child.
 */
export async function deleteSubcollections<T>(reference: DocumentReference<T>): Promise<void> {
  for (const collection of await reference.listCollections()) {
    await reference.firestore.recursiveDelete(collection);
  }
}
