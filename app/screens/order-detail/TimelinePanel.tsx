import type { Assignment } from '@merchant-delivery/domain/assignments';
import type { Order } from '@merchant-delivery/domain/orders';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { useFormats } from '../../hooks/display/useFormats';
import { usePalette } from '../../hooks/display/usePalette';
import { useNow } from '../../hooks/device/useServerTime';
import { timelineOf } from '../../utils/orderTimeline';
import { radius, space } from '../../utils/theme';
import { ProofPhoto } from '../delivery/ProofPhoto';

/** What happened, when, and by whose hand: the shop's answer when a customer asks days later. */
export function TimelinePanel({ order, assignments }: { order: Order; assignments: Assignment[] }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { tones, border } = usePalette();
  const now = useNow(MINUTE_MS);
  const milestones = timelineOf(order, assignments);

  return (
    <Panel title={t('delivery.timeline')}>
      <View role="list" aria-label={t('delivery.timeline')}>
        {milestones.map(({ at, title, detail, tone, proofUrl }, index) => {
          const isLast = index === milestones.length - 1;
          return (
            <View key={`${at} ${title}`} role="listitem" style={styles.row}>
              <View style={styles.rail}>
                <View style={[styles.dot, { backgroundColor: tones[tone].foreground }]} />
                {!isLast && <View style={[styles.line, { backgroundColor: border }]} />}
              </View>
              <View style={[styles.grow, !isLast && styles.spaced]}>
                <View style={styles.heading}>
                  <Text variant={isLast ? 'titleMedium' : 'bodyLarge'} style={styles.grow}>
                    {title}
                  </Text>
                  <MutedText>{moment(at, now)}</MutedText>
                </View>
                {detail !== undefined && <MutedText>{detail}</MutedText>}
                {proofUrl ? (
                  <View style={styles.photo}>
                    <ProofPhoto url={proofUrl} label={t('delivery.proofOf', { number: order.number })} />
                  </View>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const DOT = 12;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', top: DOT / 2 },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill },
  line: { flex: 1, width: 2 },
  grow: { flex: 1 },
  spaced: { paddingBottom: space.sm },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  photo: { paddingTop: space.sm },
});
