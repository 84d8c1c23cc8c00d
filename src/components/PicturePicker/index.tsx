import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Shared } from '../../constants/Theme';
import { useRuntime } from '../../context/RuntimeContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useTask } from '../../hooks/useTask';
import type { PictureFormat, PictureSource } from '../../services/capture';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';

interface Props {
  noun: 'Photo' | 'Logo';
  format: PictureFormat;
  hasCamera?: boolean;
  value: string | null;
  onChange(picture: string | null): unknown;
}

const SOURCE_NAMES: Record<PictureSource, string> = { camera: 'the camera', library: 'your photos' };

export function PicturePicker({ noun, format, hasCamera, value, onChange }: Props) {
  const { pictures } = useRuntime();
  const openSettings = useOpenSettings();
  const { run } = useTask(`Could not use this ${noun.toLowerCase()}`);
  const [denied, setDenied] = useState<PictureSource | null>(null);

  const pick = (source: PictureSource) =>
    run(async () => {
      const isAllowed = await pictures.requestAccess(source);
      setDenied(isAllowed ? null : source);
      const picture = isAllowed && (await pictures.pick(source, format));
      if (picture) await onChange(picture);
    });

  return (
    <>
      {value !== null && (
        <Image accessibilityLabel={noun} source={{ uri: value }} resizeMode="contain" style={styles[noun]} />
      )}
      <View style={Shared.wrap}>
        {hasCamera && <PillButton grows mode="outlined" label={`Take ${noun}`} onPress={() => pick('camera')} />}
        <PillButton grows mode="outlined" label={`Choose ${noun}`} onPress={() => pick('library')} />
        {value !== null && (
          <PillButton grows mode="text" label={`Remove ${noun}`} onPress={() => run(async () => onChange(null))} />
        )}
      </View>
      {denied && <Notice text={`Runtrue is not allowed to use ${SOURCE_NAMES[denied]}.`} actions={[openSettings]} />}
    </>
  );
}

const styles = StyleSheet.create({
  Photo: { height: 180 },
  Logo: { height: 64 },
});
