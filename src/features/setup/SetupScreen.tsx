import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesProvider';
import { APP_NAME } from '../about/appInfo';
import { PrivacyLine } from '../about/PrivacyLine';
import { SetupIllustration } from './SetupIllustration';
import { useSetupState } from './SetupProvider';
import { isKeyboardActive } from './setupStore';
import { StepCard } from './StepCard';

// Some devices report neither a resume nor a focus change when the input picker closes.
const POLL_INTERVAL_MS: number = 500;
/** How long both completed steps stay visible before Home opens. */
const COMPLETION_DELAY_MS: number = 900;

export function SetupScreen(): ReactElement {
  const { system } = useServices();
  const { status, refreshStatus, dismissSetup } = useSetupState();
  const isEnabled = status?.isEnabled ?? false;
  const isComplete = isKeyboardActive(status);

  const openHome = useCallback(() => {
    dismissSetup();
    router.dismissTo('/');
  }, [dismissSetup]);

  useFocusEffect(
    useCallback(() => {
      if (isComplete) {
        const timeoutId = setTimeout(openHome, COMPLETION_DELAY_MS);
        return (): void => clearTimeout(timeoutId);
      }
      const intervalId = setInterval(() => void refreshStatus(), POLL_INTERVAL_MS);
      return (): void => clearInterval(intervalId);
    }, [isComplete, openHome, refreshStatus]),
  );

  return (
    <Screen>
      <Hero title="The keys your phone was&nbsp;missing" subtitle="Two steps and you’re ready to type." hasTopMargin>
        <SetupIllustration />
      </Hero>
      <StepCard
        stepNumber={1}
        title="Enable the keyboard"
        description="Android shows a standard warning for every keyboard you add."
        statusLabel={isEnabled ? 'Enabled' : 'Not enabled'}
        isChecking={status === null}
        isAvailable
        isDone={isEnabled}
        buttonLabel="Open keyboard settings"
        buttonIcon="open_in_new"
        failureTitle="Couldn’t open keyboard settings"
        manualDirections={`Open Settings, search for “On-screen keyboard” and turn on ${APP_NAME}.`}
        openSystemScreen={() => system.openInputMethodSettings()}
      />
      <StepCard
        stepNumber={2}
        title="Switch to it"
        description={`Pick ${APP_NAME} from the list.`}
        statusLabel={isComplete ? 'Selected' : 'Not selected'}
        isChecking={status === null}
        isAvailable={isEnabled}
        isDone={isComplete}
        buttonLabel="Choose keyboard"
        failureTitle="Couldn’t open the list of keyboards"
        manualDirections="Tap any text field, then tap the keyboard icon in the navigation bar."
        openSystemScreen={() => system.showInputMethodPicker()}
      />
      {!isComplete && <Button variant="text" label="Skip for now" onPress={openHome} />}
      <PrivacyLine />
    </Screen>
  );
}
