import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { describeError } from '../../lib/feedback/errors';
import { useRuntime } from '../../lib/runtime/context';
import { getTripImporter } from '../../lib/trip-files/trip-importer';

/** The progress or the failure of a file's import. */
export function ImportStatus(): ReactElement | null {
  const { store, cancelImport, dismissError } = getTripImporter(useRuntime());
  const { progress, error } = useStore(store);
  if (error) {
    return (
      <Notice
        tone="error"
        title="Nothing was imported"
        message={describeError(error)}
        onDismiss={dismissError}
      />
    );
  }
  return (
    progress && (
      <Card padding="lg">
        <Row gap="lg">
          <Column fill gap="sm">
            <Text variant="smallStrong" numberOfLines={1}>{`Importing ${progress.fileName}`}</Text>
            <ProgressBar label="Import progress" progress={progress.percentage / 100} />
          </Column>
          <Button label="Cancel" onPress={cancelImport} />
        </Row>
      </Card>
    )
  );
}
