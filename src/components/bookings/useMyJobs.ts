import {
  createBookingEntry,
  createRequestEntry,
  mergeHistory,
  type MyJobsEntry,
} from '@/domain/bookings/my-jobs';
import {
  queryPastBookings,
  queryUnbookedRequests,
  queryUpcomingBookings,
} from '@/domain/bookings/queries';
import { queryOpenRequests } from '@/domain/requests/queries';
import { useProfile } from '@/src/auth/useSession';
import { combineLoadStatus } from '@/src/hooks/loadable';
import { useLiveQuery, type LiveList } from '@/src/hooks/useLive';

/** Listens to the user's upcoming bookings, then their open requests, then their history. */
export function useMyJobs(): LiveList<MyJobsEntry> {
  const { id: uid } = useProfile();
  const bookings = useLiveQuery(queryUpcomingBookings(uid));
  const requests = useLiveQuery(queryOpenRequests(uid));
  const pastBookings = useLiveQuery(queryPastBookings(uid));
  const pastRequests = useLiveQuery(queryUnbookedRequests(uid));
  const sources = [bookings, requests, pastBookings, pastRequests];
  const controls = {
    ...combineLoadStatus(sources),
    loadMore: () => sources.forEach(({ loadMore }) => loadMore?.()),
  };
  if (!bookings.data || !requests.data || !pastBookings.data || !pastRequests.data) {
    return { ...controls, data: undefined };
  }

  const entries = [
    ...bookings.data.map((job) => createBookingEntry(job, true)),
    ...requests.data.map((request) => createRequestEntry(request, true)),
    ...mergeHistory([
      {
        entries: pastBookings.data.map((job) => createBookingEntry(job, false)),
        hasMore: Boolean(pastBookings.loadMore),
      },
      {
        entries: pastRequests.data.map((request) => createRequestEntry(request, false)),
        hasMore: Boolean(pastRequests.loadMore),
      },
    ]),
  ];
  // A job that has just closed is in two lists until both listeners have reported.
  return { ...controls, data: [...new Map(entries.map((entry) => [entry.id, entry])).values()] };
}
