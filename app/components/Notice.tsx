import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '../hooks/usePalette';
import { radius, size, space, type Tone } from '../utils/theme';
import { ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void; isDisabled?: boolean; isLoading?: boolean };
  /** From edge to edge, as under a header. */
  isBanner?: boolean;
}

/** An inline message, in place of an alert. */
export function Notice({ text, tone = 'info', icon, action, isBanner }: NoticeProps): ReactElement {
  const { ground, ink } = usePalette().tones[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, !isBanner && styles.rounded, { backgroundColor: ground }]}>
      <Glyph name={icon ?? (tone === 'danger' ? 'error-outline' : 'info-outline')} color={ink} size={size.smallIcon} />
      <Text variant="bodyMedium" style={[styles.text, { color: ink }]}>
        {text}
      </Text>
      {action && <ActionButton kind="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md, paddingRight: space.sm },
  rounded: { borderRadius: radius.md },
  action: { maxWidth: '45%' },
  text: { flex: 1, paddingVertical: space.sm },
});
