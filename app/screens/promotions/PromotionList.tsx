import { promotionPhase, type Promotion, type PromotionPhase } from '@merchant-delivery/domain/promotions';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyNote } from '../../components/EmptyNote';
import { GroupHeading, GroupRow, type PlaceInGroup } from '../../components/listGroups';
import { PausedWhileHidden } from '../../components/PausedWhileHidden';
import { TOP_DOWN_LIST } from '../../components/topDownList';
import { useNow } from '../../hooks/device/useServerTime';
import { size, space } from '../../utils/theme';
import { PromotionRow } from './PromotionRow';

const PHASES: PromotionPhase[] = ['active', 'scheduled', 'ended'];

type Line = PromotionPhase | ({ promotion: Promotion } & PlaceInGroup);

function linesOf(promotions: Promotion[], now: number): Line[] {
  const latestFirst = [...promotions].sort((a, b) => Date.parse(b.starts_at) - Date.parse(a.starts_at));
  return PHASES.flatMap(phase => {
    const listed = latestFirst.filter(promotion => promotionPhase(promotion, now) === phase);
    const rows = listed.map((promotion, index) => ({ promotion, isFirst: index === 0, isLast: index === listed.length - 1 }));
    return rows.length > 0 ? [phase, ...rows] : [];
  });
}

/** Draws only the rows in view, as a shop may have thousands of one-use codes. */
export function PromotionList({ promotions, onOpen }: { promotions: Promotion[]; onOpen?: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const now = useNow(MINUTE_MS);
  const lines = useMemo(() => linesOf(promotions, now), [promotions, now]);

  function draw(line: Line): ReactElement {
    if (typeof line === 'string') return <GroupHeading title={t(`promotions.phases.${line}`)} />;
    const { promotion, ...place } = line;
    return (
      <GroupRow {...place}>
        <PromotionRow promotion={promotion} onPress={onOpen && (() => onOpen(promotion.id))} />
      </GroupRow>
    );
  }

  return (
    <PausedWhileHidden isShown={useIsFocused()}>
      <FlashList
        tabIndex={0}
        data={lines}
        keyExtractor={line => (typeof line === 'string' ? line : line.promotion.id)}
        getItemType={line => typeof line}
        renderItem={({ item }) => draw(item)}
        {...TOP_DOWN_LIST}
        style={styles.column}
        contentContainerStyle={{ paddingHorizontal: space.md, paddingBottom: space.md + bottom }}
        ListEmptyComponent={<EmptyNote icon="local-offer" title={t('promotions.empty')} hint={t('promotions.emptyHint')} />}
      />
    </PausedWhileHidden>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
