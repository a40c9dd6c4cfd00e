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
const [WIDTH, HEIGHT] = [800, 220];
const GLOBE = { radius: 230, top: 74, lean: 0.35 };
const AIRPORT: Point = [0, 128];
const BANDS = 10;

/** Each curves from its origin to the airport, with a plane part of the way along. */
const FLIGHTS: { from: Point; via: Point; flown: number }[] = [
  { from: [-146, 166], via: [-120, 40], flown: 0.42 },
  { from: [-66, 200], via: [-62, 150], flown: 0.45 },
  { from: [140, 184], via: [110, 70], flown: 0.4 },
];

/** With round caps, a line of no length is a dot. */
const dot = ([x, y]: Point): string => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`;

const anglesOf = (count: number, span: number): number[] =>
  Array.from({ length: count }, (_, step) => (step * span) / count);

/** A leaning globe's outline and its grid of latitude and longitude, in bands that fade out. */
function globeBands(): { outline: string; opacity: number }[] {
  const [sin, cos] = [Math.sin(GLOBE.lean), Math.cos(GLOBE.lean)];
  const rim = anglesOf(480, Math.PI).map((angle): Point => [Math.cos(angle), Math.sin(angle)]);
  const grid = anglesOf(26, Math.PI / 2).flatMap((latitude) =>
    anglesOf(Math.ceil(130 * Math.cos(latitude)), 2 * Math.PI).flatMap((longitude): Point[] => {
      const [ring, up] = [Math.cos(latitude), Math.sin(latitude)];
      const near = ring * Math.cos(longitude);
      const isSeen = near * cos + up * sin > 0.1;
      return isSeen ? [[ring * Math.sin(longitude), up * cos - near * sin]] : [];
    }),
  );
  const dots = [...rim, ...grid].map(([x, y]): Point => [
    GLOBE.radius * x,
    GLOBE.top + GLOBE.radius * (1 - y),
  ]);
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
        transform={`translate(${plane}) rotate(${heading}) scale(.6) translate(-58 -48)`}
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
              strokeWidth={2.2}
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
  picture: {
    flexGrow: 1,
    minHeight: 200,
    maxHeight: 270,
    marginTop: 'auto',
    marginHorizontal: -space.lg,
  },
  drawing: { position: 'absolute', inset: 0 },
  sign: {
    position: 'absolute',
    top: 0,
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
