import builtinKeys from '../../modules/keyboard/assets/function-keys.json';

const MINUTE_MS = 60_000;
const KEYCODE_ESCAPE = 111;
const KEYCODE_ENTER = 66;

function getPastTimestamp(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * MINUTE_MS).toISOString();
}

const rowEntries = builtinKeys
  .map(({ id }) => ({ kind: 'builtin', refId: id }))
  .toSpliced(4, 0, { kind: 'custom', refId: 'gitStatus' }, { kind: 'macro', refId: 'saveAndQuit' });

export const SAMPLE_CONFIGURATION = {
  settings: { enabledLanguages: ['en', 'ko', 'es'] },
  defaultRow: {
    slots: rowEntries.map((entry, order) => ({ ...entry, id: entry.refId, visible: true, order })),
    pinnedKeyCount: 0,
  },
  customKeys: [{ id: 'gitStatus', label: 'gs', output: 'git status', createdAt: getPastTimestamp(0) }],
  macros: [
    {
      id: 'saveAndQuit',
      label: ':wq',
      steps: [
        { type: 'chord', modifiers: [], keyCode: KEYCODE_ESCAPE },
        { type: 'text', text: ':wq' },
        { type: 'chord', modifiers: [], keyCode: KEYCODE_ENTER },
      ],
      createdAt: getPastTimestamp(0),
    },
  ],
  profiles: [],
};

export const SAMPLE_CLIPS = [
  'ssh deploy@staging',
  'git log --oneline --graph --all',
  'docker compose up -d',
  'Moved the review to Thursday at 10:30',
  '/etc/nginx/conf.d',
  'journalctl -fu api',
].map((text, index) => ({ id: `clip${index}`, text, pinned: index < 2, copiedAt: getPastTimestamp(index * index) }));
