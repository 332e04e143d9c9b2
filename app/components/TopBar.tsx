import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../hooks/display/usePalette';
import { size, space } from '../utils/theme';
import { IconAction } from './IconAction';

interface TopBarProps {
  /** Text, or an element that takes its place. */
  title: ReactNode;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function TopBar({ title, onBack, trailing }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const { surface, border } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { backgroundColor: surface, borderColor: border, paddingTop: top, minHeight: size.mainAction + top }]}>
      {onBack && <IconAction icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.indented]}>
        {typeof title === 'string' ? (
          <Text variant="titleLarge" role="heading" aria-level={1} numberOfLines={2} style={styles.text}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
  indented: { paddingLeft: space.md - space.xs },
  text: { fontWeight: '600' },
});
