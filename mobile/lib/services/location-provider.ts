import type { RawFix } from '@saltbush/core/recording/fix';
import type { Unsubscribe } from './device-status';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  /** False when only an approximate position is allowed. */
  isPrecise: boolean;
  /** False when location is switched off for the whole device. */
  isServiceEnabled: boolean;
  /** Background location is undecided. iOS reports this again after each launch, although it prompts only once. */
  canRequestAlways: boolean;
  /** Android would hide the notification of a recording. */
  isNotificationBlocked?: boolean;
}

/** Fixes for a recording, which continue in the background where the platform allows it. */
export interface RecordingUpdates {
  /** Called once, before React mounts. The process is kept alive until `handler` resolves. */
  setHandler: (handler: (fixes: RawFix[]) => Promise<void>) => void;
  /** Restarts the updates if they are already running. */
  startUpdates: () => Promise<void>;
  stopUpdates: () => Promise<void>;
}

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  /** Calls `listener` whenever the access may have changed. */
  watchAccess: (listener: () => void) => Unsubscribe;
  requestPermission: (permission: 'whileUsing' | 'always' | 'notifications') => Promise<void>;
  /** Null where an app cannot open its settings, as in the browser. */
  openSettings: (() => Promise<void>) | null;
  /** Foreground fixes, for display. */
  watchFixes: (listener: (fix: RawFix) => void) => Unsubscribe;
  recordingUpdates: RecordingUpdates;
}
