import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcement } from '../../components/Announcement';
import { isBubble, type TranscriptRow } from '../../stores/transcript';

/** Reads out what others write while the thread is open. */
export function ArrivalAnnouncement({ rows, lastSeq }: { rows: TranscriptRow[] | null; lastSeq: number }): ReactElement {
  const { t } = useTranslation();
  const [openedAtSeq] = useState(lastSeq);
  const latest = rows?.filter(isBubble).findLast(row => !row.isMine);
  const hasArrived = latest !== undefined && (latest.seq ?? 0) > openedAtSeq;
  const news = hasArrived ? { id: latest.id, text: `${latest.senderName ?? t('chat.formerMember')}: ${latest.body}` } : null;
  return <Announcement news={news} />;
}
