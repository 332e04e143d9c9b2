import type { Thread } from '@merchant-delivery/domain/threads';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useMarkDone } from '../../hooks/chat/useAnswering';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useNow } from '../../hooks/device/useServerTime';
import { useFormats } from '../../hooks/display/useFormats';

export function WaitingBanner({ thread, since }: { thread: Thread; since: string }): ReactElement {
  const { t } = useTranslation();
  const time = useFormats().duration(useNow(10 * SECOND_MS) - Date.parse(since));
  const { run, isRunning } = useMarkDone(thread);
  const action = { label: t('chat.markDone'), onPress: run, isLoading: isRunning, isDisabled: useIsOffline() };
  return <InlineBanner isFullWidth tone="accent" icon="hourglass-top" text={t('chat.waitsForAnswer', { time })} action={action} />;
}
