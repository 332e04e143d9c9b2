import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { CountBadge } from '../../components/CountBadge';
import { space } from '../../utils/theme';

interface ChatButtonProps {
  label: string;
  unread?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ChatButton({ label, unread = 0, onPress, style }: ChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const spoken = unread > 0 ? `${label}, ${t('orders.unread', { count: unread })}` : label;
  return (
    <View style={style}>
      <ActionButton icon="chat" label={label} accessibilityLabel={spoken} onPress={onPress} style={styles.button} />
      <View style={styles.badge}>
        <CountBadge count={unread} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs, pointerEvents: 'none' },
});
