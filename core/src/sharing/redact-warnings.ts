import type { RouteSegment, RouteWarning } from '../api/routing';

/**
 * These codes summarise several roads, by name and total length. When one of the roads enters a zone,
 * the warning is reworded and not dropped, because a travelling companion needs it for the others.
 */
const GENERAL_TEXTS: Partial<Record<RouteWarning['code'], Pick<RouteWarning, 'title' | 'message'>>> = {
  permit_required: { title: 'Permit required', message: 'Part of this route needs a permit.' },
  four_wheel_drive: { title: '4WD track', message: 'You need a four-wheel drive for part of this route.' },
  access_unconfirmed: {
    title: 'Access unconfirmed',
    message: 'Part of this route may not be open to the public. Obey signs and gates.',
  },
  water_crossing: { title: 'Water on the route', message: 'Check the depth before you cross.' },
  ferry: { title: 'Ferry', message: 'Check sailings and bookings.' },
};

/** Far above any real route's count. It bounds the name matching, since a plan is client data. */
const MAX_WARNING_COUNT = 1_000;

interface RedactedRoute {
  segments: RouteSegment[];
  cutSegments: RouteSegment[];
  /** The new index of each original stop, or -1 for a hidden one. */
  stopIndexes: number[];
}

export function redactWarnings(
  warnings: readonly RouteWarning[],
  { segments, cutSegments, stopIndexes }: RedactedRoute,
): RouteWarning[] {
  const visibleTrackIds = new Set(segments.map((segment) => segment.trackId));
  const cutNames = [...new Set(cutSegments.map((segment) => segment.name ?? 'unnamed'))];
  return warnings.slice(0, MAX_WARNING_COUNT).flatMap((warning) => {
    const { code, trackId, title, message } = warning;
    // A track that the route avoids has no position here, so it may lie in a zone too.
    if (trackId) return visibleTrackIds.has(trackId) ? warning : [];
    if (warning.stopIndex !== undefined) {
      const stopIndex = stopIndexes[warning.stopIndex] ?? -1;
      return stopIndex < 0 ? [] : { ...warning, stopIndex };
    }
    if (!cutNames.some((name) => title.includes(name) || message.includes(name))) return warning;
    const text = GENERAL_TEXTS[code];
    return text ? { code, ...text } : [];
  });
}
