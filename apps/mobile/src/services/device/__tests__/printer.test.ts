import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printPage } from '../printer';

const mockDisk = new Set();
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(
    async () => (mockDisk.add('cache/Print/1.pdf'), { uri: 'cache/Print/1.pdf' })
  ),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    delete() {
      mockDisk.delete(this.uri);
    }
    async move({ uri }) {
      this.delete();
      mockDisk.add((this.uri = uri));
    }
  },
}));

it('shares a PDF under its title, and then removes it from the device', async () => {
  jest.useFakeTimers();
  await printPage({ title: 'Summary', markup: '<p>LDL</p>' });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>LDL</p>' }));
  expect(shareAsync).toHaveBeenCalledWith(
    'cache/Summary.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' })
  );
  expect([...mockDisk]).toEqual(['cache/Summary.pdf']);
  jest.runOnlyPendingTimers();
  expect([...mockDisk]).toEqual([]);
});
