import type { Subject } from '../services';
import { routes } from './routes';
import { testRoutes } from './testRoutes';
import { forgetViews } from './views';

export { readView } from './views';

export const body: Subject = {
  routes: [...routes, ...testRoutes],
  on: {
    testSaved: forgetViews,
    testCorrected: forgetViews,
    testDeleted: forgetViews,
    testStatusChanged: forgetViews,
    async profileChanged(me, { before }) {
      if (before.sex !== me.profile.sex || before.birthDate !== me.profile.birthDate)
        await forgetViews(me);
    },
  },
};
