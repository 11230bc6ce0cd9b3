import { fireEvent, render, screen } from '@testing-library/react-native';

import { SCREENS, TABS } from '@/navigation/registry';

import { fakeServer } from './fakeServer';
import { App } from '../../App';

const PATIENCE = { timeout: 30_000 };

it('boots, signs in and opens Home and Profile', async () => {
  fakeServer();
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email', {}, PATIENCE), 'maya@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Hello, Maya', {}, PATIENCE)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Profile' }));
  expect(await screen.findByText('maya@example.test', {}, PATIENCE)).toBeTruthy();
});

it.each([...TABS, ...SCREENS].map(({ name, load }) => [name, load]))(
  'loads the code of %s',
  async (_name, load) => {
    expect(await load()).toEqual(expect.any(Function));
  }
);
