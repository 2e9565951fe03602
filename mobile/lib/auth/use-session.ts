import { useStore } from 'zustand';
import { useRuntime } from '../runtime/context';
import type { SessionState } from '../session/session';

export function useSession(): SessionState {
  return useStore(useRuntime().session.store);
}
