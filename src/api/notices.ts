import { getNoticesPath, type Notice } from '@/domain/notices/notice';
import { updateDocument } from './documents';

export async function markNoticesRead(uid: string, notices: Notice[]): Promise<void> {
  await Promise.all(
    notices.map(({ id }) => updateDocument(getNoticesPath(uid), id, { isRead: true })),
  );
}
