import { noteDraftSchema } from '@merchant-delivery/domain/notes';
import type { ReactElement } from 'react';
import { FieldDialog, type FieldQuestion } from './FieldDialog';

/** Asks for a text that may be as long as a message: a note, or a saved reply. */
export function MessageTextDialog({
  label,
  body = '',
  ...question
}: FieldQuestion<string> & { label: string; body?: string }): ReactElement {
  return <FieldDialog {...question} rule={noteDraftSchema.shape.body} typed={body} input={{ label, multiline: true, numberOfLines: 3 }} />;
}
