import { formatDate } from '@saltbush/core/format/dates';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useMapMetadata } from '../../lib/map-data/use-map-metadata';
import { useRuntime } from '../../lib/runtime/context';

const OSM_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function CreditsScreen(): ReactElement {
  const { services, feedback } = useRuntime();
  const { metadata } = useMapMetadata();
  const imageryCredit = services.imageryPacks ? '© Mapbox © Maxar' : metadata?.imagery?.attribution;
  return (
    <Screen title="Data credits">
      <Section title="Map">
        <RowGroup>
          {metadata && (
            <ListRow
              icon="map-outline"
              title="Roads, tracks and places"
              subtitle={`${metadata.attribution}. Imported ${formatDate(metadata.importedAt)}.`}
            />
          )}
          <ListRow
            icon="people-outline"
            title="OpenStreetMap"
            subtitle="Its data is © OpenStreetMap contributors, under the Open Database License."
            onPress={() => void openURL(OSM_LICENCE_URL).catch(feedback.showError)}
          />
          <ListRow
            icon="earth-outline"
            title="Coast and state borders"
            subtitle="Natural Earth, public domain."
          />
          {metadata?.terrainBbox && (
            <ListRow
              icon="triangle-outline"
              title="Terrain"
              subtitle="Drawn from tiles in the format of NASA’s Shuttle Radar Topography Mission."
            />
          )}
          {imageryCredit ? <ListRow icon="planet-outline" title="Imagery" subtitle={imageryCredit} /> : null}
        </RowGroup>
      </Section>
      <Section title="Words, symbols and type">
        <RowGroup>
          <ListRow
            icon="chatbox-outline"
            title="Saltbush words"
            subtitle="Chosen from SCOWL, © Kevin Atkinson."
          />
          <ListRow icon="shapes-outline" title="Map symbols" subtitle="Maki and Temaki, CC0." />
          <ListRow
            icon="text-outline"
            title="Typefaces"
            subtitle="Barlow Condensed and Noto Sans, SIL Open Font License."
          />
        </RowGroup>
      </Section>
      <Notice
        tone="warning"
        message="Any map can be wrong or out of date. Obey signs and gates, and check conditions locally."
      />
    </Screen>
  );
}
