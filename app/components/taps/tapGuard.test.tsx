import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperThemes } from '../../utils/theme';
import { ActionButton } from '../ActionButton';
import { TapArea } from './TapArea';
import { blockedAreas, IGNORE_TAPS_MS } from './tapGuard';

const wrapper = ({ children }) => (
  <PaperProvider theme={paperThemes.light}>
    <TapArea>{children}</TapArea>
  </PaperProvider>
);
const wait = ms => act(() => void jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  wait(10_000);
  jest.useRealTimers();
});

test('a button ignores taps for a moment after it appears, and again when it becomes another', () => {
  const onPress = jest.fn();
  const pointerEvents = () => screen.getByRole('button').props.pointerEvents;
  render(<ActionButton label="Accept" onPress={onPress} />, { wrapper });
  for (const label of ['Accept', 'Mark Ready', 'Accept']) {
    screen.rerender(<ActionButton label={label} onPress={onPress} />);
    wait(IGNORE_TAPS_MS - 1);
    expect(pointerEvents()).toBe('none');
    wait(1);
    expect(pointerEvents()).toBeUndefined();
  }
});

test("after the user's own press, only the spot under the finger is blocked", () => {
  function Steps() {
    const [step, setStep] = useState(1);
    return <ActionButton label={`Step ${step}`} onPress={() => setStep(step + 1)} />;
  }
  render(<Steps />, { wrapper });
  wait(IGNORE_TAPS_MS);
  const area = screen.UNSAFE_root.findAll(node => 'onStartShouldSetResponderCapture' in node.props)[0];
  expect(area.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 200, pageY: 700 } })).toBe(false);

  fireEvent.press(screen.getByText('Step 1'));
  expect(blockedAreas.getState()).toMatchObject([{ x: 152, y: 652, width: 96, height: 96 }]);
  fireEvent.press(screen.getByText('Step 2'));
  expect(screen.getByText('Step 3')).toBeTruthy();
  wait(IGNORE_TAPS_MS);
  expect(blockedAreas.getState()).toEqual([]);
});
