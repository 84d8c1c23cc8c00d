import type { Dictation } from '../../src/services/capture';
import type { Rig } from './Rig';

/** Hears the dev panel's sentence, a word at a time and then as a whole. */
export const scriptedDictation = (rig: Rig): Dictation => ({
  isOffered: async () => true,
  requestAccess: async () => !rig.is('denyMicrophone'),
  async listen({ onText, onEnd }) {
    const words = rig.speech.split(' ');
    let heard = 0;
    let isOver = false;
    const stop = () => {
      if (isOver) return;
      isOver = true;
      clearInterval(timer);
      onText(words.slice(0, heard).join(' '), true);
      onEnd(null);
    };
    const timer = setInterval(
      () => (heard < words.length ? onText(words.slice(0, ++heard).join(' '), false) : stop()),
      200,
    );
    return stop;
  },
});
