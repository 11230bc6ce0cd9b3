import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { TrendChart } from '../chart/TrendChart';

it('draws on a phone, with a button for every point', () => {
  const points = [5.2, 3.4].map((amount, index) => ({
    day: `202${index}-04-09`,
    amount,
    label: String(amount),
    spoken: `${amount} mmol/L`,
    tone: 'high',
  }));
  const onChoose = jest.fn();
  const periods = [{ name: 'Oats', startsOn: '2020-09-01', endsOn: null }];
  render(
    <TrendChart
      label="LDL"
      points={points}
      bands={{ reference: [0, 3], optimal: [0, 2.6] }}
      noise={[4, 6.8]}
      periods={periods}
      chosen={1}
      onChoose={onChoose}
    />
  );
  fireEvent(screen.getByLabelText('LDL'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  const [first, last] = screen.UNSAFE_getAllByType(Circle).map(circle => circle.props);
  expect([first.cx < last.cx, first.cy < last.cy]).toEqual([true, true]);
  fireEvent.press(screen.getByRole('button', { name: '5.2 mmol/L' }));
  expect(onChoose).toHaveBeenCalledWith(0);
});
