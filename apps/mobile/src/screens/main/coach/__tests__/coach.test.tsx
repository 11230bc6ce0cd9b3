import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Provider } from 'react-redux';

import { fakeServer, launch } from '@/__tests__/fakeServer';
import { signIn } from '@/store/api/session';
import { ThemeProvider } from '@/theme';
import { DISCLAIMER } from '@vena/core/api';
import { adviseOnEmergency } from '@vena/core/safety';

import { CoachScreen } from '../CoachScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const PATIENCE = { timeout: 20_000 };
const FIELD = 'Message to the coach';
const Stack = createStackNavigator();
let sockets,
  asks,
  stored,
  server,
  accounts = 0;

/** Signs in by itself; everything else is played by the test. */
class ScriptedSocket {
  sent = [];
  constructor(url) {
    this.url = url;
    sockets.push(this);
    setTimeout(() => this.onopen?.());
  }
  send(json) {
    const frame = JSON.parse(json);
    this.sent.push(frame);
    if (frame.type === 'auth') play({ type: 'ready' });
    if (frame.type === 'ask') asks.push(frame);
  }
  close() {}
}

const play = frame => act(() => sockets.at(-1).onmessage({ data: JSON.stringify(frame) }));

function finish(fields) {
  const { id, text } = asks.at(-1);
  const exchange = {
    id,
    question: text,
    createdAt: new Date().toISOString(),
    status: 'finished',
    markers: [],
    sources: [],
    remembered: [],
    emergency: null,
    ...fields,
  };
  stored.unshift(exchange);
  play({ type: 'delta', text: `\n\n${DISCLAIMER}` });
  play({ type: 'done', messageId: id, emergency: Boolean(exchange.emergency), exchange });
}

async function open(params) {
  [sockets, asks, stored] = [[], [], []];
  global.WebSocket = ScriptedSocket;
  server = fakeServer(({ url }) => [
    200,
    { items: url === '/me/coach/messages' ? [...stored] : [] },
  ]);
  const store = await launch();
  await store.dispatch(
    signIn('/auth/email', {
      email: `member${accounts++}@example.test`,
      password: 'a long password',
    })
  );
  render(
    <Provider store={store}>
      <ThemeProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Coach" component={CoachScreen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </ThemeProvider>
    </Provider>
  );
  await screen.findByLabelText(FIELD, {}, PATIENCE);
}

async function ask(text) {
  const before = asks.length;
  fireEvent.changeText(screen.getByLabelText(FIELD), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(asks).toHaveLength(before + 1), PATIENCE);
}

it('streams a reply, with no token in the address, and can stop it', async () => {
  await open();
  await ask('What is my LDL?');
  expect(sockets[0].url).toBe('wss://vena.test/coach');
  play({ type: 'delta', text: 'Your LDL ' });
  play({ type: 'delta', text: 'is 4.2.' });
  expect(screen.getByText('Your LDL is 4.2.')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'stop' });
  finish({ reply: 'Your LDL is 4.2.', status: 'stopped' });
  expect(await screen.findByText('You stopped this reply.')).toBeTruthy();
  expect(screen.getAllByText(DISCLAIMER)).toHaveLength(1);
});

it('disables the input after a drop, then resends the unfinished message under its id', async () => {
  await open();
  await ask('What is my LDL?');
  play({ type: 'delta', text: 'Your LD' });
  act(() => sockets[0].onclose());
  expect(screen.getByText('Coach needs a connection')).toBeTruthy();
  expect(screen.getByLabelText(FIELD)).toBeDisabled();
  expect(screen.getByText('Your LD')).toBeTruthy();
  expect(screen.getByText('Unfinished')).toBeTruthy();

  await waitFor(
    () => expect(screen.getByRole('button', { name: 'Resend' })).toBeEnabled(),
    PATIENCE
  );
  fireEvent.press(screen.getByRole('button', { name: 'Resend' }));
  expect(asks).toEqual([asks[0], asks[0]]);
  finish({ reply: 'Your LDL is 4.2.' });
  expect(await screen.findAllByText('What is my LDL?')).toHaveLength(1);
  expect(screen.queryByText('Unfinished')).toBeNull();
});

it('renews an expired token and asks again unnoticed', async () => {
  await open();
  await ask('Hello');
  server.expireTokens();
  play({ type: 'error', code: 'signed_out', message: 'Please sign in again.' });
  await waitFor(() => expect(asks).toEqual([asks[0], asks[0]]), PATIENCE);
  expect(server.refreshes).toBe(1);
  expect(screen.queryByText('Unfinished')).toBeNull();
});

it('shows a refusal and keeps the message', async () => {
  await open();
  await ask('Hello');
  play({ type: 'error', code: 'too_many_requests', message: 'Wait a minute.' });
  expect(screen.getByText('Wait a minute.')).toBeTruthy();
  expect(screen.getByText('Hello')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Resend' })).toBeEnabled();
});

it('asks a handed-over question once, and dials from the emergency card', async () => {
  await open({ question: 'Help' });
  await waitFor(() => expect(asks).toHaveLength(1), PATIENCE);
  const emergency = adviseOnEmergency({ kind: 'self_harm', language: 'en' }, 'GB');
  finish({ reply: emergency.text, emergency });
  fireEvent.press(await screen.findByRole('button', { name: 'Call 999' }));
  fireEvent.press(screen.getByRole('button', { name: 'Samaritans: 116 123' }));
  expect(openURL.mock.calls).toEqual([['tel:999'], ['tel:116123']]);
  expect(asks).toHaveLength(1);
});
