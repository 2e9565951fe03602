import type { LatLon } from '@saltbush/core/api/common';

// SKELETON: add fields freely. The hook watches while mounted and never prompts by itself.
export interface CurrentLocation {
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  fix:
    | (LatLon & {
        accuracyM: number;
        altM: number | null;
        speedMps: number | null;
        headingDeg: number | null;
        t: number;
      })
    | null;
  /** No fix has arrived for 60 s. */
  hasNoSignal: boolean;
  /** Prompts if needed; when denied, shows the settings prompt and resolves to false. */
  requestAccess: () => Promise<boolean>;
}

export function useCurrentLocation(): CurrentLocation {
  return { permission: 'undetermined', fix: null, hasNoSignal: false, requestAccess: async () => false };
}
