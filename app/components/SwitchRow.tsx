import type { ReactElement } from 'react';
import type { IconName } from './AppIcon';
import { ListRow } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  return <ListRow {...row} isSwitch isChecked={isOn} onPress={() => onChange(!isOn)} trailing={<SwitchMark isOn={isOn} />} />;
}
