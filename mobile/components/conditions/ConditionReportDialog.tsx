import type { LatLon } from '@saltbush/core/api/common';
import { conditionSchema, type Observation, observationSchema } from '@saltbush/core/api/conditions';
import type { Track } from '@saltbush/core/api/tracks';
import { CONDITION_LABELS } from '@saltbush/core/conditions/condition-rules';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { snapToTrack } from '@saltbush/core/tracks/track-geometry';
import { getTrackTitle } from '@saltbush/core/tracks/track-labels';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { queueReport } from '../../lib/conditions/reports';
import { useValidatedForm } from '../../lib/forms/use-validated-form';
import { useRuntime } from '../../lib/runtime/context';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { CONDITION_APPEARANCE } from './condition-appearance';
import { ObservedDateField } from './ObservedDateField';

const CONDITION_OPTIONS = conditionSchema.options.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
  icon: CONDITION_APPEARANCE[value].icon,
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
  const submission = useMutation({
    mutationFn: (observation: Observation) =>
      queueReport(runtime, {
        ...observation,
        ...snapToTrack(track, point),
        trackId: track.id,
        trackName: track.name,
      }),
    onSuccess() {
      const message = runtime.connectivity.store.getState().isOnline
        ? 'Thanks. Your report shows once a moderator approves it.'
        : 'Report saved. It sends when you’re back online.';
      runtime.feedback.showToast({ message, tone: 'success' });
      onClose();
    },
  });
  const { control, submitForm, formState } = useValidatedForm({
    schema: observationSchema,
    defaultValues: { condition: undefined, note: '', observedOn: today },
    onSubmit: (observation) => submission.mutate(observation),
  });
  return (
    <FormDialog
      title="Report condition"
      subtitle={getTrackTitle(track)}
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
