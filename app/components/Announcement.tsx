import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface AnnouncementProps {
  /** Each is read out once, so the same text is heard again under another `id`. */
  news: { id: string; text: string } | null;
}

/** Tells a screen reader of something that appeared away from its cursor. */
export function Announcement({ news }: AnnouncementProps): null {
  const { id, text } = news ?? {};
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [id, text]);
  return null;
}
