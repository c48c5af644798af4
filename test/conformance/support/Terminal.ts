import assert from 'node:assert/strict';
import { spawn, type ChildProcess } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { RAW_EDITOR, runScenario, type Scenario, type Step } from './replay';
import { encodeEvents } from './terminalKeys';
import { waitUntil } from './waitUntil';

export const PROMPT = 'ready>';
export const BASH_COMMAND = `env PS1='${PROMPT}' HISTFILE= INPUTRC=/dev/null bash --norc --noprofile`;

// Virtual time, which lets the longest macro finish.
const MACRO_PLAYBACK_MS = 1_000;

/** A program on a real pseudo-terminal, in a temporary home directory. Its only input is the keyboard's output. */
export class Terminal {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'keyboard-conformance-'));
  private script?: ChildProcess;
  private unreadOutput = '';

  getPath(fileName: string) {
    return path.join(this.directory, fileName);
  }

  startProgram(command: string) {
    const shellCommand = `stty rows 24 cols 120 && exec ${command}`;
    this.script = spawn('script', ['--quiet', '--return', '--command', shellCommand, '/dev/null'], {
      cwd: this.directory,
      env: { PATH: process.env.PATH, HOME: this.directory, LANG: 'C.UTF-8', SHELL: '/bin/sh', TERM: 'xterm' },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.script.stdout?.setEncoding('utf8').on('data', (chunk) => (this.unreadOutput += chunk));
  }

  async pressKeys(...steps: Step[]) {
    await this.sendScenario({ steps });
  }

  async typeText(text: string) {
    await this.pressKeys({ typeText: text });
  }

  async tapPresetMacro(preset: string, label: string) {
    await this.sendScenario({
      isPremium: true,
      profiles: [{ preset, packageNames: [RAW_EDITOR.packageName] }],
      steps: [{ tap: `macro:${label}` }, { waitMs: MACRO_PLAYBACK_MS }],
    });
  }

  /** Consumes the output up to the end of `text`, so that the next call matches only later output. */
  async waitForOutput(text: string) {
    await waitUntil(() =>
      assert.ok(this.unreadOutput.includes(text), `No "${text}" in the output ${JSON.stringify(this.unreadOutput)}`),
    );
    this.unreadOutput = this.unreadOutput.slice(this.unreadOutput.indexOf(text) + text.length);
  }

  async waitForSuccessfulExit() {
    await waitUntil(() => assert.equal(this.script?.exitCode, 0));
  }

  close() {
    // Closing the pseudo-terminal sends SIGHUP to the program.
    this.script?.kill('SIGKILL');
    rmSync(this.directory, { recursive: true });
  }

  private async sendScenario(scenario: Scenario) {
    const { events } = await runScenario({ ...scenario, editor: RAW_EDITOR });
    this.script?.stdin?.write(encodeEvents(events));
  }
}
