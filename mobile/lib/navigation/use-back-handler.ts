import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/context';

/** Android's or the browser's Back calls `onBack` instead of navigating. The newest handler takes precedence. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  const { interceptBack } = useRuntime().services;
  const isActive = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => (isActive ? interceptBack(() => handleBack()) : undefined), [interceptBack, isActive]);
}

/** A Back handler that is inactive while another screen covers this one. */
export function useScreenBackHandler(onBack: (() => void) | undefined): void {
  useBackHandler(useIsFocused() ? onBack : undefined);
}
