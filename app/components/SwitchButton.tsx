import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius } from '../utils/theme';
import { SwitchMark } from './SwitchMark';

interface SwitchButtonProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A switch in a row that has other things to press. */
export function SwitchButton({ label, isOn, onChange, isDisabled }: SwitchButtonProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <SwitchMark isOn={isOn} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
  disabled: { opacity: 0.5 },
});
