import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Chips, Notice, Row, Section, Text } from '@/components/common';
import { useResource, useTask } from '@/hooks';
import { FLAGGED_MARKERS, saveFlaggedMarkers } from '@/services/doctorConsole';
import {
  CATEGORIES,
  CATEGORY_NAMES,
  MARKER_CODES,
  MARKERS,
  type MarkerCode,
} from '@vena/core/markers';

import { DoctorPage } from './DoctorPage';

export function FlaggedMarkersScreen(): ReactNode {
  const state = useResource(FLAGGED_MARKERS);
  const [edited, setEdited] = useState<MarkerCode[] | null>(null);
  const { run, busy, problem } = useTask();
  const chosen = edited ?? state.data?.markers ?? [];

  async function save(): Promise<void> {
    await saveFlaggedMarkers(chosen);
    await state.refresh();
    setEdited(null);
  }

  return (
    <DoctorPage title="Flagged markers">
      <Text tone="secondary">
        A high or low result on a chosen marker goes to review. Critical values, guideline
        thresholds and a laboratory’s own flags on other tests always do. The list is shared by all
        doctors, and applies to tests saved or corrected from now on.
      </Text>
      <Loaded state={state}>
        {() => (
          <>
            <Row gap="md" flexWrap="wrap">
              <Button
                compact
                label="Save the list"
                busy={busy}
                disabled={!edited}
                onPress={() => run(save)}
              />
              <Text
                type="small"
                role="status"
                tone={edited ? 'attention' : 'secondary'}
              >{`${chosen.length} chosen, ${edited ? 'not saved yet' : 'saved'}`}</Text>
            </Row>
            <Notice kind="danger" text={problem} />
            {CATEGORIES.map(category => (
              <Section key={category} title={CATEGORY_NAMES[category]}>
                <Chips
                  kind="checkbox"
                  label={CATEGORY_NAMES[category]}
                  selected={chosen}
                  options={MARKER_CODES.filter(code => MARKERS[code].category === category).map(
                    value => ({ value, label: MARKERS[value].name })
                  )}
                  onPick={code =>
                    setEdited(
                      chosen.includes(code)
                        ? chosen.filter(other => other !== code)
                        : [...chosen, code]
                    )
                  }
                />
              </Section>
            ))}
          </>
        )}
      </Loaded>
    </DoctorPage>
  );
}
