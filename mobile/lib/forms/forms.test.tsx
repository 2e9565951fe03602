import { QueryClientProvider, useMutation } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ProfileDialog } from '../../components/account/ProfileDialog';
import { NotesDialog } from '../../components/trips/NotesDialog';
import { Button } from '../../components/ui/Button';
import { WaypointDialog } from '../../components/waypoints/WaypointDialog';
import { createTestDevice } from '../../testing/test-runtime';
import { readProfile, updateProfile } from '../profile/repository';
import { RuntimeContext } from '../runtime/context';
import { ThemeProvider } from '../theme/ThemeProvider';
import { createTrip, readTrip } from '../trips/repository';
import { createWaypoint, listWaypoints, readWaypoint, updateWaypoint } from '../waypoints/repository';

jest.mock('../navigation/use-back-handler', () => ({ useBackHandler: jest.fn() }));
jest.useFakeTimers();

const RECORD_ID = '7c1f6a52-0c0e-4a55-9a53-2f1f0d6b7a10';
const TIMESTAMP = '2027-01-01T00:00:00Z';
const POINT = { lat: -31.5, lon: 138.6 };

let runtime;
let onClose;
beforeEach(() => {
  runtime = createTestDevice().runtime;
  onClose = jest.fn();
});

function renderInApp(element) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <ThemeProvider preferenceStore={runtime.themePreference}>{element}</ThemeProvider>
        </QueryClientProvider>
      </RuntimeContext>
    </SafeAreaInsetsContext>,
  );
}

/** Delivers every event before the next render, as a busy JavaScript thread does. */
async function submitRepeatedly(fieldLabel) {
  const field = await screen.findByLabelText(fieldLabel);
  const button = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
    fireEvent(field, 'submitEditing');
  });
  await waitFor(() => expect(onClose).toHaveBeenCalled());
}

test.each(['resolve', 'reject'])(
  'a button ignores presses until its mutation settles: %s',
  async (outcome) => {
    const pendingMutations = {};
    const mutationFn = jest.fn(
      () => new Promise((resolve, reject) => Object.assign(pendingMutations, { resolve, reject })),
    );
    function StopButton() {
      const { mutate } = useMutation({ mutationFn, meta: { hasInlineError: true } });
      return <Button label="Stop" onPress={mutate} />;
    }
    renderInApp(<StopButton />);
    const pressButton = () => act(async () => fireEvent.press(screen.getByRole('button')));

    await pressButton();
    await pressButton();
    expect(mutationFn).toHaveBeenCalledTimes(1);
    await act(async () => pendingMutations[outcome](new Error('Failed')));
    await pressButton();
    expect(mutationFn).toHaveBeenCalledTimes(2);
  },
);

test('two presses and Enter create one waypoint', async () => {
  renderInApp(<WaypointDialog waypoint={POINT} onClose={onClose} />);
  await submitRepeatedly('Name');
  expect(await listWaypoints(runtime.database)).toHaveLength(1);
});

test('two presses append one note', async () => {
  await createTrip(runtime.database, { id: RECORD_ID, name: 'Flinders' }, TIMESTAMP);
  renderInApp(<NotesDialog tripId={RECORD_ID} onClose={onClose} />);
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Tyres down');
  await submitRepeatedly('Note');
  expect((await readTrip(runtime.database, RECORD_ID)).notes.match(/Tyres down/g)).toHaveLength(1);
});

test('the profile form keeps a vehicle that changed while it was open', async () => {
  renderInApp(<ProfileDialog profile={await readProfile(runtime.database)} onClose={onClose} />);
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Kim');
  fireEvent.changeText(screen.getByLabelText('Vehicle'), 'x');
  fireEvent.changeText(screen.getByLabelText('Vehicle'), '');
  await updateProfile(runtime.database, { vehicle: 'Troopy' }, TIMESTAMP);
  await submitRepeatedly('Display name');
  expect(await readProfile(runtime.database)).toMatchObject({ displayName: 'Kim', vehicle: 'Troopy' });
});

test('the waypoint form keeps a note that changed while it was open', async () => {
  const { database } = runtime;
  await createWaypoint(database, { ...POINT, id: RECORD_ID, name: 'Camp' }, TIMESTAMP);
  renderInApp(<WaypointDialog waypoint={await readWaypoint(database, RECORD_ID)} onClose={onClose} />);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Creek camp');
  await updateWaypoint(database, RECORD_ID, { note: 'Shady' }, TIMESTAMP);
  await submitRepeatedly('Name');
  expect(await readWaypoint(database, RECORD_ID)).toMatchObject({ name: 'Creek camp', note: 'Shady' });
});
