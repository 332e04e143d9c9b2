const mockExpoEntry = { loads: 0, registerDOMComponent: jest.fn() };
jest.mock('expo/dom/internal', () => (mockExpoEntry.loads++, mockExpoEntry));

test('Expo’s code is loaded only once Android has injected the props', () => {
  jest.useFakeTimers();
  const component = () => null;
  require('./webViewEntry').registerDOMComponent(component);
  jest.advanceTimersByTime(1000);
  expect(mockExpoEntry.loads).toBe(0);

  globalThis.$$EXPO_INITIAL_PROPS = { names: [], props: {} };
  jest.advanceTimersByTime(1000);
  expect(mockExpoEntry.registerDOMComponent.mock.calls).toEqual([[component]]);
});
