import { Platform } from 'react-native';
import type { Dictation } from '../capture';
import { languageTag } from './locale';

/** Imported on use, because the import throws where the native module is absent. */
const recogniser = async () => (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;

/** Without continuous recognition, dictation ends at the first pause. Android supports it from API level 33. */
const SUPPORTS_CONTINUOUS = Platform.OS !== 'android' || Platform.Version >= 33;
const HARMLESS_ERRORS = ['aborted', 'no-speech', 'speech-timeout'];

/** The language pack on the phone that best fits its language. With one, no audio leaves the phone. */
async function installedLanguage() {
  const speech = await recogniser();
  if (!speech.supportsOnDeviceRecognition()) return undefined;
  // Android cannot list its packs before version 13.
  const packs = (await speech.getSupportedLocales({}).catch(() => null))?.installedLocales ?? [];
  const languageOf = (tag: string) => tag.split('-')[0];
  return packs.find((tag) => tag === languageTag) ?? packs.find((tag) => languageOf(tag) === languageOf(languageTag));
}

export const dictation: Dictation = {
  async isOffered() {
    const speech = await recogniser().catch(() => null);
    if (!speech?.isRecognitionAvailable()) return false;
    // Android reports status 'denied' after a one-time grant expires, but `canAskAgain` stays true.
    const { granted, canAskAgain } = await speech.getPermissionsAsync();
    return granted || canAskAgain;
  },
  requestAccess: async () => (await (await recogniser()).requestPermissionsAsync()).granted,
  async listen({ onText, onEnd }) {
    const speech = await recogniser();
    const installed = await installedLanguage();
    let problem: string | null = null;
    const subscriptions = [
      speech.addListener('result', ({ results, isFinal }) => onText(results[0]?.transcript ?? '', isFinal)),
      speech.addListener('error', ({ error, message }) => (problem = HARMLESS_ERRORS.includes(error) ? null : message)),
      speech.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        onEnd(problem);
      }),
    ];
    speech.start({
      lang: installed ?? languageTag,
      requiresOnDeviceRecognition: installed !== undefined,
      continuous: SUPPORTS_CONTINUOUS,
      interimResults: true,
      addsPunctuation: true,
    });
    return () => speech.stop();
  },
};
