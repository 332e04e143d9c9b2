import type { Thread } from '@merchant-delivery/domain/threads';
import { MINUTE_MS, SECOND_MS } from '@merchant-delivery/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../components/InlineBanner';
import { useMarkDone } from '../../hooks/chat/useAnswering';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useNow } from '../../hooks/device/useServerTime';
import { useFormats } from '../../hooks/display/useFormats';

export function WaitingBanner({ thread, since }: { thread: Thread; since: string }): ReactElement {
  const { t } = useTranslation();
  const waitedMs = useNow(10 * SECOND_MS) - Date.parse(since);
  const time = useFormats().duration(waitedMs);
  const text = waitedMs < MINUTE_MS ? t('chat.needsAnswer') : t('chat.waitsForAnswer', { time });
  const { run, isRunning } = useMarkDone(thread);
  const action = { label: t('chat.markDone'), onPress: run, isLoading: isRunning, isDisabled: useIsOffline() };
  return <InlineBanner isFullWidth tone="accent" icon="hourglass-top" text={text} action={action} />;
}
