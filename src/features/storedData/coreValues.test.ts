import { createClip } from '../../../test/coreValueBuilders';
import storedValues from '../../../test/fixtures/storage-format-1.json';
import { readCoreValue } from './coreValues';

describe('storage format 1', () => {
  it.each(['userWords', 'entitlement', 'keyboardState'])('reads %s', (key) => {
    const value = readCoreValue(key, JSON.stringify(storedValues[key]));

    expect(storedValues[key]).toMatchObject(value);
  });

  it('reads clipboard', () => {
    const clips = readCoreValue('clipboard', JSON.stringify(storedValues.clipboard));

    expect(clips).toEqual(storedValues.clipboard.map((clip) => ({ ...clip, copiedAt: new Date(clip.copiedAt) })));
  });
});

it('keeps the valid clips beside an invalid one', () => {
  const text = JSON.stringify([
    createClip('first'),
    { ...createClip('second'), copiedAt: 'never' },
    createClip('third'),
  ]);

  expect(readCoreValue('clipboard', text).map((clip) => clip.text)).toEqual(['first', 'third']);
});

it('reads truncated JSON as the default', () => {
  expect(readCoreValue('userWords', '[{"word":"kub')).toEqual([]);
});

it('reads an unknown one-handed side as off', () => {
  expect(readCoreValue('keyboardState', '{"oneHanded":"top"}')).toEqual({ oneHanded: 'off' });
});

it.each([undefined, 'null', 'true', '{"premium":"true"}'])('does not grant Premium for the entitlement %s', (text) => {
  expect(readCoreValue('entitlement', text)).toEqual({ premium: false });
});
