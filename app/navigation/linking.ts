import type { LinkingOptions } from '@react-navigation/native';
import { demoPane } from '../utils/host';
import { maySee, type ScreenName, type Viewer } from '../utils/screenAccess';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import type { StackRoutes } from './types';

const pathsFor = (viewer: Viewer, screens: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(screens).flatMap(([name, { path }]) => (maySee(viewer, name as ScreenName) ? [[name, path]] : [])));

const FIRST_SCREENS: Partial<Record<Viewer, keyof StackRoutes>> = { visitor: 'SignIn', newcomer: 'Welcome' };

export const firstScreenOf = (viewer: Viewer): keyof StackRoutes => FIRST_SCREENS[viewer] ?? 'Tabs';

/** Gives each screen an address, so that a browser's Back and Reload work. */
export function linkingFor(viewer: Viewer): LinkingOptions<StackRoutes> {
  return {
    // Frames share their page's history, where one pane's Back would move another.
    enabled: demoPane === null,
    prefixes: [],
    config: {
      path: 'app',
      initialRouteName: firstScreenOf(viewer),
      screens: { Tabs: { screens: pathsFor(viewer, TAB_SCREENS) }, ...pathsFor(viewer, STACK_SCREENS) },
    },
  };
}
