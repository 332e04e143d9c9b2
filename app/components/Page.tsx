import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../hooks/usePalette';
import { size, space } from '../utils/theme';
import { KeyboardScroll } from './keyboard/keyboardViews';

type PageProps = PropsWithChildren<{
  footer?: ReactNode;
  /** Makes room for two columns. */
  isBroad?: boolean;
}>;

/** A screen's scrolling column. The footer stays in reach of the thumb, and holds the main action. */
export function Page({ footer, isBroad, children }: PageProps): ReactElement {
  const { background, surface, border } = usePalette();
  const { bottom } = useSafeAreaInsets();
  // A tab bar has cleared the home bar already.
  const clearance = { paddingBottom: space.md + (useContext(BottomTabBarHeightContext) ? 0 : bottom) };
  return (
    <View style={[styles.page, { backgroundColor: background }]}>
      <KeyboardScroll
        tabIndex={0}
        bottomOffset={space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, isBroad && styles.broad, !footer && clearance]}
      >
        {children}
      </KeyboardScroll>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: surface, borderColor: border }]}>
          <View style={[styles.column, styles.actions, clearance]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.md },
  broad: { maxWidth: size.twoColumns },
  content: { gap: space.md },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { gap: space.sm },
});
