import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text, View } from 'react-native';
import { MODAL_DISMISSAL_MS, ModalWindow } from './ModalWindow';

jest.mock('../../lib/navigation/use-back-handler', () => ({ useBackHandler: jest.fn() }));

const createWindow = (label) => (
  <ModalWindow key={label} label={label} onRequestClose={jest.fn()}>
    <Text>{label}</Text>
  </ModalWindow>
);

test('presents a replacement window after the dismissal on iOS, and immediately on Android', () => {
  jest.useFakeTimers();
  render(createWindow('Menu'), { wrapper: View });
  act(() => jest.advanceTimersByTime(MODAL_DISMISSAL_MS));
  screen.rerender(createWindow('Rename'));
  expect(screen.queryAllByText('Rename')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.advanceTimersByTime(MODAL_DISMISSAL_MS));
  expect(screen.queryAllByText('Rename')).toHaveLength(1);
});
