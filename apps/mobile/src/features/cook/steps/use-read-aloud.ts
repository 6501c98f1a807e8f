import { useEffect } from 'react';
import { useServices } from '../../../services/services-provider.tsx';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { useHandsFreeSettings } from '../../hands-free/use-hands-free-settings.ts';

/** Speaks `text` if the user has turned on read aloud, and otherwise passes it to the screen reader. */
export function useReadAloud(text: string): void {
  const { speechSynthesizer } = useServices();
  const { isReadAloudEnabled } = useHandsFreeSettings().settings;

  useAnnouncement(isReadAloudEnabled ? null : text);
  useEffect(() => {
    if (!isReadAloudEnabled) return undefined;
    speechSynthesizer.speakText(text);
    return () => speechSynthesizer.stopSpeaking();
  }, [isReadAloudEnabled, speechSynthesizer, text]);
}
