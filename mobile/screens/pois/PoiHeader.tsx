import type { PoiDetails } from '@saltbush/core/api/pois';
import { formatLocationText } from '@saltbush/core/format/coordinates';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useTextActions } from '../../lib/runtime/use-text-actions';
import { useGoBack } from '../../lib/navigation/use-go-back';
import { useRuntime } from '../../lib/runtime/context';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { usePageLayout } from './page-layout';

interface Props {
  poi: PoiDetails;
  /** What is behind the header. Over the page it is an opaque bar with the POI's name. */
  backdrop: 'photo' | 'map' | 'page';
}

export function PoiHeader({ poi, backdrop }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { headerHeight, columnStyle } = usePageLayout();
  const { apiUrl } = useRuntime().services;
  const { shareText } = useTextActions();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const variant = backdrop === 'page' ? 'inset' : 'floating';
  const sharePoi = (): void =>
    shareText(`${formatLocationText(poi.name, poi, poi.threeWords)}\n${apiUrl}/app/pois/${poi.id}`, 'Link');
  return (
    <View
      style={[styles.header, backdrop === 'page' && styles.opaque, { height: headerHeight, paddingTop: top }]}
    >
      {backdrop === 'photo' && isFocused && (
        <>
          <StatusBar style="light" />
          <LinearGradient
            colors={[colors.scrim, colors.transparent]}
            style={[StyleSheet.absoluteFill, { height: top * 1.5 }]}
          />
        </>
      )}
      <Row fill gap="sm" justify="space-between" style={[columnStyle, styles.controls]}>
        <IconButton icon="close" label="Close" variant={variant} onPress={goBack} />
        {backdrop === 'page' && (
          <Text variant="heading" numberOfLines={1} aria-hidden>
            {poi.name}
          </Text>
        )}
        <IconButton icon="share-outline" label="Share" variant={variant} onPress={sharePoi} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.card, boxShadow: `0 1px 0 ${colors.border}`, pointerEvents: 'auto' },
  controls: { pointerEvents: 'box-none' },
}));
