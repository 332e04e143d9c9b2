import type { BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TopBar } from '../components/TopBar';
import { OfflineBanner } from '../screens/shell/OfflineBanner';

/** Every screen's header, so that the offline banner is on all of them. */
export function screenHeader(props: NativeStackHeaderProps | BottomTabHeaderProps): ReactElement {
  const { title = '', headerTitle, headerRight } = props.options;
  const canGoBack = 'back' in props && props.back !== undefined;
  return (
    <View>
      <TopBar
        title={typeof headerTitle === 'function' ? headerTitle({ children: title }) : title}
        onBack={canGoBack ? () => props.navigation.goBack() : undefined}
        trailing={headerRight?.({ canGoBack })}
      />
      <OfflineBanner />
    </View>
  );
}
