import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createHarness } from '../support/Harness';

/** With an empty cache, Jest transforms React Native's lazily required modules during the first render. */
const FIRST_RENDER_TIMEOUT_MS = 90_000;

let harness;

beforeEach(async () => {
  harness = await createHarness();
  harness.runtime.outbox = { share: jest.fn() };
  render(<App services={harness.services} />);
  await screen.findByText(
    'No sessions yet. Connect a device or try the demo.',
    {},
    { timeout: FIRST_RENDER_TIMEOUT_MS },
  );
});

const advanceTime = (durationMs) => act(() => harness.clock.advanceTime(durationMs));

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

/** The test renderer has no layout engine, and plots render only after `onLayout`. */
function emitLayoutEvents() {
  const views = screen.root.findAll((node) => node.type === 'View' && node.props.onLayout !== undefined);
  const nativeEvent = { layout: { x: 0, y: 0, width: 320, height: 240 } };
  for (const view of views) fireEvent(view, 'layout', { nativeEvent });
}

async function startDemoRecording() {
  await pressButton('Run Demo');
  await pressButton('Start');
  await pressButton('Start');
  emitLayoutEvents();
}

test('a demo recording ends on Session Review with its analysis and plots', async () => {
  await startDemoRecording();
  await advanceTime(11_000);
  await advanceTime(100);
  emitLayoutEvents();
  expect(screen.getByTestId('stat-eccentricity')).toHaveTextContent('0.025');
  expect(screen.getByTestId('polar-trace')).toBeOnTheScreen();
  expect(screen.getByTestId('line-trace')).toBeOnTheScreen();
});

test('display sleep is disabled only while Record is focused', async () => {
  await startDemoRecording();
  expect(harness.isKeptAwake).toBe(true);
  await pressButton('Stop');
  expect(harness.isKeptAwake).toBe(false);
});

test('a remounted app keeps the gauge connection', async () => {
  await act(() => harness.connectPeripheral('Tilt adapter'));
  screen.unmount();
  render(<App services={harness.services} />);
  expect(await screen.findByText('Connected · Bluetooth')).toBeOnTheScreen();
});

test('Try Again returns to Home after a render error', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  harness.runtime.QrCamera = () => {
    throw new Error('QrCamera failed to render');
  };
  await pressButton('New Session');
  await pressButton(/Scan QR/);
  expect(screen.getByText('QrCamera failed to render')).toBeOnTheScreen();
  consoleSpy.mockRestore();

  await pressButton('Try Again');

  expect(screen.getByRole('button', { name: 'New Session' })).toBeOnTheScreen();
});
