import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { AppState, PermissionsAndroid } from 'react-native';

import { documentModule, storeModule } from '../../../modules/keyboard';
import { createDeviceServices } from './createDeviceServices';

jest.mock('../../../modules/keyboard', () => ({
  documentModule: { createDocument: jest.fn(), writeDocument: jest.fn() },
  storeModule: { notifyStoreChanged: jest.fn(), addListener: jest.fn() },
  NativeKeyLogField: 'NativeKeyLogField',
  NativeKeyboardPreview: 'NativeKeyboardPreview',
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
// Under Jest, react-native-mmkv keeps its values in memory and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

const { store, system, backupFiles, views } = createDeviceServices();

/** Makes `addListener` record its subscriptions, and returns a function that emits an event to them. */
function mockEventSource(addListener) {
  const subscriptions = new Set();
  addListener.mockImplementation((eventName, listener) => {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  });
  return (eventName, payload) =>
    [...subscriptions].filter((entry) => entry.eventName === eventName).forEach((entry) => entry.listener(payload));
}

describe('store', () => {
  it('notifies the keyboard after the value is readable', () => {
    const notifiedValues = [];
    storeModule.notifyStoreChanged.mockImplementation((key) => notifiedValues.push(store.readText(key)));

    store.writeText('configuration', '{}');

    expect(notifiedValues).toEqual(['{}']);
  });

  it('reports changed keys until the listener unsubscribes', () => {
    const emitEvent = mockEventSource(storeModule.addListener);
    const listener = jest.fn();
    const unsubscribe = store.addChangeListener(listener);

    emitEvent('onStoreChange', { key: 'clipboard' });
    unsubscribe();
    emitEvent('onStoreChange', { key: 'userWords' });

    expect(listener.mock.calls).toEqual([['clipboard']]);
  });
});

describe('system', () => {
  it.each([
    ['a resume', 1, 'change', 'active'],
    ['a return of window focus', 1, 'focus', undefined],
    ['a pause', 0, 'change', 'background'],
  ])('reports %s as %d foreground events', (_description, expectedCount, eventName, payload) => {
    const emitEvent = mockEventSource(AppState.addEventListener);
    const listener = jest.fn();
    system.addForegroundListener(listener);

    emitEvent(eventName, payload);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['never_ask_again', 'blocked'],
  ])('reports the microphone prompt result %s as %s', async (status, expectedPermission) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);

    expect(await system.requestMicrophonePermission()).toBe(expectedPermission);
  });
});

describe('backup files', () => {
  it('writes the text to the document that the save dialog created', async () => {
    documentModule.createDocument.mockImplementation(async (fileName) => `content://downloads/${fileName}`);

    expect(await backupFiles.saveFile('backup.json', '{}')).toBe(true);
    expect(documentModule.writeDocument).toHaveBeenCalledWith('content://downloads/backup.json', '{}');
  });

  it('resolves to false when the save dialog is cancelled', async () => {
    documentModule.createDocument.mockResolvedValue(null);

    expect(await backupFiles.saveFile('backup.json', '{}')).toBe(false);
  });

  it('rejects when the document cannot be written', async () => {
    documentModule.createDocument.mockResolvedValue('content://downloads/7');
    documentModule.writeDocument.mockRejectedValueOnce(new Error('No space left on device'));

    await expect(backupFiles.saveFile('backup.json', '{}')).rejects.toThrow('No space left on device');
  });

  it('reports the name and size of a picked file without reading it', async () => {
    const readBytes = jest.fn();
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'video.mp4', uri: 'content://documents/7' }] });
    File.mockImplementation(() => ({ size: 4_000_000_000, bytes: readBytes }));

    expect(await backupFiles.pickFile()).toMatchObject({ name: 'video.mp4', sizeBytes: 4_000_000_000 });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('resolves to null when the file picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFiles.pickFile()).toBeNull();
  });
});

describe('views', () => {
  it('converts native key and text events to key log entries', () => {
    const onKeyLogEntry = jest.fn();
    render(<views.KeyLogField onKeyLogEntry={onKeyLogEntry} />);

    fireEvent(screen.root, 'keyReceived', { nativeEvent: { keyCode: 31, metaState: 0x3000, target: 12 } });
    fireEvent(screen.root, 'textReceived', { nativeEvent: { text: ':wq', target: 12 } });

    expect(onKeyLogEntry.mock.calls).toEqual([
      [{ type: 'key', keyCode: 31, metaState: 0x3000 }],
      [{ type: 'text', text: ':wq' }],
    ]);
  });

  it('gives the preview the height that the keyboard reports', () => {
    render(<views.KeyboardPreview />);

    fireEvent(screen.root, 'heightChange', { nativeEvent: { heightDp: 312 } });

    expect(screen.root).toHaveStyle({ height: 312 });
  });
});
