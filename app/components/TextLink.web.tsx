import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextLinkProps } from './TextLink';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

/** A real anchor, for the keyboard and the browser's menu. Its own direction keeps the text around it from turning it round. */
export function TextLink({ text, href, style }: TextLinkProps): ReactElement {
  const anchor: object = { href, dir: 'ltr', hrefAttrs: href.startsWith('tel:') ? undefined : NEW_TAB };
  return (
    <Text {...anchor} style={style}>
      {text}
    </Text>
  );
}
