import { useRef, useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { MacroStep } from '../configuration/schemas';
import { TestField, type TestFieldHandle } from '../testField/TestField';

interface MacroTesterProps {
  steps: readonly MacroStep[];
  /** Receives null when playback ends. */
  onPlayingIndexChange: (stepIndex: number | null) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function MacroTester({ steps, onPlayingIndexChange, onFocusChange }: MacroTesterProps): ReactElement {
  const fieldRef = useRef<TestFieldHandle>(null);
  const [isPlaying, setIsPlaying] = useState(false);

  async function playSteps(): Promise<void> {
    if (isPlaying) return;
    setIsPlaying(true);
    try {
      const result = await fieldRef.current?.playMacro(steps);
      if (result === 'interrupted') toast.error('The test stopped because the field lost focus.');
    } catch {
      toast.error('The test couldn’t run. Try again.');
    } finally {
      setIsPlaying(false);
      onPlayingIndexChange(null);
    }
  }

  return (
    <Card>
      <TestField
        ref={fieldRef}
        isTextLogged
        placeholder="Test field"
        emptyLogMessage="Tap Test to play the steps."
        action={
          <Button
            variant="tonal"
            label="Test"
            icon="play_arrow-fill"
            isDisabled={steps.length === 0}
            onPress={() => void playSteps()}
          />
        }
        onMacroStep={onPlayingIndexChange}
        onFocusChange={onFocusChange}
      />
    </Card>
  );
}
