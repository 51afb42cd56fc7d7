import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS } from '../kit/index.ts';

/** Black on white in both modes, since bank apps may not read an inverted code. */
export function PixQr({ code, label }: { code: string; label: string }): ReactNode {
  return (
    <View role="img" aria-label={label} style={{ alignSelf: 'center', borderRadius: RADIUS.md, overflow: 'hidden' }}>
      <QRCode value={code} size={180} quietZone={12} />
    </View>
  );
}
