import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, it } from 'node:test';

import { createMacroTester } from './support/createMacroTester';
import { BASH_COMMAND, PROMPT, Terminal } from './support/Terminal';
import { waitUntil } from './support/waitUntil';

const SOCKET_NAME = 'tmux.socket';

describe('tmux', () => {
  let terminal: Terminal;

  function runTmux(...tmuxArguments: string[]) {
    return execFileSync('tmux', ['-S', terminal.getPath(SOCKET_NAME), ...tmuxArguments], { encoding: 'utf8' }).trim();
  }

  function waitForVariable(name: string, expected: string) {
    return waitUntil(() => assert.equal(runTmux('display-message', '-p', '-t', 'test:', `#{${name}}`), expected));
  }

  /** Leaves window 1 of windows 0 to 2 selected, so that the next and previous windows differ. */
  function openThreeWindows() {
    runTmux('new-window');
    runTmux('new-window', '-d');
  }

  beforeEach(async () => {
    terminal = new Terminal();
    // The test writes keys with no delay between them, which tmux would otherwise treat as a paste.
    writeFileSync(terminal.getPath('tmux.conf'), 'set -g assume-paste-time 0\n');
    terminal.startProgram(`tmux -S ${SOCKET_NAME} -f tmux.conf new-session -s test "${BASH_COMMAND}"`);
    await terminal.waitForOutput(PROMPT);
  });

  afterEach(() => {
    try {
      runTmux('kill-server');
    } finally {
      terminal.close();
    }
  });

  it('opens a window on Ctrl, b, c', async () => {
    await terminal.pressKeys({ tap: 'ctrl' }, { tap: 'b' }, { tap: 'c' });

    await waitForVariable('session_windows', '2');
  });

  const testMacro = createMacroTester('tmux', () => terminal);

  testMacro('prefix', 'makes the next key a tmux command', async (tapMacro) => {
    await tapMacro();

    await terminal.typeText('t');
    await waitForVariable('pane_mode', 'clock-mode');
  });

  testMacro('new win', 'opens a window', async (tapMacro) => {
    await tapMacro();

    await waitForVariable('session_windows', '2');
  });

  testMacro('next win', 'selects the next window', async (tapMacro) => {
    openThreeWindows();

    await tapMacro();

    await waitForVariable('window_index', '2');
  });

  testMacro('prev win', 'selects the previous window', async (tapMacro) => {
    openThreeWindows();

    await tapMacro();

    await waitForVariable('window_index', '0');
  });

  testMacro('split |', 'opens a pane on the right', async (tapMacro) => {
    await tapMacro();

    await waitForVariable('pane_at_left', '0');
  });

  testMacro('split -', 'opens a pane below', async (tapMacro) => {
    await tapMacro();

    await waitForVariable('pane_at_top', '0');
  });

  testMacro('nextpane', 'selects the next pane', async (tapMacro) => {
    runTmux('split-window', '-d');
    runTmux('split-window', '-d');

    await tapMacro();

    await waitForVariable('pane_index', '1');
  });

  testMacro('zoom', 'zooms the pane', async (tapMacro) => {
    runTmux('split-window');

    await tapMacro();

    await waitForVariable('window_zoomed_flag', '1');
  });

  testMacro('scroll', 'enters copy mode', async (tapMacro) => {
    await tapMacro();

    await waitForVariable('pane_mode', 'copy-mode');
  });

  testMacro('detach', 'leaves the session running without a client', async (tapMacro) => {
    await tapMacro();

    await terminal.waitForSuccessfulExit();
    await waitForVariable('session_attached', '0');
  });
});
