import type { ReactElement } from 'react';

import type { DeviceState } from './DeviceState';
import { INSTALLED_APPS } from './installedApps';
import { useDeviceState } from './useDeviceState';

type FieldName<Value> = {
  [Name in keyof DeviceState]: DeviceState[Name] extends Value ? Name : never;
}[keyof DeviceState];

function Checkbox({ name, label }: { name: FieldName<boolean>; label: string }): ReactElement {
  const isChecked = useDeviceState((state) => state[name]);
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={() => useDeviceState.setState({ [name]: !isChecked })} />
    </label>
  );
}

interface SelectProps<Name extends FieldName<string>> {
  name: Name;
  label: string;
  options: Record<DeviceState[Name], string>;
}

function Select<Name extends FieldName<string>>({ name, label, options }: SelectProps<Name>): ReactElement {
  const selectedValue = useDeviceState((state) => state[name]);
  return (
    <label>
      {label}
      <select value={selectedValue} onChange={({ target }) => useDeviceState.setState({ [name]: target.value })}>
        {Object.entries<string>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function resetPhone(): void {
  if (!confirm('Erase the settings, keys and history that this preview has stored?')) return;
  localStorage.clear();
  location.assign('/');
}

/** Edits the `DeviceState`. Only a wide window shows it. */
export function ControlPanel(): ReactElement {
  return (
    <aside className="control-panel" aria-label="Simulated phone">
      <h2>Simulated phone</h2>
      <p>Click a text field to open the keyboard. Hold a key to long-press; drag a row to scroll.</p>

      <h3>Device</h3>
      <Select
        name="packageName"
        label="Typing in"
        options={Object.fromEntries(INSTALLED_APPS.map((app) => [app.packageName, app.label]))}
      />
      <Checkbox name="isLandscape" label="Landscape" />
      <Checkbox name="hasHardwareKeyboard" label="Hardware keyboard" />
      <Checkbox name="isDeviceLocked" label="Lock screen" />
      <Checkbox name="hasVibrator" label="Vibrator" />

      <h3>System</h3>
      <Checkbox name="isKeyboardEnabled" label="Keyboard enabled" />
      <Checkbox name="isKeyboardSelected" label="Keyboard selected" />
      <Checkbox name="hasInputMethodSettings" label="Keyboard settings can open" />
      <Checkbox name="isStorageWritable" label="Storage can be written" />
      <Checkbox name="canAccessFiles" label="Files can be opened" />
      <Checkbox name="canListApps" label="Apps can be listed" />

      <h3>Voice</h3>
      <Select
        name="microphonePermission"
        label="Microphone"
        options={{ requestable: 'Not allowed yet', granted: 'Allowed', blocked: 'Blocked' }}
      />
      <Select
        name="speechOutcome"
        label="Recognizer"
        options={{ transcript: 'Hears a sentence', noSpeech: 'Hears nothing', error: 'Fails', unavailable: 'Missing' }}
      />

      <h3>Store</h3>
      <Select
        name="billingOutcome"
        label="Payment"
        options={{
          purchased: 'Succeeds',
          pending: 'Stays pending',
          cancelled: 'Is cancelled',
          badSignature: 'Has a bad signature',
          unavailable: 'Is unavailable',
        }}
      />
      <Checkbox name="isPremiumOwned" label="Account has the purchase" />

      <button onClick={resetPhone}>Erase and start over</button>
    </aside>
  );
}
