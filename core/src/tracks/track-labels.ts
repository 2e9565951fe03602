import type { Difficulty, RoadAccess, Surface } from '../api/enums';
import type { Track } from '../api/tracks';
import { SURFACE_LABELS } from '../format/labels';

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

export function getTrackTitle({ name, surface }: Pick<Track, 'name' | 'surface'>): string {
  return name ?? UNNAMED_TITLES[surface];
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
