import { Text } from 'react-native';
import { Type } from '../../constants/Theme';
import { useDictation } from '../../hooks/useDictation';
import { Card } from '../Card';
import { Field, type FieldProps } from '../Field';
import { PillButton } from '../PillButton';

type Props = Pick<FieldProps, 'value' | 'error' | 'onChangeText'> & { onPhrase(phrase: string): void };

export function NotesCard({ onPhrase, ...field }: Props) {
  const { isOffered, heard, toggle } = useDictation(onPhrase);
  const isListening = heard !== null;
  const microphone = (
    <PillButton
      mode="text"
      icon={isListening ? 'stop' : 'microphone'}
      label={isListening ? 'Stop Dictating' : 'Dictate'}
      onPress={toggle}
    />
  );
  return (
    <Card title="Notes" accessory={isOffered && microphone}>
      <Field label="Notes" multiline autoCorrect {...field} />
      {isListening && <Text style={Type.detail}>{heard || 'Listening…'}</Text>}
    </Card>
  );
}
