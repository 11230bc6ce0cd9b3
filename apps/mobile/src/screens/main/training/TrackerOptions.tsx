import type { ReactNode } from 'react';

import { Card, Divider, Text, Toggle } from '@/components/common';
import { useAppDispatch, useAppSelector, useTask } from '@/hooks';
import { strap } from '@/services/tracker/strap';
import { chooseStrap } from '@/store/api/tracker';
import { trackerChanged } from '@/store/slices/tracker';

export function TrackerOptions(): ReactNode {
  const [dispatch, pairing] = [useAppDispatch(), useTask()];
  const keepAwake = useAppSelector(state => state.tracker.keepAwake);
  const paired = useAppSelector(state => state.tracker.strapId !== null);
  const pair = (wanted: boolean): Promise<void> =>
    pairing.run(async () => dispatch(chooseStrap(wanted && strap ? await strap.find() : null)));
  return (
    <Card>
      <Toggle
        label="Keep the screen awake"
        value={keepAwake}
        onChange={wanted => dispatch(trackerChanged({ keepAwake: wanted }))}
      />
      <Divider />
      {strap ? (
        <Toggle
          label="Chest strap"
          hint={
            pairing.busy
              ? 'Looking for your strap…'
              : 'Reads your heart rate over Bluetooth. Pair it away from other straps.'
          }
          value={paired}
          disabled={pairing.busy}
          error={pairing.problem ?? undefined}
          onChange={pair}
        />
      ) : (
        <Text type="small" tone="secondary">
          In a browser, keep this page in front. A chest strap and tracking behind a locked screen
          need the phone app.
        </Text>
      )}
    </Card>
  );
}
