import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { useIsOwner, useOpeningHours } from '../hooks/shop/useBusiness';
import { useFormats } from '../hooks/display/useFormats';
import { MONDAY_TO_SUNDAY } from '../utils/wallClock';
import { HoursForm } from './hours/HoursForm';
import { Loaded } from './shared/Loaded';

export default function HoursScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const hours = useOpeningHours();
  const isOwner = useIsOwner();

  return (
    <Loaded data={hours}>
      {({ items }) =>
        isOwner ? (
          <HoursForm windows={items} save={hours.save} />
        ) : (
          <Page>
            <Panel isFlush>
              {MONDAY_TO_SUNDAY.map(weekday => {
                const spans = items
                  .filter(window => window.weekday === weekday)
                  .map(({ open, close }) => (open === close ? t('hours.roundTheClock') : `${open}–${close}`));
                return <ListRow key={weekday} title={formats.weekday(weekday)} detail={spans.join(', ') || t('hours.closed')} />;
              })}
            </Panel>
          </Page>
        )
      }
    </Loaded>
  );
}
