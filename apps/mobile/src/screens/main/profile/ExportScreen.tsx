import type { ReactNode } from 'react';

import { Button, Card, Notice, Screen, Text } from '@/components/common';
import { useOnline, useTask, useToday } from '@/hooks';
import { downloadFile } from '@/services/device/download';
import { printPage } from '@/services/device/printer';
import { call } from '@/services/http';
import type { PrintedPage } from '@vena/core/print';

interface FormatProps {
  title: string;
  text: string;
  action: string;
  save: () => Promise<void>;
}

function Format({ title, text, action, save }: FormatProps): ReactNode {
  const online = useOnline();
  const { run, busy, problem } = useTask();
  return (
    <Card>
      <Text type="strong">{title}</Text>
      <Text type="small" tone="secondary">
        {text}
      </Text>
      <Notice kind="danger" text={problem} />
      <Button
        kind="secondary"
        icon="download-outline"
        label={action}
        busy={busy}
        disabled={!online}
        onPress={() => run(save)}
      />
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  const today = useToday();
  const online = useOnline();
  return (
    <Screen title="Export your data">
      {!online && <Notice text="Exporting needs a connection." />}
      <Format
        title="To read"
        text="Your profile, every blood test, doctors’ letters, habits and consents."
        action="Save as PDF"
        save={() => call<PrintedPage>({ url: '/me/export/page' }).then(printPage)}
      />
      <Format
        title="Everything"
        text="All your data and original reports in one ZIP file. Results also come as CSV, which Vena can read back, and as FHIR for a clinic’s software."
        action="Download archive"
        save={() => downloadFile('/me/export', `vena-${today}.zip`)}
      />
      <Notice text="These files are not encrypted. Keep them somewhere private." />
    </Screen>
  );
}
