import { fireEvent, render, screen } from '@testing-library/react-native';

import { fakeServer } from '@/__tests__/fakeServer';
import { collectSeries, summariseMarkers, summariseTest } from '@vena/core/body';
import { interpretTest, UNSTATED_CONTEXT } from '@vena/core/results';

import { App } from '../../../../App';

const PATIENCE = { timeout: 30_000 };

const tests = [5.2, 3.4].map((value, index) => ({
  source: 'upload',
  status: 'resulted',
  ...interpretTest(
    {
      id: `t${index}`,
      drawnAt: `202${index}-04-09`,
      context: UNSTATED_CONTEXT,
      others: [],
      results: [
        { markerCode: 'LDL', value, unit: 'mmol/L', comparator: null, refLow: 0, refHigh: 3 },
      ],
    },
    { sex: null, birthDate: null }
  ),
}));
const overview = {
  markers: summariseMarkers(collectSeries(tests), null),
  testCount: 2,
  tests: tests.map(summariseTest).reverse(),
  wearables: null,
};

it('draws a marker’s chart on a phone, from the overview alone', async () => {
  fakeServer(({ url }) => (url === '/me/body' ? [200, overview] : null));
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email', {}, PATIENCE), 'maya@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.press(
    await screen.findByLabelText(/^LDL cholesterol, 3.4 mmol\/L, High/, {}, PATIENCE)
  );
  const chart = await screen.findByLabelText('LDL cholesterol over time, 2 results', {}, PATIENCE);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent.press(screen.getByRole('button', { name: '9 Apr 2020: 5.2 mmol/L, High' }));
  expect(screen.getByText('9 Apr 2020: 5.2 mmol/L, High')).toBeTruthy();
  expect(screen.getByText('A real fall since 9 Apr 2020')).toBeTruthy();
});
