import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile, Tile } from '../../components/IconTile';
import { SplitLine } from '../../components/SplitLine';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

interface StepCardProps {
  stepNumber: number;
  title: string;
  description: string;
  statusLabel: string;
  isChecking: boolean;
  /** Whether every earlier step is done. */
  isAvailable: boolean;
  isDone: boolean;
  buttonLabel: string;
  buttonIcon?: IconName;
  /** Shown with `manualDirections` when `openSystemScreen` rejects. */
  failureTitle: string;
  manualDirections: string;
  openSystemScreen: () => Promise<void>;
}

export function StepCard({ isChecking, isAvailable, isDone, openSystemScreen, ...step }: StepCardProps): ReactElement {
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const isCurrent = isAvailable && !isDone;

  function startStep(): void {
    setHasFailed(false);
    openSystemScreen().catch(() => setHasFailed(true));
  }

  return (
    <Card style={[styles.card, { borderColor: isCurrent ? colors.primary : colors.surface }]}>
      <View accessible aria-live="polite" style={styles.header}>
        {isDone ? (
          <IconTile icon="check" tone="success" />
        ) : (
          <Tile fill="primaryContainer">
            <Text variant="subtitle" color="onPrimaryContainer" maxFontSizeMultiplier={1.5}>
              {step.stepNumber}
            </Text>
          </Tile>
        )}
        <SplitLine style={styles.titleLine}>
          <Text variant="subtitle">{step.title}</Text>
          <Badge label={isChecking ? 'Checking…' : step.statusLabel} tone={isDone ? 'success' : 'neutral'} />
        </SplitLine>
      </View>
      {!isDone && (
        <>
          <Text color="textSecondary">{step.description}</Text>
          {hasFailed && (
            <Banner tone="error" icon="error" title={step.failureTitle} description={step.manualDirections} />
          )}
          <Button
            label={step.buttonLabel}
            trailingIcon={step.buttonIcon}
            isDisabled={!isAvailable}
            onPress={startStep}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: SPACING.page - 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titleLine: { flex: 1 },
});
