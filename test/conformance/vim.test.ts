import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, it } from 'node:test';

import { createMacroTester } from './support/createMacroTester';
import { Terminal } from './support/Terminal';
import { waitUntil } from './support/waitUntil';

const FILE_NAME = 'notes.txt';

// Every test starts in insert mode, with the cursor before "two".
describe('vim', () => {
  let terminal: Terminal;

  function readFile() {
    return readFileSync(terminal.getPath(FILE_NAME), 'utf8');
  }

  async function saveAndQuit() {
    await terminal.pressKeys({ tap: 'escape' }, { typeText: ':wq\n' });
    await terminal.waitForSuccessfulExit();
  }

  beforeEach(async () => {
    terminal = new Terminal();
    writeFileSync(terminal.getPath(FILE_NAME), 'one\ntwo\nthree\n');
    terminal.startProgram(`vim --clean -n +2 +startinsert ${FILE_NAME}`);
    await terminal.waitForOutput('INSERT');
  });

  afterEach(() => terminal.close());

  it('saves typed text on Esc and :wq', async () => {
    await terminal.typeText('Step #2: ');

    await saveAndQuit();

    assert.equal(readFile(), 'one\nStep #2: two\nthree\n');
  });

  const testMacro = createMacroTester('vim', () => terminal);

  testMacro(':', 'opens the command line', async (tapMacro) => {
    await tapMacro();

    await terminal.typeText('delete\n');
    await saveAndQuit();
    assert.equal(readFile(), 'one\nthree\n');
  });

  testMacro('/', 'starts a search', async (tapMacro) => {
    await tapMacro();

    await terminal.typeText('ree\ni|');
    await saveAndQuit();
    assert.equal(readFile(), 'one\ntwo\nth|ree\n');
  });

  testMacro('gg', 'moves to the first line', async (tapMacro) => {
    await tapMacro();

    await terminal.typeText('I|');
    await saveAndQuit();
    assert.equal(readFile(), '|one\ntwo\nthree\n');
  });

  testMacro('G', 'moves to the last line', async (tapMacro) => {
    await tapMacro();

    await terminal.typeText('I|');
    await saveAndQuit();
    assert.equal(readFile(), 'one\ntwo\n|three\n');
  });

  testMacro(':undo', 'reverts the last change', async (tapMacro) => {
    await terminal.pressKeys({ typeText: 'kept ' }, { tap: 'escape' }, { typeText: 'A reverted' });

    await tapMacro();

    await saveAndQuit();
    assert.equal(readFile(), 'one\nkept two\nthree\n');
  });

  testMacro(':redo', 'restores an undone change', async (tapMacro) => {
    await terminal.pressKeys({ typeText: 'restored ' }, { tap: 'escape' }, { tap: 'u' });

    await tapMacro();

    await saveAndQuit();
    assert.equal(readFile(), 'one\nrestored two\nthree\n');
  });

  testMacro(':w', 'saves the file', async (tapMacro) => {
    await terminal.typeText('saved ');

    await tapMacro();

    await waitUntil(() => assert.equal(readFile(), 'one\nsaved two\nthree\n'));
  });

  testMacro(':wq', 'saves the file and quits', async (tapMacro) => {
    await terminal.typeText('saved ');

    await tapMacro();

    await terminal.waitForSuccessfulExit();
    assert.equal(readFile(), 'one\nsaved two\nthree\n');
  });

  testMacro(':q', 'quits when nothing changed', async (tapMacro) => {
    await tapMacro();

    await terminal.waitForSuccessfulExit();
  });

  testMacro(':q', 'refuses to discard changes', async (tapMacro) => {
    await terminal.typeText('unsaved ');

    await tapMacro();

    await terminal.waitForOutput('No write since last change');
  });

  testMacro(':q!', 'quits and discards changes', async (tapMacro) => {
    await terminal.typeText('discarded ');

    await tapMacro();

    await terminal.waitForSuccessfulExit();
    assert.equal(readFile(), 'one\ntwo\nthree\n');
  });
});
