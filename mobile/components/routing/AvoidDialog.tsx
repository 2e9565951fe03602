import { type AvoidOption, avoidOptionSchema } from '@saltbush/core/api/routing';
import { formatCount } from '@saltbush/core/format/units';
import { removeAvoidedStretch } from '@saltbush/core/routing/avoided-stretches';
import type { ReactElement } from 'react';
import type { DraftOptions, DraftUpdate } from '../../lib/routing/draft';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const OPTION_ROWS: Record<AvoidOption, { title: string; icon: IconName }> = {
  unsealed: { title: 'Unsealed roads', icon: { material: 'road-variant' } },
  permit: { title: 'Permits', icon: 'document-text-outline' },
  water_crossing: { title: 'Water crossings', icon: { material: 'waves' } },
  ferry: { title: 'Ferries', icon: 'boat-outline' },
};

interface Props {
  options: DraftOptions;
  onChange: (computeChanges: DraftUpdate) => void;
  onClose: () => void;
}

/** "Avoid", "Avoiding ferries" or "Avoiding permits + 2" */
export function describeAvoidance({ avoid, avoidedStretches }: DraftOptions): string {
  const [firstOption] = avoid;
  if (!firstOption)
    return avoidedStretches.length > 0 ? `Avoiding ${formatCount(avoidedStretches.length, 'road')}` : 'Avoid';
  const otherCount = avoid.length - 1 + avoidedStretches.length;
  const name = firstOption === 'unsealed' ? firstOption : OPTION_ROWS[firstOption].title.toLowerCase();
  return `Avoiding ${name}${otherCount > 0 ? ` + ${otherCount}` : ''}`;
}

export function AvoidDialog({ options, onChange, onClose }: Props): ReactElement {
  function setAvoided(option: AvoidOption, isAvoided: boolean): void {
    onChange(({ avoid }) => ({
      avoid: avoidOptionSchema.options.filter((other) =>
        other === option ? isAvoided : avoid.includes(other),
      ),
    }));
  }

  return (
    <Dialog
      title="Avoid"
      subtitle="Used only where no other road reaches a stop."
      onClose={onClose}
      footer={<Button fill variant="filled" label="Done" onPress={onClose} />}
    >
      <RowGroup>
        {avoidOptionSchema.options.map((option) => (
          <SwitchRow
            key={option}
            {...OPTION_ROWS[option]}
            value={options.avoid.includes(option)}
            onValueChange={(isAvoided) => setAvoided(option, isAvoided)}
          />
        ))}
      </RowGroup>
      {options.avoidedStretches.length > 0 ? (
        <RowGroup>
          {options.avoidedStretches.map((stretch, index) => (
            <ListRow
              key={index}
              icon="ban-outline"
              title={stretch.name ?? 'Unnamed road'}
              subtitle={stretch.polyline ? 'The stretch that was on your route' : 'The whole road'}
              accessory={
                <Button
                  variant="text"
                  label="Allow"
                  accessibilityLabel={`Allow ${stretch.name ?? 'unnamed road'}`}
                  onPress={() =>
                    onChange(({ avoidedStretches }) => ({
                      avoidedStretches: removeAvoidedStretch(avoidedStretches, stretch),
                    }))
                  }
                />
              }
            />
          ))}
        </RowGroup>
      ) : (
        <Text variant="small" color="textSecondary">
          To avoid one road, find it under Roads in your route, or tap it on the Map tab.
        </Text>
      )}
    </Dialog>
  );
}
