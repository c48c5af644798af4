import { writeFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, it } from 'node:test';

import { BASH_COMMAND, PROMPT, Terminal } from './support/Terminal';

// Each expected output differs from the typed text, so the terminal's echo cannot satisfy a test.
describe('bash', () => {
  let terminal: Terminal;

  beforeEach(async () => {
    terminal = new Terminal();
    terminal.startProgram(BASH_COMMAND);
    await terminal.waitForOutput(PROMPT);
  });

  afterEach(() => terminal.close());

  it('interrupts sleep on Ctrl, c', async () => {
    await terminal.typeText('(printf "<%s>" started; exec sleep 600)\n');
    await terminal.waitForOutput('<started>');

    await terminal.pressKeys({ tap: 'ctrl' }, { tap: 'c' });

    await terminal.waitForOutput(PROMPT);
    await terminal.typeText('echo status=$?\n');
    await terminal.waitForOutput('status=130');
  });

  it('recalls the previous command on Up', async () => {
    await terminal.typeText('echo count=$((++count))\n');
    await terminal.waitForOutput(PROMPT);

    await terminal.pressKeys({ tap: 'arrowUp' }, { tap: 'enter' });

    await terminal.waitForOutput('count=2');
  });

  it('completes a command on Tab', async () => {
    writeFileSync(terminal.getPath('deploy-staging'), 'echo deployed\n', { mode: 0o755 });

    await terminal.pressKeys({ typeText: './dep' }, { tap: 'tab' }, { tap: 'enter' });

    await terminal.waitForOutput('deployed');
  });

  it('receives a drafted sentence with its typo corrected', async () => {
    await terminal.typeText('printf "<%s>" ');

    await terminal.pressKeys({ tap: 'draftPanel' }, { typeText: 'fix teh build' }, { tap: 'sendDraftWithEnter' });

    await terminal.waitForOutput('<fix><the><build>');
  });

  it('does not run a draft that is sent without Enter', async () => {
    await terminal.typeText('printf "<%s>" ');

    await terminal.pressKeys({ tap: 'draftPanel' }, { typeText: 'release' }, { tap: 'sendDraft' });

    await terminal.typeText('-notes\n');
    await terminal.waitForOutput('<release-notes>');
  });
});
