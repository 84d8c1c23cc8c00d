import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '..';
import { Colors } from '../../constants/Colors';

const BARE_PAD = `.m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ onChange }: SignaturePadProps) {
  const pad = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={pad}
      webStyle={BARE_PAD}
      penColor={Colors.text}
      trimWhitespace
      autoClear={false}
      onEnd={() => pad.current?.readSignature()}
      onOK={onChange}
      onEmpty={() => onChange(null)}
    />
  );
}
