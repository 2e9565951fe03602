import { POI_TEXT_SHAPE, type PoiChanges } from '@saltbush/core/api/poi-edits';
import { facilitySchema, fuelTypeSchema, type PoiDetails } from '@saltbush/core/api/pois';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import { findPositionError } from '@saltbush/core/pois/edits';
import { POI_KINDS } from '@saltbush/core/pois/kinds';
import { parseCoordinatePair } from '@saltbush/core/search/parse-coordinates';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useValidatedForm } from '../forms/use-validated-form';
import { useSubmitEdit } from './queries';

const formSchema = z.object({
  kind: z.enum(POI_KINDS),
  name: z.string().trim(),
  positionText: z.string(),
  hasFee: z.boolean().nullable(),
  charge: z.string().trim(),
  phone: z.string().trim(),
  isClosed: z.boolean(),
  /** The facilities and fuel types that a new POI has. */
  flags: z.array(z.union([facilitySchema, fuelTypeSchema])),
});
export type PlaceFormValues = z.infer<typeof formSchema>;

/** The POI to correct, or the initial values of a new one. */
export type PlaceFormSubject = PoiDetails | Pick<PoiDetails, 'name' | 'kind' | 'lat' | 'lon'>;

/** A mapped value that was not edited is not checked. */
function validateValues(values: PlaceFormValues, poi: PoiDetails | null, context: z.RefinementCtx): void {
  for (const field of ['name', 'charge', 'phone'] as const) {
    const isEdited = !poi || values[field] !== (poi[field] ?? '').trim();
    const issue = isEdited && POI_TEXT_SHAPE[field].safeParse(values[field]).error?.issues[0];
    if (issue) context.addIssue({ code: 'custom', path: [field], message: issue.message });
  }
  const position = parseCoordinatePair(values.positionText);
  const message = position
    ? findPositionError(position, poi)
    : 'Tap the map, or enter coordinates such as -31.5, 138.6';
  if (message) context.addIssue({ code: 'custom', path: ['positionText'], message });
}

function toPoiChanges({
  kind,
  positionText,
  hasFee,
  flags = [],
  ...fields
}: Partial<PlaceFormValues>): PoiChanges {
  const position = parseCoordinatePair(positionText ?? '');
  return {
    ...fields,
    ...(position && { position }),
    ...(typeof hasFee === 'boolean' && { hasFee }),
    ...Object.fromEntries(flags.map((flag) => [flag, true])),
  };
}

/** A correction holds only the edited fields, and a new POI only those that were filled in. */
export function usePlaceForm(
  subject: PlaceFormSubject,
  onQueued: (poiId: string) => void,
  onUnchanged: () => void,
): Omit<UseFormReturn<PlaceFormValues>, 'handleSubmit'> & { submitForm: () => void } {
  const poi = 'id' in subject ? subject : null;
  const { mutate: submitEdit } = useSubmitEdit();
  return useValidatedForm<PlaceFormValues, PlaceFormValues>({
    schema: formSchema.superRefine((values, context) => validateValues(values, poi, context)),
    defaultValues: {
      kind: POI_KINDS.find((kind) => kind === subject.kind) ?? 'campsite',
      name: subject.name,
      positionText: formatDecimalCoordinates(subject),
      hasFee: poi?.hasFee ?? null,
      charge: poi?.charge ?? '',
      phone: poi?.phone ?? '',
      isClosed: poi?.isClosed ?? false,
      flags: [],
    },
    onSubmit({ kind, name, positionText }, editedValues) {
      const edit = poi
        ? { poi, changes: toPoiChanges(editedValues) }
        : { kind, changes: toPoiChanges({ ...editedValues, name, positionText }) };
      submitEdit(edit, { onSuccess: onQueued });
    },
    onUnchanged: poi ? onUnchanged : undefined,
  });
}
