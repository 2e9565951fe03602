import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PoiErrorPanel } from '../../components/pois/PoiErrorPanel';
import { Button } from '../../components/ui/Button';
import { CategoryIcon } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { usePoi } from '../../lib/pois/queries';
import { PoiPreview } from '../pois/PoiPreview';

export function PoiSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const router = useRouter();
  const query = usePoi(id);
  const poi = query.data;
  if (!poi) {
    return (
      <Sheet title="Place" halfFraction={0.55} onClose={onClose}>
        {query.error ? <PoiErrorPanel query={query} /> : <SkeletonRows rowCount={2} />}
      </Sheet>
    );
  }
  const openDetail = (): void => router.push(`/pois/${id}`);
  return (
    <Sheet
      title={poi.name}
      subtitle={[poi.kindLabel, poi.town, poi.verified && 'Verified'].filter(Boolean).join(' · ')}
      leading={<CategoryIcon category={poi.category} kind={poi.kind} size={44} />}
      halfFraction={0.63}
      onExpand={openDetail}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button fill isLarge label="Details" onPress={openDetail} />
          <Button
            fill
            isLarge
            label="Navigate"
            icon="navigate"
            variant="filled"
            onPress={() => router.push(`/pois/${id}/navigate`)}
          />
        </Row>
      }
    >
      <PoiPreview poi={poi} />
    </Sheet>
  );
}
