import { useState, type ReactNode } from 'react';

import { Button, Notice, Section, Text } from '@/components/common';
import { useAccount, useOnline, useTask, useToday } from '@/hooks';
import { importDays } from '@/services/cycle';
import { readPickedFile } from '@/services/device/exportFile';
import { healthStore, type HealthStore } from '@/services/health';
import type { ImportCounts, ImportedDay } from '@vena/core/cycle';
import { ImportFault, mergeDays, readCycleExport, spanDays } from '@vena/core/cycleImports';
import { dayIn, type Day } from '@vena/core/dates';

async function readStore(
  store: HealthStore,
  timeZone: string | null,
  today: Day
): Promise<ImportedDay[]> {
  const periods = (await store.allow('periods')) ? await store.readPeriods() : [];
  if (!periods.length)
    throw new ImportFault(
      `${store.name} gave no period days. Check there that Vena may read them.`
    );
  return mergeDays(
    periods.flatMap(({ from, to, flow }) =>
      spanDays(dayIn(timeZone, from), dayIn(timeZone, to)).map(date => ({ date, flow }))
    ),
    today
  );
}

export function Imports({ onImported }: { onImported: () => Promise<void> }): ReactNode {
  const today = useToday();
  const { timeZone } = useAccount();
  const store = healthStore;
  const online = useOnline();
  const { run, busy, problem } = useTask();
  const [outcome, setOutcome] = useState<ImportCounts | ImportFault>();

  const importFrom = (source: () => Promise<ImportedDay[] | null>) => () =>
    run(async () => {
      setOutcome(undefined);
      try {
        const days = await source();
        if (days) setOutcome(await importDays(days));
      } catch (error) {
        if (!(error instanceof ImportFault)) throw error;
        setOutcome(error);
      }
      await onImported();
    });

  return (
    <Section title="Bring your history">
      <Text type="small" tone="secondary">
        From drip, Clue, Flo or Apple Health. The file is read on this device, and a day that you
        have logged is never overwritten.
      </Text>
      <Button
        kind="secondary"
        icon="document-outline"
        label="Import a file"
        busy={busy}
        disabled={!online}
        onPress={importFrom(() => readPickedFile(next => readCycleExport(next, today)))}
      />
      {store && (
        <Button
          kind="secondary"
          icon="heart-outline"
          label={`Import from ${store.name}`}
          disabled={busy || !online}
          onPress={importFrom(() => readStore(store, timeZone, today))}
        />
      )}
      <Notice kind="danger" text={outcome instanceof ImportFault ? outcome.message : problem} />
      {outcome && 'added' in outcome && (
        <Notice
          kind="success"
          text={`Days added: ${outcome.added}. Already here: ${outcome.kept}.`}
        />
      )}
    </Section>
  );
}
