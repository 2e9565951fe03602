import { isWarningCode, type RouteWarning, type WarningCode } from '@saltbush/core/api/route-warnings';
import type { RouteStop } from '@saltbush/core/api/routing';
import { describeWarning } from '@saltbush/core/routing/warning-text';
import type { ReactElement } from 'react';
import { useRuntime } from '../../lib/runtime/context';
import { Column } from '../ui/Layout';
import type { NoticeProps } from '../ui/Notice';
import { RouteNotice } from './RouteNotice';

export const PLAN_THROUGH_LABEL = 'Plan through it anyway';

const APPEARANCES: Record<WarningCode, Pick<NoticeProps, 'tone' | 'icon'>> = {
  preference_unmet: { tone: 'error', icon: 'alert-circle-outline' },
  closure_ignored: { tone: 'error', icon: 'ban-outline' },
  closure_avoided: { tone: 'warning', icon: 'ban-outline' },
  stop_outside_road_network: { tone: 'warning', icon: 'footsteps-outline' },
  stop_roads_not_downloaded: { tone: 'warning', icon: 'cloud-offline-outline' },
  caution: { tone: 'warning', icon: 'warning-outline' },
  seasonal_closure: { tone: 'warning', icon: 'calendar-outline' },
  permit_required: { tone: 'warning', icon: 'document-text-outline' },
  four_wheel_drive: { tone: 'warning', icon: { material: 'car-lifted-pickup' } },
  access_unconfirmed: { tone: 'neutral', icon: 'help-circle-outline' },
  barrier: { tone: 'neutral', icon: { material: 'fence' } },
  water_crossing: { tone: 'neutral', icon: { material: 'waves' } },
  ferry: { tone: 'neutral', icon: 'boat-outline' },
};

export function isSeriousWarning({ code }: RouteWarning): boolean {
  return isWarningCode(code) && APPEARANCES[code].tone === 'error';
}

interface Props {
  stops: readonly RouteStop[];
  warnings: readonly RouteWarning[];
  /** Adds a button to each closure that switches between avoiding it and planning through it. */
  onToggleClosure?: (trackId: string) => void;
}

export function RouteWarnings({ stops, warnings, onToggleClosure }: Props): ReactElement | null {
  const nowMs = useRuntime().services.getTimeMs();
  if (warnings.length === 0) return null;
  function getAction({ code, trackId }: RouteWarning): NoticeProps['action'] {
    if (!onToggleClosure || !trackId || (code !== 'closure_avoided' && code !== 'closure_ignored'))
      return undefined;
    return {
      label: code === 'closure_avoided' ? PLAN_THROUGH_LABEL : 'Avoid it',
      onPress: () => onToggleClosure(trackId),
    };
  }
  return (
    <Column gap="sm">
      {warnings
        .map((warning) => describeWarning(warning, { stops, nowMs }))
        .map((warning, index) => (
          <RouteNotice
            key={index}
            {...APPEARANCES[isWarningCode(warning.code) ? warning.code : 'caution']}
            title={warning.title}
            message={warning.message}
            action={getAction(warning)}
          />
        ))}
    </Column>
  );
}
