import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Image, Modal, ScrollView, StyleSheet, Text, VirtualizedList } from 'react-native';
import { PhotoViewer } from './PhotoViewer';

// The gallery calls this, and jest-expo's image loader lacks it.
jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => undefined);
jest.useFakeTimers();

test('allows landscape, and keeps the current photo at the new window size after a rotation', () => {
  const portrait = Dimensions.get('window');
  const landscape = { ...portrait, width: portrait.height, height: portrait.width };
  render(
    <PhotoViewer
      sources={['a', 'b', 'c'].map((name) => ({ uri: `file:///${name}.jpg` }))}
      initialIndex={0}
      renderHeader={(index) => <Text>Photo {index + 1}</Text>}
      renderFooter={() => null}
      onClose={jest.fn()}
    />,
  );
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  fireEvent(screen.UNSAFE_getByType(VirtualizedList), 'momentumScrollEnd', {
    nativeEvent: { contentOffset: { x: portrait.width } },
  });

  act(() => Dimensions.set({ window: landscape, screen: landscape }));
  const { getItemLayout, initialScrollIndex } = screen.UNSAFE_getByType(VirtualizedList).props;
  expect(getItemLayout(null, initialScrollIndex)).toEqual({
    index: 1,
    length: landscape.width,
    offset: landscape.width,
  });
  expect(StyleSheet.flatten(screen.UNSAFE_getAllByType(ScrollView).at(-1).props.style)).toEqual({
    width: landscape.width,
    height: landscape.height,
  });
  expect(screen.getByText('Photo 2')).toBeTruthy();
});
