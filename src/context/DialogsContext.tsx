import { useEffect, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, Text } from 'react-native';
import { Button, Dialog, Portal, Snackbar } from 'react-native-paper';
import { Colors } from '../constants/Colors';
import { Layout, Type } from '../constants/Theme';
import { requiredContext } from './requiredContext';

export interface Question {
  title: string;
  message: string;
  yes: string;
  /** Null where there is no other way on. */
  no?: string | null;
  isDestructive?: boolean;
}

interface Dialogs {
  confirm(question: Question): Promise<boolean>;
  /** Answers an open question with no, because it no longer applies. */
  withdraw(): void;
  notify(text: string): void;
}

const [Provider, useDialogs] = requiredContext<Dialogs>('Dialogs');
export { useDialogs };

export function DialogsProvider({ children }: PropsWithChildren) {
  const [question, setQuestion] = useState<Question | null>(null);
  const [note, setNote] = useState<string | null>(null);
  const resolveAnswer = useRef<(isYes: boolean) => void>(null);

  const dialogs = useMemo(() => {
    const answer = (isYes: boolean) => {
      resolveAnswer.current?.(isYes);
      setQuestion(null);
    };
    const confirm = (asked: Question) =>
      new Promise<boolean>((resolve) => {
        answer(false);
        resolveAnswer.current = resolve;
        setQuestion(asked);
      });
    return { answer, confirm, withdraw: () => answer(false), notify: setNote };
  }, []);

  // The keyboard would cover the dialog or the snackbar.
  useEffect(() => {
    if (question !== null || note !== null) Keyboard.dismiss();
  }, [question, note]);

  return (
    <Provider value={dialogs}>
      {children}
      <Portal>
        {question && (
          <Dialog visible onDismiss={dialogs.withdraw} style={styles.dialog} testID="dialog">
            <Dialog.Title style={Type.title}>{question.title}</Dialog.Title>
            <Dialog.Content>
              <Text style={Type.body}>{question.message}</Text>
            </Dialog.Content>
            <Dialog.Actions style={styles.actions}>
              {question.no !== null && (
                <Button contentStyle={styles.button} onPress={dialogs.withdraw}>
                  {question.no ?? 'Cancel'}
                </Button>
              )}
              <Button
                contentStyle={styles.button}
                textColor={question.isDestructive ? Colors.fail : undefined}
                onPress={() => dialogs.answer(true)}
              >
                {question.yes}
              </Button>
            </Dialog.Actions>
          </Dialog>
        )}
        {note !== null && (
          <Snackbar key={note} visible duration={5000} onDismiss={() => setNote(null)} wrapperStyle={styles.note}>
            {note}
          </Snackbar>
        )}
      </Portal>
    </Provider>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 440, alignSelf: 'center', borderRadius: 20 },
  actions: { flexWrap: 'wrap' },
  button: { minHeight: Layout.target, paddingHorizontal: 6 },
  // Clear of a screen's own controls, and never in the way of a touch.
  note: { bottom: 110, pointerEvents: 'none' },
});
