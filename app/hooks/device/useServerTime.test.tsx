import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { ServicesContext } from '../../contexts/ServicesContext';
import { ServerClock } from '../../services/live/ServerClock';
import { useNow, useNowUntil } from './useServerTime';

test.each([
  ['useNow', useNow, 60_000],
  ['useNowUntil', useNowUntil, null],
])('%s follows a jump between its first render and its effects', (_name, useTime, argument) => {
  const services = { device: { clock: new ServerClock() } };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const { result } = renderHook(
    () => {
      useLayoutEffect(() => services.device.clock.sync('2001-06-01T12:00:00Z'), []);
      return useTime(argument);
    },
    { wrapper }
  );
  expect(new Date(result.current).getUTCFullYear()).toBe(2001);
});
