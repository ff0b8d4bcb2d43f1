// Illustrations always stand on the accent color, so they use the light palette in both themes.

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg, Text } from 'react-native-svg';

import { FONT_FAMILIES, ILLUSTRATION_COLORS, LIGHT_COLORS } from '@/theme';

import { BowlShape, SparkleShape } from './shapes';

const { outline, primary, surface, success, successContainer, primaryContainer } = LIGHT_COLORS;
const { lightBlue, orange } = ILLUSTRATION_COLORS;

const DRAWINGS = {
  scale: (
    <>
      <BowlShape x={100} y={108} />
      <Path d="M48 108H152Q160 108 162 116L167 144Q168 154 158 154H42Q32 154 33 144L38 116Q40 108 48 108Z" />
      <Rect x={68} y={118} width={64} height={26} rx={7} fill={successContainer} strokeWidth={3} />
      <Text
        x={100}
        y={137}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.number}
        fontSize={17}
        fill={outline}
        stroke="none"
      >
        0.0 g
      </Text>
      <Circle cx={52} cy={131} r={5} fill={orange} strokeWidth={3} />
      <Circle cx={148} cy={131} r={5} fill={lightBlue} strokeWidth={3} />
      <SparkleShape x={42} y={20} radius={4} />
      <SparkleShape x={152} y={18} />
    </>
  ),
  bowls: (
    <>
      <BowlShape x={100} y={72} scale={0.66} />
      <Path
        d="M100 82V88M52 100Q54 88 68 88H132Q146 88 148 100"
        fill="none"
        strokeWidth={3}
        strokeDasharray="1 7"
      />
      <BowlShape x={52} y={156} scale={0.5} />
      <BowlShape x={148} y={156} scale={0.5} />
      <Path d="M94 134H106M94 142H106" strokeWidth={3} />
      <SparkleShape x={32} y={40} radius={4} />
      <SparkleShape x={168} y={30} />
    </>
  ),
  notebook: (
    <>
      <Rect x={38} y={18} width={104} height={136} rx={14} />
      <Path d="M64 10V28M90 10V28M116 10V28" />
      <Path d="M56 54H124" stroke={primary} strokeWidth={8} />
      <Path d="M56 78H104" stroke={lightBlue} strokeWidth={8} />
      <Path d="M56 102H84" stroke={orange} strokeWidth={8} />
      <Circle cx={138} cy={118} r={36} fill={primary} />
      <Circle cx={138} cy={118} r={25} strokeWidth={3} />
      <Path d="M138 103V118L149 125" fill="none" />
      <SparkleShape x={168} y={48} />
      <SparkleShape x={20} y={70} radius={4} />
    </>
  ),
  search: (
    <>
      <BowlShape x={92} y={154} scale={0.92} isFull={false} />
      <Path d="M146 74L176 104" strokeWidth={11} />
      <Circle cx={120} cy={48} r={36} fill={primaryContainer} strokeWidth={5} />
      <Path
        d="M110 40C110 26 131 26 131 39C131 48 120 47 120 56M120 67V67.5"
        fill="none"
        strokeWidth={5}
      />
      <SparkleShape x={50} y={50} />
    </>
  ),
  jug: (
    <>
      <Path d="M140 50H156Q172 50 172 66V92Q172 112 142 116" fill="none" strokeWidth={9} />
      <Path d="M34 26H142V140Q142 154 128 154H66Q52 154 52 140V52Z" />
      <Path d="M52 84Q74 74 97 84T142 84V140Q142 154 128 154H66Q52 154 52 140Z" fill={lightBlue} />
      <Path d="M104 56H128M114 104H128M104 128H128" strokeWidth={3} />
      <SparkleShape x={24} y={84} />
      <SparkleShape x={168} y={24} radius={4} />
    </>
  ),
  emptyBowl: (
    <>
      <Path d="M108 92L138 48" strokeWidth={8} />
      <Ellipse cx={148} cy={33} rx={14} ry={22} fill={orange} transform="rotate(34 148 33)" />
      <BowlShape x={100} y={154} isFull={false} />
      <SparkleShape x={56} y={52} />
      <SparkleShape x={84} y={30} radius={4} />
    </>
  ),
  crackedBowl: (
    <>
      <BowlShape x={100} y={154} isFull={false} />
      <Path d="M116 88L106 106L122 116L110 134" fill="none" />
      <Circle cx={100} cy={42} r={30} fill={orange} />
      <Path d="M100 27V45M100 57V57.5" strokeWidth={6} />
    </>
  ),
  complete: (
    <>
      <BowlShape x={100} y={156} scale={0.9} />
      <Circle cx={100} cy={36} r={28} fill={success} />
      <Path d="M87 37L96 46L114 27" fill="none" stroke={surface} strokeWidth={6} />
      <Path d="M46 26L54 36M166 62L178 58" stroke={primary} strokeWidth={6} />
      <Path d="M154 24L146 35M22 60L34 64" stroke={orange} strokeWidth={6} />
      <SparkleShape x={22} y={26} />
      <SparkleShape x={180} y={28} radius={4} />
      <SparkleShape x={56} y={64} radius={4} />
      <SparkleShape x={146} y={66} radius={4} />
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

const CANVAS_WIDTH = 200;
const CANVAS_HEIGHT = 170;
/** Keeps the card's buttons in view on a short screen. */
const MAX_WINDOW_HEIGHT_RATIO = 0.2;

export function Illustration({
  name,
  maxHeight = CANVAS_HEIGHT,
}: {
  name: IllustrationName;
  maxHeight?: number;
}): ReactNode {
  const height = Math.min(maxHeight, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  return (
    <Svg
      aria-hidden
      width={(height * CANVAS_WIDTH) / CANVAS_HEIGHT}
      height={height}
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      style={styles.canvas}
    >
      <Ellipse cx={100} cy={158} rx={80} ry={7} fill={outline} opacity={0.14} />
      <G
        fill={surface}
        stroke={outline}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name]}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ canvas: { alignSelf: 'center', flexShrink: 0 } });
