import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import type { Cancel } from '../core/clock';
import { useTask } from './useTask';

/** `onPhrase` gets each finished phrase; `heard` is the one still being recognised, or null when not listening. */
export function useDictation(onPhrase: (text: string) => void) {
  const { dictation } = useRuntime();
  const { notify } = useDialogs();
  const { run } = useTask('Could not start dictation');
  const [isOffered, setOffered] = useState(false);
  const [heard, setHeard] = useState<string | null>(null);
  const stop = useRef<Cancel>(null);

  useEffect(() => void dictation.isOffered().then(setOffered, () => setOffered(false)), [dictation]);
  useFocusEffect(useCallback(() => () => stop.current?.(), []));

  async function start() {
    if (!(await dictation.requestAccess())) {
      setOffered(false);
      return notify('Dictation needs the microphone and speech recognition. You can still type.');
    }
    let unfinished = '';
    const listening = dictation.listen({
      onText(text, isFinal) {
        unfinished = isFinal ? '' : text;
        setHeard(unfinished);
        if (isFinal && text) onPhrase(text);
      },
      onEnd(problem) {
        // A recogniser can end without ever calling its last words final.
        if (unfinished) onPhrase(unfinished);
        if (problem) notify(`Dictation stopped: ${problem}`);
        setHeard(null);
      },
    });
    stop.current = await listening;
    setHeard('');
  }

  return { isOffered, heard, toggle: () => (heard === null ? run(start) : stop.current?.()) };
}
