import { useFriendRequests } from '../../api/friends';
import { useCurrentUser } from '../../session/sessionStore';

/** The Firestore SDK shares one server listener between the components that call this. */
export function useIncomingRequestCount(): number {
  const user = useCurrentUser();
  const requests = useFriendRequests(user).data ?? [];
  return requests.filter((request) => request.addresseeId === user?.id).length;
}
