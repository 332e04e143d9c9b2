import { promotionPhase, type Promotion, type PromotionPhase } from '@merchant-delivery/domain/promotions';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { EmptyNote } from '../components/EmptyNote';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { useIsOwner } from '../hooks/shop/useBusiness';
import { usePromotions } from '../hooks/shop/usePromotions';
import { useNow } from '../hooks/device/useServerTime';
import type { ScreenProps } from '../navigation/types';
import { PromotionRow } from './promotions/PromotionRow';
import { Loaded } from './shared/Loaded';

const PHASES: PromotionPhase[] = ['active', 'scheduled', 'ended'];

export default function PromotionsScreen({ navigation }: ScreenProps<'Promotions'>): ReactElement {
  const { t } = useTranslation();
  const promotions = usePromotions();
  const isOwner = useIsOwner();
  const now = useNow(MINUTE_MS);
  const edit = (promotionId?: string): void => navigation.navigate('PromotionEditor', { promotionId });

  function listsOf(all: Promotion[]): ReactElement {
    if (all.length === 0) return <EmptyNote icon="local-offer" title={t('promotions.empty')} hint={t('promotions.emptyHint')} />;
    const latestFirst = [...all].sort((a, b) => Date.parse(b.starts_at) - Date.parse(a.starts_at));
    const lists = PHASES.map(phase => ({ phase, listed: latestFirst.filter(promotion => promotionPhase(promotion, now) === phase) }));
    return (
      <>
        {lists
          .filter(({ listed }) => listed.length > 0)
          .map(({ phase, listed }) => (
            <Panel key={phase} isFlush title={t(`promotions.phases.${phase}`)}>
              {listed.map(promotion => (
                <PromotionRow key={promotion.id} promotion={promotion} onPress={isOwner ? () => edit(promotion.id) : undefined} />
              ))}
            </Panel>
          ))}
      </>
    );
  }

  return (
    <Page footer={isOwner && <ActionButton kind="main" icon="add" label={t('promotions.add')} onPress={edit} />}>
      <Loaded data={promotions}>{listsOf}</Loaded>
    </Page>
  );
}
