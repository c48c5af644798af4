:root {
  color-scheme: light dark;
  --page: light-dark(#dde1ea, #05070a);
  --surface: light-dark(#ffffff, #1c212b);
  --outline: light-dark(#b3bbcc, #343b49);
  --text: light-dark(#161b26, #eef1f7);
  --text-secondary: light-dark(#4d566a, #aeb7c9);
  --button: light-dark(#e8ebf2, #343b49);
}

body {
  color: var(--text);
  font:
    14px/20px Roboto,
    sans-serif;
}

/* An Android text field has no focus ring. */
main :is(input, textarea) {
  outline: none;
  scroll-margin: 32px;
}

/* A browser would treat a touch drag on a list's reorder handle as a scroll, and cancel it. */
[aria-label^='Reorder '] {
  touch-action: none;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}

.phone main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  contain: strict;
  line-height: normal;
}

.key-log-field {
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  font:
    16px Roboto,
    sans-serif;
}

.key-log-field::placeholder {
  color: var(--placeholder-color);
}

.keyboard {
  user-select: none;
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
}

.keyboard-frame {
  position: relative;
}

.keyboard-node {
  position: absolute;
}

.keyboard-node[role='group'] {
  pointer-events: none;
}

.hide-keyboard {
  display: block;
  width: 72px;
  border: 0;
  background: none;
  fill: none;
  stroke: #7f899e;
  stroke-width: 2;
  stroke-linecap: round;
  cursor: pointer;
}

.host-notice {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 32px 24px;
  background: var(--button);
  text-align: center;
}

.system-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 55%);
}

.system-dialog {
  display: grid;
  gap: 6px;
  box-sizing: border-box;
  width: min(340px, 90%);
  padding: 24px;
  border-radius: 28px;
  background: var(--surface);
  text-align: center;
}

.system-dialog,
.control-panel {
  h2 {
    margin: 0 0 10px;
    font:
      500 20px/26px Roboto,
      sans-serif;
  }

  p {
    margin: 0;
    color: var(--text-secondary);
    font-size: 13px;
  }

  button {
    min-height: 48px;
    border: 0;
    border-radius: 12px;
    background: var(--button);
    color: inherit;
    font: inherit;
    font-weight: 500;
    cursor: pointer;
  }
}

.control-panel {
  display: none;
  flex: none;
  box-sizing: border-box;
  width: 300px;
  max-height: calc(100% - 32px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--surface);

  h3 {
    margin: 12px 0 2px;
    color: var(--text-secondary);
    font-size: 12px;
    font-weight: 500;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 24px;
  }

  select {
    width: 168px;
    font: inherit;
    font-size: 13px;
  }

  button {
    min-height: 36px;
    margin-top: 12px;
  }
}

@media (min-width: 960px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 32px;
    padding: 0 16px;
    background: var(--page);
  }

  .phone {
    width: 412px;
    height: min(915px, 100% - 32px);
    border-radius: 24px;
    outline: 1px solid var(--outline);
  }

  .phone[data-landscape='true'] {
    width: 915px;
    height: min(412px, 100% - 32px);
  }

  .control-panel {
    display: grid;
  }
}
