import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Shared, Type } from '../../constants/Theme';

interface Props extends PropsWithChildren {
  title?: string;
  hint?: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, hint, accessory, style, children }: Props) {
  return (
    <View style={[styles.card, Shared.shadow, style]}>
      {title !== undefined && (
        <View style={Shared.row}>
          <View style={Shared.fill}>
            <Text role="heading" style={Type.heading}>
              {title}
            </Text>
            {hint !== undefined && <Text style={Type.detail}>{hint}</Text>}
          </View>
          {accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10, borderRadius: 15, backgroundColor: Colors.surface },
  accessory: { marginVertical: -10, minWidth: 84 },
});
