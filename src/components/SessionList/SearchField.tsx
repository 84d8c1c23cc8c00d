import { StyleSheet, TextInput, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Limits } from '../../constants/Limits';
import { Layout, Shared, Type } from '../../constants/Theme';
import { Icon } from '../Icon';
import { IconAction } from '../IconAction';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  return (
    <View style={[Shared.row, styles.pill]}>
      <Icon name="magnify" color={Colors.muted} />
      <TextInput
        aria-label="Search"
        placeholder="Search sessions"
        placeholderTextColor={Colors.muted}
        value={value}
        maxLength={Limits.fieldLength}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {value !== '' && <IconAction icon="close" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: 14,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: Colors.rule,
    backgroundColor: Colors.surface,
  },
  input: { ...Type.body, flex: 1, minWidth: 0, minHeight: Layout.target, outlineWidth: 0, outlineStyle: 'solid' },
});
