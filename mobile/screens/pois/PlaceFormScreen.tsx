import { latLonSchema } from '@saltbush/core/api/common';
import { POI_FIELD_LABELS } from '@saltbush/core/pois/edits';
import { POI_KIND_LABELS, POI_KINDS, type PoiKind } from '@saltbush/core/pois/kinds';
import { listExpectedFlags } from '@saltbush/core/pois/facility-labels';
import { parseCoordinatePair } from '@saltbush/core/search/parse-coordinates';
import { Stack, useRouter } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { FormField } from '../../components/ui/FormField';
import { getPoiKindIcon } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSession } from '../../lib/auth/use-session';
import { playHaptic } from '../../lib/feedback/haptics';
import { useScreenBackHandler } from '../../lib/navigation/use-back-handler';
import { useGoBack } from '../../lib/navigation/use-go-back';
import { type PlaceFormSubject, usePlaceForm } from '../../lib/pois/use-place-form';
import { useRuntime } from '../../lib/runtime/context';
import { useDiscardGuard } from '../../lib/runtime/use-discard-guard';
import { SPACING } from '../../lib/theme/tokens';
import { DuplicateWarning } from './DuplicateWarning';
import { PositionField } from './PositionField';

const ADDABLE_KINDS = POI_KINDS.filter((kind) => kind !== 'national_park');
const COMMON_KIND_COUNT = 6;
const COST_OPTIONS = [
  { value: 'free', label: 'Free' },
  { value: 'paid', label: 'Paid' },
] as const;
const AS_EDIT = { shouldDirty: true };

function KindPicker({
  value,
  onChange,
}: {
  value: PoiKind;
  onChange: (kind: PoiKind) => void;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const kinds = ADDABLE_KINDS.filter(
    (kind, index) => isExpanded || index < COMMON_KIND_COUNT || kind === value,
  );
  return (
    <Row wrap role="group" aria-label="Kind of place" style={styles.chips}>
      {kinds.map((kind) => (
        <Chip
          key={kind}
          label={POI_KIND_LABELS[kind]}
          icon={getPoiKindIcon(kind)}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
      {!isExpanded && <Chip label="More" icon="ellipsis-horizontal" onPress={() => setIsExpanded(true)} />}
    </Row>
  );
}

/** Adds a POI, or corrects one. */
export function PlaceFormScreen({ subject }: { subject: PlaceFormSubject }): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const { feedback } = useRuntime();
  const { user } = useSession();
  const isNew = !('id' in subject);

  function handleQueued(poiId: string): void {
    playHaptic('success');
    feedback.showToast({ message: 'Thanks. Others will see it once it’s approved.', tone: 'success' });
    if (isNew) router.replace(`/pois/${poiId}`);
    else goBack();
  }
  const { control, setValue, submitForm, formState } = usePlaceForm(subject, handleQueued, goBack);
  const [kind, positionText, hasFee, isClosed, flags] = useWatch({
    control,
    name: ['kind', 'positionText', 'hasFee', 'isClosed', 'flags'],
  });
  const position = useMemo(
    () => latLonSchema.safeParse(parseCoordinatePair(positionText)).data ?? null,
    [positionText],
  );
  const expectedFlags = isNew ? listExpectedFlags(kind) : [];
  const requestBack = useDiscardGuard(formState.isDirty, goBack);
  useScreenBackHandler(formState.isDirty ? requestBack : undefined);

  return (
    <Screen
      title={isNew ? 'Add a place' : 'Suggest a correction'}
      onBack={requestBack}
      footer={
        <Button label={isNew ? 'Add place' : 'Send correction'} variant="filled" onPress={submitForm} />
      }
    >
      <Stack.Screen options={{ gestureEnabled: !formState.isDirty }} />
      {isNew && (
        <KindPicker
          value={kind}
          onChange={(nextKind) => {
            setValue('kind', nextKind, AS_EDIT);
            setValue(
              'flags',
              flags.filter((flag) => listExpectedFlags(nextKind).includes(flag)),
            );
          }}
        />
      )}
      {isNew && position && !formState.isSubmitSuccessful && (
        <DuplicateWarning kind={kind} position={position} />
      )}
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      {!isNew && (
        <Card>
          <SwitchRow
            title="Closed for good"
            subtitle="Not just for the season or the day."
            value={isClosed}
            onValueChange={(value) => setValue('isClosed', value, AS_EDIT)}
          />
        </Card>
      )}
      <PositionField control={control} position={position} />
      {expectedFlags.length > 0 && (
        <Section title="What does it have or allow?">
          <Row wrap style={styles.chips}>
            {expectedFlags.map((flag) => (
              <Chip
                key={flag}
                label={POI_FIELD_LABELS[flag]}
                isSelected={flags.includes(flag)}
                onPress={() =>
                  setValue(
                    'flags',
                    flags.includes(flag) ? flags.filter((other) => other !== flag) : [...flags, flag],
                    AS_EDIT,
                  )
                }
              />
            ))}
          </Row>
        </Section>
      )}
      <Section title="Cost">
        <SegmentedControl
          label="Cost"
          options={COST_OPTIONS}
          value={hasFee === null ? null : hasFee ? 'paid' : 'free'}
          onChange={(cost) => {
            setValue('hasFee', cost === 'paid', AS_EDIT);
            if (cost === 'free') setValue('charge', '');
          }}
        />
        {hasFee && (
          <FormField control={control} name="charge" label="Price (optional)" placeholder="$15 a night" />
        )}
      </Section>
      <FormField control={control} name="phone" label="Phone (optional)" keyboardType="phone-pad" />
      <Notice
        message={`A moderator checks it first, and it’s published without your name.${user ? '' : ' It will be sent once you sign in.'}`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACING.sm } });
