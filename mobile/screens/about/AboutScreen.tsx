import { formatDate } from '@saltbush/core/format/dates';
import { TOILET_MAP_CREDIT } from '@saltbush/core/pois/facility-labels';
import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { BrandMark } from '../../components/ui/BrandMark';
import { RowGroup } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useMapMetadata } from '../../lib/map-data/use-map-metadata';
import { useRuntime } from '../../lib/runtime/context';
import { LegalLinks } from './LegalLinks';

const OSM_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

function DataCredits(): ReactElement {
  const { services, feedback } = useRuntime();
  const { metadata } = useMapMetadata();
  const imageryCredit = services.imageryPacks ? '© Mapbox © Maxar' : metadata?.imagery?.attribution;
  return (
    <>
      <Section title="Data credits">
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
            onPress={() => Linking.openURL(OSM_LICENCE_URL).catch(feedback.showError)}
          />
          <ListRow
            icon="earth-outline"
            title="Coast and state borders"
            subtitle="Natural Earth, public domain."
          />
          {metadata?.attribution.includes(TOILET_MAP_CREDIT.title) && (
            <ListRow
              icon={{ material: 'toilet' }}
              title={TOILET_MAP_CREDIT.title}
              subtitle={`${TOILET_MAP_CREDIT.licence}.`}
            />
          )}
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
    </>
  );
}

export function AboutScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen title="About">
      <Row gap="lg">
        <BrandMark size={64} />
        <Column fill>
          <Text variant="heading">Saltbush</Text>
          <Text variant="small" color="textSecondary">{`Version ${Constants.expoConfig?.version}`}</Text>
        </Column>
      </Row>
      <Column gap="xs">
        <RowGroup>
          <ListRow
            icon="checkmark-done-outline"
            title="Check this device"
            subtitle="Test maps, GPS and recording before you leave."
            onPress={() => router.push('/device-check')}
          />
        </RowGroup>
        <LegalLinks />
      </Column>
      <DataCredits />
      <Notice
        tone="warning"
        message="Any map can be wrong or out of date. Obey signs and gates, and check conditions locally."
      />
    </Screen>
  );
}
