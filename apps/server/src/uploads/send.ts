import type { FastifyReply } from 'fastify';

import { notFound } from '../http';
import type { Services } from '../services';
import { signalOf } from './receive';
import type { Report } from './storage';

function toIndex(text: string): number {
  if (!/^\d{1,3}$/.test(text)) throw notFound();
  return Number(text);
}

/** Sets the reply's headers and returns its bytes. */
export function sendOriginal(reply: FastifyReply, { files }: Report, index: string): Buffer {
  const file = files[toIndex(index)];
  if (!file) throw notFound();
  void reply.type(file.type).header('content-disposition', 'attachment');
  return file.bytes;
}

export async function sendPage(
  { reader }: Services,
  reply: FastifyReply,
  { files, password }: Report,
  index: string
): Promise<Buffer> {
  const picture = await reader.renderPage(
    files.map(file => file.bytes),
    toIndex(index),
    { password, signal: signalOf(reply) }
  );
  if (!picture) throw notFound();
  void reply.type('image/jpeg');
  return picture;
}
