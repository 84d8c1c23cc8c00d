import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Layout, Shared, Type } from '../../constants/Theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  icon: IconName;
  iconColor?: string;
  title: string;
  details?: (string | false | null | undefined)[];
  /** Shown inside the row, before the chevron. */
  trailing?: ReactNode;
  /** A control of its own, in place of the chevron. */
  accessory?: ReactNode;
  /** For a row inside a card, which has its own margins. */
  isInset?: boolean;
  testID?: string;
  onPress(): void;
}

export function ListRow({ icon, iconColor, title, details = [], trailing, accessory, isInset, ...props }: Props) {
  return (
    <View style={[styles.row, !isInset && styles.ruled]}>
      <Touchable style={styles.body} {...props}>
        <Icon name={icon} size={26} color={iconColor} />
        <View style={Shared.fill}>
          <Text style={Type.heading} numberOfLines={2}>
            {title}
          </Text>
          {details.filter(Boolean).map((detail, at) => (
            <Text key={at} style={Type.detail} numberOfLines={3}>
              {detail}
            </Text>
          ))}
        </View>
        {trailing}
        {!accessory && <Icon name="chevron-right" color={Colors.muted} />}
      </Touchable>
      {accessory}
    </View>
  );
}

export function RowPlaceholders({ label }: { label: string }) {
  return (
    <View role="progressbar" aria-label={label}>
      {[0, 1, 2].map((row) => (
        <View key={row} style={[styles.row, styles.ruled]}>
          <View style={styles.body}>
            <View style={styles.blankIcon} />
            <View style={Shared.fill}>
              <View style={styles.blankLine} />
              <View style={[styles.blankLine, styles.longer]} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: Colors.surface },
  ruled: {
    paddingVertical: 8,
    paddingLeft: Layout.margin,
    paddingRight: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: Colors.rule,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: Layout.target, paddingVertical: 2 },
  blankIcon: { width: 26, height: 26, borderRadius: 13, backgroundColor: Colors.page },
  blankLine: { width: '40%', height: 12, marginVertical: 4, borderRadius: 6, backgroundColor: Colors.page },
  longer: { width: '70%' },
});
