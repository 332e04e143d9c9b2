import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { paperThemes } from '../utils/theme';
import { Page } from './Page';

const HOME_BAR = 34;

function renderPage(tabBarHeight?: number) {
  render(
    <PaperProvider theme={paperThemes.light}>
      <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: HOME_BAR }}>
        <BottomTabBarHeightContext value={tabBarHeight}>
          <Page footer={<Text>Save</Text>} />
        </BottomTabBarHeightContext>
      </SafeAreaInsetsContext>
    </PaperProvider>
  );
  const withProp = name => screen.UNSAFE_root.findAll(node => name in node.props)[0];
  return { footer: withProp('offset'), scroll: () => withProp('bottomOffset') };
}

test('the footer rides on the keyboard, and a focused field stays above both', () => {
  const { footer, scroll } = renderPage();
  expect(within(footer).getByText('Save')).toBeTruthy();
  expect(footer.props.offset).toEqual({ opened: HOME_BAR });

  fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 122 } } });
  expect(scroll().props.bottomOffset).toBeGreaterThan(122);
});

test('above a tab bar, the footer rises only by what the keyboard adds to the bar', () => {
  expect(renderPage(94).footer.props.offset).toEqual({ opened: 94 });
});
