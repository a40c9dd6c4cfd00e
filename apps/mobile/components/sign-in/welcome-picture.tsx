import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Path, Svg } from '@/components/ui/svg';
import { Text } from '@/components/ui/text';
import brand from '@/constants/brand.json';
import { makeStyles, radius, space, useTheme } from '@/theme';

type Point = [x: number, y: number];

// Far wider than a phone, so that the picture fills any height and loses only its sides.
const [WIDTH, HEIGHT] = [1400, 340];
const GLOBE = { radius: 340, top: 130, tilt: 0.9 };
const AIRPORT: Point = [0, 190];
const BANDS = 10;

/** Each curves from its origin to the airport, with a plane part of the way along. */
const FLIGHTS: { from: Point; via: Point; flown: number }[] = [
  { from: [-250, 250], via: [-170, 20], flown: 0.42 },
  { from: [-120, 290], via: [-100, 180], flown: 0.5 },
  { from: [260, 260], via: [190, 70], flown: 0.52 },
  { from: [100, 300], via: [95, 215], flown: 0.4 },
];

/** With round caps, a line of no length is a dot. */
const dot = ([x, y]: Point): string => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`;

/** A grid of latitude and longitude on the near side of a tilted globe, in bands that fade out. */
function globeBands(): { outline: string; opacity: number }[] {
  const [sin, cos] = [Math.sin(GLOBE.tilt), Math.cos(GLOBE.tilt)];
  const angles = Array.from({ length: 63 }, (_, step) => ((step - 31) * Math.PI) / 64);
  const dots = angles.flatMap((along) =>
    angles.flatMap((across): Point[] => {
      const [up, out] = [Math.cos(across) * Math.sin(along), Math.cos(across) * Math.cos(along)];
      const y = GLOBE.top + GLOBE.radius * (1 - up * cos - out * sin);
      const isSeen = out * cos - up * sin > 0.15 && y < HEIGHT;
      return isSeen ? [[GLOBE.radius * Math.sin(across), y]] : [];
    }),
  );
  const bandOf = ([, y]: Point): number =>
    Math.floor((BANDS * (y - GLOBE.top)) / (HEIGHT - GLOBE.top));
  return Array.from({ length: BANDS }, (_, band) => ({
    outline: dots
      .filter((point) => bandOf(point) === band)
      .map(dot)
      .join(''),
    opacity: 1 - band / BANDS,
  }));
}

function Flight({ from, via, flown }: (typeof FLIGHTS)[number]): ReactNode {
  const { colors } = useTheme();
  const toward = (a: Point, b: Point): Point => [
    a[0] + (b[0] - a[0]) * flown,
    a[1] + (b[1] - a[1]) * flown,
  ];
  const [behind, ahead] = [toward(from, via), toward(via, AIRPORT)];
  const plane = toward(behind, ahead);
  const heading = (Math.atan2(ahead[1] - behind[1], ahead[0] - behind[0]) * 180) / Math.PI;
  const line = { fill: 'none', stroke: colors.lime, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...line} d={`M${from} Q${behind} ${plane}`} strokeWidth={2} />
      <Path {...line} d={`M${plane} Q${ahead} ${AIRPORT}`} strokeWidth={2} strokeDasharray="1 7" />
      <Path {...line} d={dot(from)} strokeWidth={9} />
      <Path
        d={brand.plane}
        fill={colors.ink}
        transform={`translate(${plane}) rotate(${heading}) scale(.7) translate(-58 -48)`}
      />
    </>
  );
}

/** Flights from all sides meet at one airport, where a hang is on. */
export function WelcomePicture(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [bands] = useState(globeBands);
  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.drawing}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="xMidYMid slice"
          strokeLinecap="round"
        >
          {bands.map(({ outline, opacity }) => (
            <Path
              key={opacity}
              d={outline}
              stroke={colors.outline}
              strokeWidth={3}
              opacity={opacity}
            />
          ))}
          {FLIGHTS.map((flight) => (
            <Flight key={String(flight.from)} {...flight} />
          ))}
          <Path d={dot(AIRPORT)} stroke={colors.lime} strokeWidth={64} opacity={0.1} />
          <Path d={dot(AIRPORT)} stroke={colors.lime} strokeWidth={38} opacity={0.2} />
          <Path d={dot(AIRPORT)} stroke={colors.lime} strokeWidth={16} />
        </Svg>
      </View>
      <View style={styles.sign}>
        <View style={styles.label}>
          <Icon name="coffee" size={26} color="onLime" />
          <View>
            <Text preset="heading" color="onLime" maxFontSizeMultiplier={1}>
              {t('signIn.welcome.picture.hang')}
            </Text>
            <Text preset="tag" color="onLime" maxFontSizeMultiplier={1}>
              {t('signIn.welcome.picture.going')}
            </Text>
          </View>
        </View>
        <View style={styles.pole} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picture: { flexGrow: 1, minHeight: 170, maxHeight: 420, marginHorizontal: -space.lg },
  drawing: { position: 'absolute', inset: 0 },
  sign: {
    position: 'absolute',
    top: '12%',
    bottom: `${100 - (100 * AIRPORT[1]) / HEIGHT}%`,
    width: '100%',
    alignItems: 'center',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.lime,
  },
  pole: { flex: 1, width: 2, backgroundColor: colors.lime },
}));
