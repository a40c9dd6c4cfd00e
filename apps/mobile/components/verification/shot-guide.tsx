import type { PhotoKind } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from '@/components/ui/svg';
import { radius } from '@/theme';
import { palettes } from '@/theme/palette';

const CORNERS =
  'M62 36V22a8 8 0 0 1 8-8h14M236 14h14a8 8 0 0 1 8 8v14M258 132v14a8 8 0 0 1-8 8h-14M84 154H70a8 8 0 0 1-8-8v-14';
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

// A face and a badge aren't dark at night, so the picture is the same in both modes.
const { lime, accentTint, card, ink, rim, warning, warningTint } = palettes.light;

function Selfie(): ReactNode {
  const outlined = { ...ROUND, fill: card, stroke: ink, strokeWidth: 2 };
  return (
    <>
      <Path d="M84 168v-18c0-22 18-34 48-34s48 12 48 34v18z" fill={ink} />
      <Path d="M122 100v17l10 15 10-15v-17z" {...outlined} />
      <Rect x={104} y={36} width={56} height={68} rx={28} {...outlined} />
      <Path d="M103 70c-4-24 9-39 29-39s33 15 29 39c-6-4-12-12-14-19-9 9-27 13-44 19z" fill={ink} />
      <Path d="M121 73v3M143 73v3M124 87q8 7 16 0" {...ROUND} stroke={ink} strokeWidth={2.5} />
      <Path d="M200 168l4-44h20l6 44z" fill={ink} />
      <Rect x={197} y={94} width={32} height={34} rx={14} {...outlined} />
      <Rect x={176} y={60} width={68} height={46} rx={6} {...outlined} />
      <Rect x={183} y={75} width={19} height={23} rx={3} fill={lime} />
      <Path d="M184 68h30" {...ROUND} stroke={ink} strokeWidth={3} />
      <Path d="M209 80h27M209 89h18" {...ROUND} stroke={rim} strokeWidth={4} />
      <Rect x={207} y={98} width={12} height={22} rx={6} {...outlined} />
    </>
  );
}

function Badge(): ReactNode {
  return (
    <>
      <Rect x={78} y={30} width={164} height={108} rx={10} fill={card} />
      <Path d="M78 56V40a10 10 0 0 1 10-10h144a10 10 0 0 1 10 10v16z" fill={ink} />
      <Path d="M92 44h52M212 44h16" {...ROUND} stroke={lime} strokeWidth={5} />
      <Rect x={90} y={67} width={46} height={59} rx={6} fill={accentTint} />
      <Rect x={103} y={78} width={20} height={23} rx={10} fill={ink} />
      <Path d="M96 126v-6c0-10 7-15 17-15s17 5 17 15v6z" fill={ink} />
      <Path d="M149 72h72" {...ROUND} stroke={ink} strokeWidth={6} />
      <Path d="M148 86h46M148 97h60" {...ROUND} stroke={rim} strokeWidth={5} />
      <Path d="M147 110v16m4-16v16m6-16v16m3-16v16m6-16v16" stroke={ink} strokeWidth={2} />
      <Rect
        x={78}
        y={30}
        width={164}
        height={108}
        rx={10}
        {...ROUND}
        stroke={ink}
        strokeWidth={2}
      />
      <Path
        d="M164 107l70-2 1 22-70 3z"
        {...ROUND}
        fill={warningTint}
        stroke={warning}
        strokeDasharray="4 4"
      />
    </>
  );
}

/** How the shot should be framed. The words beside it say the same. */
export function ShotGuide({ kind }: { kind: PhotoKind }): ReactNode {
  return (
    <View aria-hidden style={{ borderRadius: radius.input, backgroundColor: lime }}>
      <Svg width="100%" height={168} viewBox="0 0 320 168" preserveAspectRatio="xMidYMax">
        {kind === 'selfie' ? <Selfie /> : <Badge />}
        <Path d={CORNERS} {...ROUND} stroke={ink} strokeWidth={3} />
      </Svg>
    </View>
  );
}
