import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';

import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesProvider';
import { SAVE_FAILURE_MESSAGES } from '../configuration/ConfigurationProvider';
import { parseStoredJson } from './coreValues';
import { useStoredText } from './useStoredText';

interface UnreadableValueNoticeProps {
  storeKey: string;
  /** Completes the title "Couldn’t read …". */
  subject: string;
  findProblem?: (unreadableText: string) => string | undefined;
}

function findJsonProblem(text: string): string {
  return parseStoredJson(text) === undefined ? 'The saved data is incomplete.' : 'The saved data has an invalid value.';
}

/** Shown while the store has an unreadable copy of `storeKey` that the user has not dismissed. */
export function UnreadableValueNotice({
  storeKey,
  subject,
  findProblem = findJsonProblem,
}: UnreadableValueNoticeProps): ReactElement | null {
  const { store } = useServices();
  const unreadableText = useStoredText(`unreadable.${storeKey}`);
  // The length distinguishes a later copy from the dismissed one without storing private text again.
  const dismissalKey = `dismissedUnreadableLength.${storeKey}`;
  const [dismissedLength, setDismissedLength] = useState(() => parseStoredJson(store.readText(dismissalKey)));

  function dismissNotice(textLength: number): void {
    try {
      store.writeText(dismissalKey, JSON.stringify(textLength));
      setDismissedLength(textLength);
    } catch {
      toast.error(SAVE_FAILURE_MESSAGES.writeFailed);
    }
  }

  if (unreadableText === undefined || unreadableText.length === dismissedLength) return null;
  const sentences = [
    findProblem(unreadableText),
    'Whatever was readable is still in use, and a copy of the original was kept.',
  ];
  return (
    <Banner
      tone="error"
      icon="warning"
      title={`Couldn’t read ${subject}`}
      description={sentences.filter(Boolean).join(' ')}
      action={{ label: 'Dismiss', onPress: () => dismissNotice(unreadableText.length) }}
    />
  );
}
