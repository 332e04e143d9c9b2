import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { size, space } from '../utils/theme';
import { AppIcon, type IconName } from './AppIcon';
import { MutedText } from './MutedText';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Makes the row a radio button, or with `isSwitch` a switch. */
  isChecked?: boolean;
  isSwitch?: boolean;
}

export function ListRow({ title, detail, icon, trailing, onPress, isDisabled, isChecked, isSwitch }: ListRowProps): ReactElement {
  const { primary, mutedText } = usePalette();
  const isRadio = isChecked !== undefined && !isSwitch;
  const radioIcon = isChecked ? 'radio-button-checked' : 'radio-button-unchecked';
  const content = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {icon && <AppIcon name={icon} color={primary} />}
      <View style={styles.texts}>
        <Text variant="bodyLarge">{title}</Text>
        {detail !== undefined && <MutedText>{detail}</MutedText>}
      </View>
      {trailing ?? (onPress && <AppIcon name={isRadio ? radioIcon : 'chevron-right'} color={isChecked ? primary : mutedText} />)}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      role={isSwitch ? 'switch' : isRadio ? 'radio' : 'button'}
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.5 },
});
