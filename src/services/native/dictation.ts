import type { Dictation } from '../capture';
import { languageTag } from './locale';

/** Imported on use, because the import throws where the native module is absent. */
const recogniser = async () => (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;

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
    return (
      speech !== null && speech.isRecognitionAvailable() && (await speech.getPermissionsAsync()).status !== 'denied'
    );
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
      interimResults: true,
      addsPunctuation: true,
    });
    return () => speech.stop();
  },
};
