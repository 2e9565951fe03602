import type { Facility, FuelType, PoiDetails } from '@saltbush/core/api/pois';
import { POI_FIELD_LABELS } from '@saltbush/core/pois/edits';
import type { ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { playHaptic } from '../../lib/feedback/haptics';
import { useSubmitEdit } from '../../lib/pois/queries';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Long enough that a double tap cannot answer the next question. */
const NEXT_QUESTION_DELAY_MS = 900;

const FACILITY_QUESTIONS: Partial<Record<Facility | FuelType, string>> = {
  toilets: 'Are there toilets?',
  drinkingWater: 'Is there drinking water?',
  showers: 'Are there showers?',
  power: 'Are there powered sites?',
  campfires: 'Are campfires allowed?',
  dogs: 'Are dogs allowed?',
  tents: 'Are tents allowed?',
  caravans: 'Does it take caravans?',
  dumpPoint: 'Is there a dump point?',
  barbecue: 'Are there barbecues?',
  picnicTables: 'Are there picnic tables?',
  wheelchair: 'Is there wheelchair access?',
} satisfies Record<Facility, string>;

interface Props {
  poi: PoiDetails;
  field: Facility | FuelType;
  /** Called as an answer is saved. The question must stay mounted until `onNext`. */
  onAnswer: () => void;
  onNext: () => void;
}

export function FacilityQuestion({ poi, field, onAnswer, onNext }: Props): ReactElement {
  const { mutate: submitEdit, isSuccess: isAnswered } = useSubmitEdit();
  const showNextQuestion = useDebouncedCallback(onNext, NEXT_QUESTION_DELAY_MS);
  function submitAnswer(value: boolean): void {
    playHaptic('success');
    onAnswer();
    submitEdit({ poi, changes: { [field]: value } }, { onSuccess: () => showNextQuestion() });
  }
  const question = FACILITY_QUESTIONS[field] ?? `Is ${POI_FIELD_LABELS[field]} sold here?`;
  return (
    <Card padding="lg" gap="md" role="group" aria-label={question}>
      <Column>
        <Text variant="bodyStrong">{question}</Text>
        <Text variant="small" color={isAnswered ? 'success' : 'textSecondary'}>
          {isAnswered ? 'Thanks, your answer is saved.' : 'Been here? Help the next traveller.'}
        </Text>
      </Column>
      <Row gap="sm">
        <Button fill label="Yes" disabled={isAnswered} onPress={() => submitAnswer(true)} />
        <Button fill label="No" disabled={isAnswered} onPress={() => submitAnswer(false)} />
        <Button variant="text" label="Not sure" disabled={isAnswered} onPress={onNext} />
      </Row>
    </Card>
  );
}
