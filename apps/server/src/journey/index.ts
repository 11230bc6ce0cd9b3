import type { Subject } from '../services';
import { routes } from './routes';
import { fillSampleJourney } from './sample';
import { recheckPlan } from './store';

export { loadCycleView } from './store';

export const journey: Subject = {
  routes,
  on: {
    testSaved: recheckPlan,
    testCorrected: recheckPlan,
    testDeleted: recheckPlan,
    profileChanged: recheckPlan,
    memoriesChanged: recheckPlan,
    sampleCreated: fillSampleJourney,
  },
};
