import { shareAsync } from 'expo-sharing';
import { screen } from 'expo-router/testing-library';
import { aMember, fakeServer, openApp, press } from './support/app';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    write = (text) => mockFiles.set(this.uri, text);
    delete = () => mockFiles.delete(this.uri);
  },
}));

test('the data goes to the share sheet as a file, which leaves the phone with the screen', async () => {
  await openApp('/suspended', { me: aMember({ status: 'suspended' }) });
  await press(/^Download your data/);
  expect(fakeServer.calls('exportData')).toHaveLength(1);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(mockFiles.get(uri)).account).toEqual({ identifier: 'ana@example.com' });
  screen.unmount();
  expect(mockFiles.size).toBe(0);
});
