import { session, type Session } from '@/lib/session';
import { useStore } from './useStore';

export function useSession(): Session {
  return useStore(session);
}
