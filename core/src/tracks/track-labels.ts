import type { Difficulty, RoadAccess, Surface } from '../api/enums';
import type { Track, TrackEnd, TrackObstruction } from '../api/tracks';
import { SURFACE_LABELS } from '../format/labels';
import { formatDistance } from '../format/units';

const UNNAMED_TITLES: Record<Surface, string> = {
  sealed: 'Unnamed road',
  unsealed: 'Unnamed unsealed road',
  '4wd': 'Unnamed 4WD track',
};

const DIFFICULTY_LABELS: Record<Difficulty, string> = { easy: 'Easy', medium: 'Medium', hard: 'Hard' };

/** Most restrictive first. `whole` describes a track with only that access, and `partial` any other. */
const ACCESS_RESTRICTIONS: { access: RoadAccess; whole: string; partial: string }[] = [
  { access: 'private', whole: 'Private – no public access', partial: 'Some sections have no public access' },
  { access: 'permit', whole: 'Permit required', partial: 'Permit required on some sections' },
  { access: 'destination', whole: 'Local access only', partial: 'Some sections are local access only' },
  {
    access: 'unconfirmed',
    whole: 'Public access not confirmed',
    partial: 'Public access not confirmed on some sections',
  },
];

const OBSTRUCTION_LABELS: Record<TrackObstruction['kind'], { cause: string; explanation: string }> = {
  locked_gate: { cause: 'behind a locked gate', explanation: 'Every way in has a locked gate or barrier.' },
  private_road: { cause: 'cut off by private roads', explanation: 'Every way in is closed to the public.' },
  unconnected: { cause: 'not joined to a public road', explanation: 'The map shows no way to drive there.' },
};

const END_LABELS = {
  locked_gate: 'Locked gate or barrier',
  private_road: 'No public access beyond',
  dead_end: 'Dead end',
};

export function getTrackTitle({ name, surface }: Pick<Track, 'name' | 'surface'>): string {
  return name ?? UNNAMED_TITLES[surface];
}

/** A title from `getTrackTitle`, for use inside a sentence: "an unnamed unsealed road". */
export function formatRoadPhrase(title: string): string {
  return Object.values(UNNAMED_TITLES).includes(title) ? title.replace('Unnamed', 'an unnamed') : title;
}

export function formatDifficulty(difficulty: Difficulty | null): string {
  return difficulty ? DIFFICULTY_LABELS[difficulty] : 'Not rated';
}

/** Empty for a track that is public along its whole length. */
export function listAccessRestrictions(accessTypes: readonly RoadAccess[]): string[] {
  return ACCESS_RESTRICTIONS.filter(({ access }) => accessTypes.includes(access)).map(({ whole, partial }) =>
    accessTypes.length === 1 ? whole : partial,
  );
}

export function listSurfaceNotes({ surface, surfaces, isSurfaceInferred }: Track): string[] {
  const notes = surfaces
    .filter((other) => other !== surface)
    .map((other) => `${SURFACE_LABELS[other]} in places`);
  return isSurfaceInferred ? [...notes, 'Surface estimated from the type of road'] : notes;
}

/** Why the map mutes all or part of a track that is not private itself; null when a public road leads to all of it. */
export function describeObstruction({
  obstruction,
  durationS,
}: Track): { title: string; explanation: string } | null {
  if (!obstruction) return null;
  const { cause, explanation } = OBSTRUCTION_LABELS[obstruction.kind];
  const subject = durationS === undefined ? 'This track' : formatDistance(obstruction.lengthM);
  return { title: `${subject} is ${cause}`, explanation };
}

export function describeTrackEnd({ kind, road }: TrackEnd, track: Pick<Track, 'name'>): string {
  if (kind !== 'road') return END_LABELS[kind];
  if (!road?.name)
    return `Joins an ${UNNAMED_TITLES[road?.surface ?? 'sealed'].replace('Unnamed', 'unnamed')}`;
  return road.name === track.name ? `Joins another part of ${road.name}` : `Joins ${road.name}`;
}
