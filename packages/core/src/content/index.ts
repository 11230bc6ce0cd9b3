import type { SeriesCode } from '../markers';
import { AGEING } from './markers/ageing';
import { ELECTROLYTES } from './markers/electrolytes';
import { ENZYMES } from './markers/enzymes';
import { GLUCOSE } from './markers/glucose';
import { HORMONES } from './markers/hormones';
import { INFLAMMATION } from './markers/inflammation';
import { IRON } from './markers/iron';
import { KIDNEY } from './markers/kidney';
import { LIPIDS } from './markers/lipids';
import { LIVER } from './markers/liver';
import { NUTRIENTS } from './markers/nutrients';
import { RED_CELLS } from './markers/redCells';
import { THYROID } from './markers/thyroid';
import { WHITE_CELLS } from './markers/whiteCells';
import { EVERYDAY } from './topics/everyday';
import { FOOD } from './topics/food';
import { PREPARING } from './topics/preparing';
import { SLEEP } from './topics/sleep';
import { SUPPLEMENTS } from './topics/supplements';
import { TRAINING } from './topics/training';
import type { MarkerText, Topic } from './types';

export type * from './types';

export const MARKER_TEXTS: Record<SeriesCode, MarkerText> = {
  ...LIPIDS,
  ...GLUCOSE,
  ...AGEING,
  ...RED_CELLS,
  ...INFLAMMATION,
  ...WHITE_CELLS,
  ...LIVER,
  ...ENZYMES,
  ...KIDNEY,
  ...ELECTROLYTES,
  ...NUTRIENTS,
  ...IRON,
  ...THYROID,
  ...HORMONES,
  LPA_MASS: LIPIDS.LPA,
};

export const TOPICS: Topic[] = [
  ...PREPARING,
  ...FOOD,
  ...SLEEP,
  ...TRAINING,
  ...SUPPLEMENTS,
  ...EVERYDAY,
];
