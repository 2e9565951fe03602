import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchPill } from '../../components/map/SearchPill';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Notice, type NoticeProps } from '../../components/ui/Notice';
import { useSheetInsets } from '../../components/ui/SheetHost';
import { describeError } from '../../lib/feedback/errors';
import { useGoBack } from '../../lib/navigation/use-go-back';
import type { DownloadDraft } from '../../lib/offline/use-download-draft';

const MAX_WIDTH = 520;

interface Props {
  draft: DownloadDraft;
  onSearch: () => void;
  onDrawBox?: () => void;
}

function getNotice({
  isOnlineOnly,
  validationMessage,
  estimateError,
  retryEstimate,
}: DownloadDraft): NoticeProps | null {
  if (isOnlineOnly)
    return {
      icon: 'wifi-outline',
      message: 'Explorer can’t be downloaded. Choose Touring for remote country.',
    };
  if (validationMessage) return { tone: 'warning', message: validationMessage };
  if (!estimateError) return null;
  return {
    tone: 'warning',
    message: describeError(estimateError),
    action: { label: 'Try again', onPress: retryEstimate },
  };
}

/** The notice is an overlay because in the sheet it would resize the map, and so change the area that it describes. */
export function AreaPickerToolbar({ draft, onSearch, onDrawBox }: Props): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const { left } = useSheetInsets();
  const goBack = useGoBack();
  const notice = getNotice(draft);
  return (
    <Column gap="sm" padding="md" style={[styles.toolbar, { top, right, left }]}>
      <Row gap="sm">
        <IconButton variant="floating" icon="chevron-back" label="Back" onPress={goBack} />
        <SearchPill label="State, park or town" onPress={onSearch} />
        {onDrawBox && (
          <IconButton variant="floating" icon="crop-outline" label="Draw a box" onPress={onDrawBox} />
        )}
      </Row>
      {notice && <Notice isFloating {...notice} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', maxWidth: MAX_WIDTH, pointerEvents: 'box-none' },
});
