import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { sum, type BodyRegion, type BodySide, type PainBrief } from '@fifthset/domain';
import { colors, corners, spacing, tones } from '../../constants/theme';
import { Row, Text } from '../ui';
import { BODY, BODY_SHAPES, regionNear, SIDES_AS_SEEN } from './bodyShapes';
import { painTone } from './painWords';

const MARK = 20;

function Mark({ pain: { side, region, intensity } }: { pain: PainBrief }): ReactNode {
  const centres = BODY_SHAPES[side].filter((shape) => shape.region === region).map(({ centre }) => centre);
  if (centres.length === 0) return null;
  const middle = (axis: 0 | 1): number => sum(centres.map((centre) => centre[axis])) / centres.length - MARK / 2;
  const tone = painTone(intensity);

  return (
    <View style={[styles.mark, { left: BODY.width / 2 + middle(0), top: middle(1), borderColor: tones[tone].fill }]}>
      <Text variant="label" allowFontScaling={false}>
        {intensity}
      </Text>
    </View>
  );
}

interface Props {
  side: BodySide;
  marks: readonly PainBrief[];
  /** Without it the map is only a picture. */
  onPick?: (region: BodyRegion) => void;
}

export function BodyMap({ side, marks, onPick }: Props): ReactNode {
  const { t } = useTranslation('wellness');
  const shown = marks.filter((mark) => mark.side === side);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.md)
    .onEnd(({ x, y }) => {
      const region = regionNear(side, [x - BODY.width / 2, y]);
      if (region) onPick?.(region);
    });

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={t('pain.map', { side: t(`pain.sides.${side}`) })} collapsable={false}>
          <Svg {...BODY} viewBox={`${-BODY.width / 2} 0 ${BODY.width} ${BODY.height}`}>
            {BODY_SHAPES[side].map(({ path, region }) => {
              const pain = shown.find((mark) => mark.region === region);
              const color = pain && tones[painTone(pain.intensity)].fill;
              return <Path key={path} d={path} fill={color ?? colors.divider} stroke={color ?? colors.outline} />;
            })}
          </Svg>
          <Row style={styles.sides}>
            {SIDES_AS_SEEN[side].map((name) => (
              <Text key={name} variant="label" ink="secondary">
                {t(`pain.${name}`)}
              </Text>
            ))}
          </Row>
          {shown.map((pain) => (
            <Mark key={pain.region} pain={pain} />
          ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { ...BODY, alignSelf: 'center' },
  sides: {
    position: 'absolute',
    top: spacing.xl,
    left: spacing.xl,
    right: spacing.xl,
    justifyContent: 'space-between',
  },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    borderWidth: 1.5,
    backgroundColor: colors.screen,
  },
});
