import type { ReactElement } from 'react';
import { Linking, Text, type StyleProp, type TextStyle } from 'react-native';
import { log } from '../utils/log';

export interface TextLinkProps {
  text: string;
  href: string;
  style: StyleProp<TextStyle>;
}

/** A link inside a `Text`. */
export function TextLink({ text, href, style }: TextLinkProps): ReactElement {
  return (
    <Text role="link" onPress={() => Linking.openURL(href).catch(log.warn)} style={style}>
      {text}
    </Text>
  );
}
