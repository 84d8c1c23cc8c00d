import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '..';
import { Colors } from '../../constants/Colors';

const FIT_WIDTH = 0;

export function PdfView({ uri, onError }: PdfViewProps) {
  return <Pdf source={{ uri }} fitPolicy={FIT_WIDTH} onError={onError} style={styles.pdf} />;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: Colors.band },
});
