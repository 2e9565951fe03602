import type { RouteWarning } from '@saltbush/core/api/routing';
import type { ReactElement } from 'react';
import { Column } from '../ui/Layout';
import type { NoticeProps } from '../ui/Notice';
import { RouteNotice } from './RouteNotice';

export const PLAN_THROUGH_LABEL = 'Plan through it anyway';

const APPEARANCES: Record<RouteWarning['code'], Pick<NoticeProps, 'tone' | 'icon'>> = {
  closure_ignored: { tone: 'error', icon: 'ban-outline' },
  closure_avoided: { tone: 'warning', icon: 'ban-outline' },
  stop_outside_road_network: { tone: 'warning', icon: 'footsteps-outline' },
  caution: { tone: 'warning', icon: 'warning-outline' },
  seasonal_closure: { tone: 'warning', icon: 'calendar-outline' },
  permit_required: { tone: 'warning', icon: 'document-text-outline' },
  four_wheel_drive: { tone: 'warning', icon: { material: 'car-lifted-pickup' } },
  access_unconfirmed: { tone: 'neutral', icon: 'help-circle-outline' },
  water_crossing: { tone: 'neutral', icon: { material: 'waves' } },
  ferry: { tone: 'neutral', icon: 'boat-outline' },
};

interface Props {
  warnings: readonly RouteWarning[];
  /** Adds a button to each closure that switches between avoiding it and planning through it. */
  onToggleClosure?: (trackId: string) => void;
}

export function RouteWarnings({ warnings, onToggleClosure }: Props): ReactElement | null {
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
      {warnings.map((warning, index) => (
        <RouteNotice
          key={index}
          {...APPEARANCES[warning.code]}
          title={warning.title}
          message={warning.message}
          action={getAction(warning)}
        />
      ))}
    </Column>
  );
}
