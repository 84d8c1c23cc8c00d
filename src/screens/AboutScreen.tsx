import { Image, StyleSheet, Text, View } from 'react-native';
import { expo } from '../../app.json';
import { Page } from '../components/Page';
import { Colors } from '../constants/Colors';
import { Type } from '../constants/Theme';

const TOPICS = [
  ['Runout', 'Turn a shaft once and see its TIR, where the high spot is, and whether it is off centre or oval.'],
  ['Whole jobs', 'Fill a crankshaft deflection sheet, check a batch of parts, or compare a machine before and after.'],
  ['Your data', 'Runtrue has no account and no server. Readings and reports are kept on this phone.'],
  ['Its figures', 'One trace includes the bearings’ own error, so Runtrue claims conformity to no standard.'],
];

export function AboutScreen() {
  return (
    <Page>
      <View tabIndex={0} style={styles.mark}>
        <Image accessibilityLabel="Runtrue’s mark" source={require('../assets/icon.png')} style={styles.icon} />
        <Text style={Type.title}>Runtrue</Text>
        <Text style={Type.detail}>A shaft without runout runs true.</Text>
      </View>
      {TOPICS.map(([title, text]) => (
        <View key={title}>
          <Text role="heading" style={Type.heading}>
            {title}
          </Text>
          <Text style={styles.paragraph}>{text}</Text>
        </View>
      ))}
      <Text style={styles.version}>Version {expo.version}</Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', gap: 4, paddingVertical: 12 },
  icon: { width: 88, height: 88, borderRadius: 20, marginBottom: 6 },
  paragraph: { ...Type.body, lineHeight: 23 },
  version: { marginTop: 'auto', fontSize: 14, color: Colors.accent, textAlign: 'center' },
});
