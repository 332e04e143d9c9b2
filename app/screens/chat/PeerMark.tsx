import type { Side, Thread } from '@merchant-delivery/domain/threads';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { usePalette } from '../../hooks/usePalette';
import { radius, space, type Tone } from '../../utils/theme';

const MARKS: Record<Side, { icon: GlyphName; tone: Tone }> = {
  customer: { icon: 'person', tone: 'info' },
  rider: { icon: 'delivery-dining', tone: 'success' },
  merchant: { icon: 'storefront', tone: 'info' },
};

export const peerOf = (thread: Pick<Thread, 'kind'>, side: Side): Side => (side === 'merchant' ? thread.kind : 'merchant');

export function PeerMark({ peer }: { peer: Side }): ReactElement {
  const { icon, tone } = MARKS[peer];
  const { ground, ink } = usePalette().tones[tone];
  return (
    <View style={[styles.disc, { backgroundColor: ground }]}>
      <Glyph name={icon} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: space.sm, borderRadius: radius.pill },
});
