import type { Profile } from '@saltbush/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';
import { EMPTY_PROFILE, readProfile, updateProfile } from './repository';

export function useProfile(): { profile: Profile; isLoaded: boolean } {
  const { data } = useLocalQuery({ queryKey: ['profile'], tableNames: ['profiles'], read: readProfile });
  return { profile: data ?? EMPTY_PROFILE, isLoaded: data !== undefined };
}

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<Profile>> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (changes) => updateProfile(runtime.database, changes, getTimestamp(runtime)),
  });
}
