import { photoKinds, type PhotoKind } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWideWindow } from '@/components/ui/use-wide-window';
import { useHotkeys } from '@/hooks/hotkeys';
import { AT_REST, MOST_ZOOM, moved, turned, zoomed, type Pose } from '@/lib/photo-pose';
import { makeStyles, radius, space } from '@/theme';
import { useShowsKeys } from './key-cap';
import { PhotoFrame } from './photo-frame';
import type { PhotoViews } from './use-photos-seen';

/** What the header, the applicant's name, the key legend and the buttons take of a wide window. */
const ROOM_AROUND = 340;
const STEP = 0.15;

const zoomIn = (pose: Pose): Pose => zoomed(pose, 2);
const zoomOut = (pose: Pose): Pose => zoomed(pose, 0.5);

interface PhotoPairProps {
  /** Whose they are. */
  name: string;
  /** As data URIs. */
  photos: Partial<Record<PhotoKind, string>>;
  isLoading?: boolean;
  hotkeys?: boolean;
  views?: PhotoViews;
}

/** Both photos. The keys act on the one that was touched last, which starts as the badge. */
export function PhotoPair({
  name,
  photos,
  isLoading,
  hotkeys = false,
  views,
}: PhotoPairProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWideWindow();
  const showsKeys = useShowsKeys();
  const window = useWindowDimensions();
  const height = isWide ? Math.max(300, window.height - ROOM_AROUND) : window.width * 0.56;
  const [poses, setPoses] = useState({ selfie: AT_REST, badge: AT_REST });
  const [active, setActive] = useState<PhotoKind>('badge');

  function pose(kind: PhotoKind, change: (pose: Pose) => Pose): void {
    setActive(kind);
    setPoses((all) => ({ ...all, [kind]: change(all[kind]) }));
  }

  // While nothing is zoomed, the arrows scroll the page.
  const pan = (x: number, y: number): (() => void) | undefined =>
    poses[active].zoom > 1 ? () => pose(active, (now) => moved(now, { x, y })) : undefined;
  useHotkeys(
    {
      '+': () => pose(active, zoomIn),
      '=': () => pose(active, zoomIn),
      '-': () => pose(active, zoomOut),
      t: () => pose(active, turned),
      p: () => setActive(active === 'badge' ? 'selfie' : 'badge'),
      arrowleft: pan(STEP, 0),
      arrowright: pan(-STEP, 0),
      arrowup: pan(0, STEP),
      arrowdown: pan(0, -STEP),
    },
    hotkeys,
  );

  return (
    <View style={[styles.pair, isWide && styles.sideBySide]}>
      {photoKinds.map((kind) => {
        const photo = t(`review.photos.${kind}`);
        const uri = photos[kind];
        const tools = [
          ['zoomOut', zoomOut, poses[kind].zoom === 1],
          ['zoomIn', zoomIn, poses[kind].zoom === MOST_ZOOM],
          ['rotate', turned, false],
        ] as const;
        return (
          <View
            key={kind}
            style={[
              styles.pane,
              isWide && styles.widePane,
              showsKeys && kind === active && styles.active,
            ]}
          >
            <View ref={views?.[kind]} style={[styles.frame, !isWide && styles.fill, { height }]}>
              {uri ? (
                <PhotoFrame
                  uri={uri}
                  alt={t('review.photos.alt', { photo, name })}
                  pose={poses[kind]}
                  onPose={(change) => pose(kind, change)}
                />
              ) : (
                isLoading && <LoadingState />
              )}
            </View>
            <View style={isWide ? styles.toolsBelow : styles.toolsBeside}>
              {isWide && (
                <Text preset="overline" color="muted" style={styles.fill}>
                  {photo}
                </Text>
              )}
              {tools.map(([tool, change, isAtLimit]) => (
                <IconButton
                  key={tool}
                  icon={tool}
                  variant="plain"
                  label={t(`review.photos.${tool}`, { photo })}
                  unavailable={isAtLimit}
                  onPress={() => pose(kind, change)}
                />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pair: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  pane: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  widePane: { flex: 1, flexDirection: 'column', borderWidth: 2, borderColor: colors.card },
  active: { borderColor: colors.ink },
  toolsBelow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  // On a phone, height is what keeps both photos in view.
  toolsBeside: { justifyContent: 'center' },
  frame: { overflow: 'hidden', justifyContent: 'center', backgroundColor: colors.inset },
}));
