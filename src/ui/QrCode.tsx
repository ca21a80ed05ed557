import { memo, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { encode } from 'uqr';
import { utf8 } from '../domain/text';
import { Later } from './Later';

/** One stroke for each run of dark modules. */
function strokesOf(rows: readonly boolean[][]): string {
  return rows
    .flatMap((row, y) =>
      [...row.map(Number).join('').matchAll(/1+/g)].map((run) => `M${run.index} ${y + 0.5}h${run[0].length}`),
    )
    .join('');
}

interface QrCodeProps {
  text: string;
  label: string;
  /** The side of its white square, in dp. */
  side: number;
}

const Modules = memo(function Modules({ text, side }: Omit<QrCodeProps, 'label'>): ReactNode {
  const { data, size } = encode([...utf8(text)], { border: 4, boostEcc: true });
  // Whole pixels keep every module the same width.
  const pixels = PixelRatio.get();
  const drawn = (Math.floor((side * pixels) / size) * size) / pixels;
  return (
    <View aria-hidden style={{ margin: Math.floor((side - drawn) / 2) }}>
      <Svg width={drawn} height={drawn} viewBox={`0 0 ${size} ${size}`}>
        <Path d={strokesOf(data)} stroke="#000000" strokeWidth={1} />
      </Svg>
    </View>
  );
});

/** Black on white by night too, since many readers know no other kind. */
export const QrCode = ({ text, label, side }: QrCodeProps): ReactNode => (
  <View
    accessible
    role="img"
    aria-label={label}
    style={{ width: side, height: side, borderRadius: 8, backgroundColor: '#FFFFFF' }}
  >
    <Later>
      <Modules text={text} side={side} />
    </Later>
  </View>
);
