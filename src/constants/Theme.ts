import { StyleSheet } from 'react-native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { Colors } from './Colors';

export const Layout = {
  margin: 20,
  /** For a gloved thumb. */
  target: 48,
  widestPage: 640,
} as const;

export const Type = StyleSheet.create({
  title: { fontSize: 20, fontWeight: '700', color: Colors.text },
  heading: { fontSize: 16, fontWeight: '700', color: Colors.text },
  subheading: { fontSize: 14, fontWeight: '700', color: Colors.brand },
  body: { fontSize: 16, color: Colors.text },
  detail: { fontSize: 14, color: Colors.muted },
  caption: { fontSize: 12, color: Colors.muted },
  figure: { fontWeight: '800', color: Colors.text, fontVariant: ['tabular-nums'] },
});

export const Shared = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  /** For fields side by side, whose errors make them differ in height. */
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { width: '100%', maxWidth: Layout.widestPage, alignSelf: 'center' },
  padded: { padding: Layout.margin, gap: 14 },
  shadow: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.16)' },
});

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: Colors.brand,
    error: Colors.fail,
    background: Colors.surface,
    surface: Colors.surface,
    surfaceVariant: Colors.band,
    onSurface: Colors.text,
    onSurfaceVariant: Colors.muted,
    outline: Colors.muted,
    inverseSurface: Colors.text,
    inversePrimary: Colors.brandTint,
    backdrop: 'rgba(0, 0, 0, 0.45)',
    elevation: { ...MD3LightTheme.colors.elevation, level3: Colors.surface },
  },
};
