import type { LatLon } from '@saltbush/core/api/common';
import { conditionSchema, observationSchema } from '@saltbush/core/api/conditions';
import type { Track } from '@saltbush/core/api/tracks';
import { EFFECT_LABELS } from '@saltbush/core/conditions/condition-text';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { formatDistance } from '@saltbush/core/format/units';
import { snapToTrack } from '@saltbush/core/tracks/track-geometry';
import { getTrackTitle } from '@saltbush/core/tracks/track-labels';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useSendReport } from '../../lib/conditions/queries';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useRuntime } from '../../lib/runtime/context';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { getConditionAppearance } from './condition-appearance';
import { ObservedDateField } from './ObservedDateField';

const CONDITION_OPTIONS = conditionSchema.options.map((value) => ({
  value,
  label: EFFECT_LABELS[value],
  icon: getConditionAppearance({ effect: value }).icon,
}));

interface Props {
  track: Track;
  /** Where the traveller tapped the track. */
  point: LatLon;
  onClose: () => void;
}

export function ConditionReportDialog({ track, point, onClose }: Props): ReactElement {
  const runtime = useRuntime();
  const [today] = useState(() => formatIsoDate(runtime.services.getTimeMs()));
  const submission = useSendReport(onClose);
  const { control, submitForm, formState } = useValidatedForm({
    schema: observationSchema,
    defaultValues: { condition: undefined, note: '', observedOn: today },
    onSubmit: (observation) =>
      submission.mutate({
        ...observation,
        ...snapToTrack(track, point),
        trackId: track.id,
        trackName: track.name,
      }),
  });
  return (
    <FormDialog
      title="Report condition"
      subtitle={`All ${formatDistance(track.lengthM)} of ${getTrackTitle(track)}`}
      submitLabel="Send report"
      hasChanges={formState.isDirty}
      isSubmitting={submission.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="condition"
        render={({ field: { value = null, onChange }, fieldState: { error } }) => (
          <Column gap="xs">
            <SegmentedControl
              label="Condition"
              options={CONDITION_OPTIONS}
              value={value}
              onChange={onChange}
            />
            {error && (
              <Text role="alert" variant="small" color="error">
                {error.message}
              </Text>
            )}
          </Column>
        )}
      />
      <Controller
        control={control}
        name="observedOn"
        render={({ field: { value, onChange } }) => (
          <ObservedDateField value={value} today={today} onChange={onChange} />
        )}
      />
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Water depth, washouts, gates, signs"
        multiline
      />
    </FormDialog>
  );
}
