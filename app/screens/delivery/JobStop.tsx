import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { MutedText } from '../../components/MutedText';
import { usePalette } from '../../hooks/display/usePalette';
import { space } from '../../utils/theme';

interface JobStopProps {
  icon: IconName;
  caption: string;
  address: string;
  /** Where the rider is heading now, which must be legible on a handlebar. */
  isNext: boolean;
  trailing?: ReactNode;
}

export function JobStop({ icon, caption, address, isNext, trailing }: JobStopProps): ReactElement {
  const { primary, mutedText } = usePalette();
  return (
    <View style={styles.stop}>
      <AppIcon name={icon} color={isNext ? primary : mutedText} />
      <View style={styles.texts}>
        <MutedText>{caption}</MutedText>
        <Text variant={isNext ? 'titleLarge' : 'bodyLarge'} selectable>
          {address}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  texts: { flex: 1 },
});
