import { pageOf } from '@merchant-delivery/domain/paging';
import {
  messageDraftSchema,
  messageQuerySchema,
  messageSchema,
  readMarkSchema,
  threadQuerySchema,
  threadSchema,
  unreadCountSchema,
} from '@merchant-delivery/domain/threads';
import { PARTICIPANTS } from '../../callers';
import { onEvent, route } from '../../http/route';
import { countUnread, listMessages, listThreads, markRead, readThread, sendMessage } from './service';

const allow = PARTICIPANTS;

export const threadRoutes = [
  route(
    'GET /threads',
    {
      summary: "Threads that hold a message, or all of one order's; latest first",
      allow,
      query: threadQuerySchema,
      answer: pageOf(threadSchema),
    },
    ({ context, caller, query }) => listThreads(context, caller, query)
  ),
  route('GET /threads/unread', { summary: 'Unread messages over all threads', allow, answer: unreadCountSchema }, ({ context, caller }) =>
    countUnread(context, caller)
  ),
  route('GET /threads/:id', { summary: 'One thread', allow, answer: threadSchema }, ({ context, caller, id }) =>
    readThread(context, caller, id)
  ),
  route(
    'GET /threads/:id/messages',
    { summary: 'The newest messages, or those after a seq', allow, query: messageQuerySchema, answer: pageOf(messageSchema) },
    ({ context, caller, id, query }) => listMessages(context, caller, id, query)
  ),
  route(
    'POST /threads/:id/messages',
    { summary: 'Send a message', allow, body: messageDraftSchema, answer: messageSchema, creates: true },
    ({ context, caller, id, body }) => sendMessage(context, caller, id, body)
  ),
  route(
    'POST /threads/:id/read',
    { summary: "Mark the other side's messages read, up to a seq", allow, body: readMarkSchema, answer: threadSchema },
    ({ context, caller, id, body }) => markRead(context, caller, id, body.seq)
  ),
];

export const threadEvents = [
  onEvent('message.send', allow, ({ context, caller, data }) => sendMessage(context, caller, data.thread_id, data)),
  onEvent('message.read', allow, ({ context, caller, data }) => markRead(context, caller, data.thread_id, data.seq)),
];
