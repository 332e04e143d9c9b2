import type { Side, Thread } from '@merchant-delivery/domain/threads';
import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';
import type { IconName } from '../../components/AppIcon';
import { usePalette } from '../../hooks/display/usePalette';
import { size, space, type Tone } from '../../utils/theme';

const MARKS: Record<Side, { icon: IconName; tone: Tone }> = {
  customer: { icon: 'person', tone: 'info' },
  rider: { icon: 'delivery-dining', tone: 'success' },
  merchant: { icon: 'storefront', tone: 'info' },
};

export const peerOf = (thread: Pick<Thread, 'kind'>, side: Side): Side => (side === 'merchant' ? thread.kind : 'merchant');

export function PeerMark({ peer }: { peer: Side }): ReactElement {
  const { icon, tone } = MARKS[peer];
  const { background, foreground } = usePalette().tones[tone];
  return <Avatar.Icon icon={icon} size={size.icon + space.md} color={foreground} style={{ backgroundColor: background }} />;
}
