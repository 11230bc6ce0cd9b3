import type { List } from '@vena/core/api';
import type { AccessEntry, DoctorMessage, DoctorThread, Inbox } from '@vena/core/doctor';

import { preview, resource, type Edit, type Preview, type Resource } from './resource';

export const INBOX = resource<Inbox>('/me/doctor-threads');

export function accessLogResource(cursor?: string): Resource<List<AccessEntry>> {
  return resource(`/me/access-log${cursor ? `?cursor=${cursor}` : ''}`);
}

const UNSENT = 'unsent-';

export function isUnsent({ id }: DoctorMessage): boolean {
  return id.startsWith(UNSENT);
}

/** A doctor's last word after the letter; the questions that came with the letter are not that. */
export function findFollowUp({ messages, sentAt }: DoctorThread): DoctorMessage | undefined {
  return messages
    .filter(
      ({ author, createdAt, kind }) =>
        author === 'doctor' && (kind !== 'question' || createdAt > sentAt)
    )
    .at(-1);
}

function previewThread(
  testId: string,
  change: (thread: DoctorThread) => Partial<DoctorThread>
): Preview {
  return preview(INBOX, inbox => ({
    ...inbox,
    items: inbox.items.map(thread =>
      thread.testId === testId ? { ...thread, ...change(thread) } : thread
    ),
  }));
}

export function readEdit({ testId, messages }: DoctorThread): Edit {
  return {
    method: 'POST',
    path: `${INBOX.path}/${testId}/read`,
    body: { messages: messages.filter(message => !isUnsent(message)).length },
    label: 'Your read receipt',
    previews: [previewThread(testId, () => ({ unread: false }))],
  };
}

export function replyEdit(
  testId: string,
  { text, replyTo, emergency }: Pick<DoctorMessage, 'text' | 'replyTo' | 'emergency'>,
  draftKey: string
): Edit {
  const message = {
    author: 'member',
    authorName: null,
    kind: 'message',
    text,
    replyTo,
    emergency,
    createdAt: new Date().toISOString(),
  } as const;
  return {
    method: 'POST',
    path: `${INBOX.path}/${testId}/messages`,
    body: { text, replyTo },
    label: 'Your reply to the doctor',
    draftKey,
    previews: [
      previewThread(testId, ({ messages }) => ({
        messages: [...messages, { ...message, id: UNSENT + String(messages.length) }],
      })),
    ],
  };
}
