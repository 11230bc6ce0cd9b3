import { useEffect, useRef, useState } from 'react';

import { messageOf } from '@/services/apiError';
import type { PickedFile } from '@/services/device/filePart';
import { sendFiles } from '@/services/uploads';
import type { Upload } from '@vena/core/uploads';

export type Step =
  | { name: 'choose'; problem?: string }
  | { name: 'camera' }
  | { name: 'reading'; sent: number }
  | { name: 'password'; files: PickedFile[]; problem?: string }
  | { name: 'blurred'; upload: Upload };

export interface ReportReading {
  step: Step;
  goTo: (step: Step) => void;
  read: (picking: PickedFile[] | Promise<PickedFile[]>, password?: string) => Promise<void>;
  cancel: () => void;
}

/** From chosen files to a read report, by way of a password or a retake where one is needed. */
export function useReportReading(onRead: (upload: Upload) => void): ReportReading {
  const [step, goTo] = useState<Step>({ name: 'choose' });
  const sending = useRef<AbortController>(null);
  useEffect(() => () => sending.current?.abort(), []);

  async function read(
    picking: PickedFile[] | Promise<PickedFile[]>,
    password?: string
  ): Promise<void> {
    const { signal } = (sending.current = new AbortController());
    try {
      const files = await picking;
      if (!files.length) return;
      goTo({ name: 'reading', sent: 0 });
      const upload = await sendFiles('/uploads', files, {
        password,
        signal,
        onProgress: sent => goTo(now => (now.name === 'reading' ? { name: 'reading', sent } : now)),
      });
      const code = upload.problem?.code;
      if (code === 'password_needed') goTo({ name: 'password', files });
      else if (code === 'password_wrong')
        goTo({ name: 'password', files, problem: upload.problem?.message });
      else if (code === 'blurred') goTo({ name: 'blurred', upload });
      else onRead(upload);
    } catch (error) {
      goTo({ name: 'choose', problem: signal.aborted ? undefined : messageOf(error) });
    }
  }

  return { step, goTo, read, cancel: () => sending.current?.abort() };
}
