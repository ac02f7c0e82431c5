import type { PropsWithChildren } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { avatarColors, useTheme } from '../../libs/theme';

// Coordinates are units of the 320 by 280 view box.

const BARCODE_BARS = [
  [0, 4],
  [7, 2],
  [12, 6],
  [21, 2],
  [27, 3],
  [33, 7],
  [43, 2],
  [48, 4],
  [56, 2],
  [61, 6],
  [70, 2],
  [75, 3],
] as const;

function Canvas({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 280">
      <Circle cx={160} cy={140} r={134} fill={colors.accentSurface} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

function Card(props: {
  x?: number;
  y?: number;
  width: number;
  height: number;
}) {
  const { colors } = useTheme();
  return (
    <Rect
      {...props}
      rx={16}
      fill={colors.background}
      stroke={colors.borderStrong}
      strokeWidth={1.5}
    />
  );
}

/** Stands for a line of text. */
function Line({ d, color }: { d: string; color: string }) {
  return <Path d={d} stroke={color} strokeWidth={8} />;
}

function Check({ transform }: { transform: string }) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Circle r={13} fill={colors.success} />
      <Path d="M-6 0l4 5 8-9" stroke={colors.background} strokeWidth={3} />
    </G>
  );
}

function PriceTag({ transform }: { transform: string }) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Path
        d="M0-40l24 22v52h-48v-52z"
        fill={colors.accentFill}
        stroke={colors.accentFill}
        strokeWidth={12}
      />
      <Circle cy={-26} r={5} fill={colors.background} />
      <Path
        d="M9 0c-3-7-18-6-18 2 0 10 19 4 19 15 0 8-17 9-20 1M0-10v38"
        stroke={colors.onAccentFill}
        strokeWidth={4}
      />
    </G>
  );
}

function Offer({ y, storeIndex }: { y: number; storeIndex: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(48 ${y})`}>
      <Card width={224} height={54} />
      <Rect
        x={12}
        y={12}
        width={30}
        height={30}
        rx={8}
        fill={avatarColors[storeIndex]}
      />
      <Line d="M58 20h58" color={colors.textMuted} />
      <Line d="M58 35h36" color={colors.borderStrong} />
      <Line d="M166 27h40" color={colors.borderStrong} />
    </G>
  );
}

export function CompareIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Offer y={132} storeIndex={1} />
      <Offer y={196} storeIndex={2} />
      <Rect
        x={28}
        y={54}
        width={264}
        height={68}
        rx={18}
        fill={colors.successSurface}
        stroke={colors.success}
        strokeWidth={2}
      />
      <Rect
        x={42}
        y={68}
        width={40}
        height={40}
        rx={10}
        fill={avatarColors[0]}
      />
      <Line d="M98 80h72" color={colors.text} />
      <Line d="M98 97h44" color={colors.success} />
      <Check transform="translate(208 88)" />
      <PriceTag transform="translate(268 58) rotate(22)" />
    </Canvas>
  );
}

export function ScanIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Rect
        x={88}
        y={18}
        width={144}
        height={244}
        rx={26}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={6}
      />
      <Line d="M146 36h28" color={colors.text} />
      {BARCODE_BARS.map(([offset, width]) => (
        <Rect
          key={offset}
          x={121 + offset}
          y={88}
          width={width}
          height={56}
          fill={colors.text}
        />
      ))}
      <Path
        d="M106 92v-10a10 10 0 0 1 10-10h10M194 72h10a10 10 0 0 1 10 10v10M214 140v10a10 10 0 0 1-10 10h-10M126 160h-10a10 10 0 0 1-10-10v-10M110 116h100"
        stroke={colors.accentFill}
        strokeWidth={5}
      />
      <Offer y={182} storeIndex={0} />
      <Check transform="translate(268 186) scale(1.2)" />
      <PriceTag transform="translate(50 84) rotate(-20) scale(0.8)" />
    </Canvas>
  );
}

export function TrackIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Card x={30} y={62} width={260} height={168} />
      <Line d="M54 86h64" color={colors.text} />
      <Path
        d="M50 122h44v-12h40v32h42v-10h36v62h54v20h-216z"
        fill={colors.accentSurface}
      />
      <Path
        d="M50 174h220"
        stroke={colors.success}
        strokeWidth={2}
        strokeDasharray="5 7"
      />
      <Path
        d="M50 122h44v-12h40v32h42v-10h36v62h54"
        stroke={colors.accentFill}
        strokeWidth={5}
      />
      <Check transform="translate(262 194)" />
      <G transform="translate(256 64) rotate(14)">
        <Circle r={38} fill={colors.accentFill} />
        <Path
          d="M-16 10c4-5 4-9 4-15a12 12 0 0 1 24 0c0 6 0 10 4 15zM-4 18a5 5 0 0 0 8 0M-23-8q1-8 6-13M23-8q-1-8-6-13"
          stroke={colors.onAccentFill}
          strokeWidth={4}
        />
      </G>
    </Canvas>
  );
}
