import type { ChatCompletionFunctionTool } from 'openai/resources/chat/completions';

import { collectSeries } from '@vena/core/body';
import { addDays, formatDay } from '@vena/core/dates';
import { isSeriesCode, MARKERS, SERIES_CODES } from '@vena/core/markers';
import type { MemberRecord } from '@vena/core/member';
import { presentResult } from '@vena/core/results';
import { WEARABLE_METRICS, type WearableMetric } from '@vena/core/wearables';

const MAX_POINTS = 30;
const MAX_DAYS = 90;
const METRICS: Record<WearableMetric, [name: string, unit: string]> = {
  sleepMin: ['Sleep', 'min'],
  hrvMs: ['HRV', 'ms'],
  restingHr: ['Resting heart rate', 'bpm'],
  steps: ['Steps', 'steps'],
};

function describeTool(
  name: string,
  description: string,
  properties: Record<string, object>
): ChatCompletionFunctionTool {
  return {
    type: 'function',
    function: {
      name,
      description,
      parameters: { type: 'object', properties, required: Object.keys(properties) },
    },
  };
}

export const TOOLS = [
  describeTool('marker_history', "The member's results for one marker, oldest first.", {
    code: { type: 'string', enum: SERIES_CODES },
  }),
  describeTool('wearable_history', "The member's daily readings of one wearable measure.", {
    metric: { type: 'string', enum: WEARABLE_METRICS },
    days: { type: 'integer', minimum: 1, maximum: MAX_DAYS },
  }),
];

function listResults({ tests, profile }: MemberRecord, code: unknown): string[] {
  if (!isSeriesCode(code)) return [];
  return (collectSeries(tests).get(code) ?? [])
    .slice(-MAX_POINTS)
    .map(
      point =>
        `${MARKERS[code].name}: ${presentResult(point, profile.units ?? 'si').text}, ${point.flag ?? 'no range'}, on ${formatDay(point.drawnAt)}`
    );
}

function listReadings(
  { wearables, today }: MemberRecord,
  wanted: unknown,
  days: unknown
): string[] {
  const metric = WEARABLE_METRICS.find(known => known === wanted);
  if (!metric || typeof days !== 'number') return [];
  const [name, unit] = METRICS[metric];
  const from = addDays(today, -Math.max(1, Math.min(Math.round(days), MAX_DAYS)));
  return (wearables ?? [])
    .filter(day => day.date >= from && day[metric] !== null)
    .map(day => `${name}: ${day[metric]} ${unit} on ${formatDay(day.date)}`);
}

/** The result becomes a fact, so it never echoes the model's arguments. Throws on arguments that are not JSON. */
export function runTool(member: MemberRecord, name: string, json: string): string {
  const { code, metric, days } = JSON.parse(json) as Record<string, unknown>;
  const lines =
    name === 'marker_history' ? listResults(member, code) : listReadings(member, metric, days);
  return lines.join('\n') || 'Nothing is recorded.';
}
