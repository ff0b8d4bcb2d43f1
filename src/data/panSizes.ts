// Common pan sizes, for the presets of Pan tools and the tables of Reference.

import type { Pan } from '@/lib/pan';

type PanSize = { name: string; pan: Pan };

function createRoundSize(name: string, diameter: number, unit: Pan['unit']): PanSize {
  return { name, pan: { shape: 'round', unit, diameter } };
}

function createRectangleSize(
  name: string,
  width: number,
  length: number,
  unit: Pan['unit'],
): PanSize {
  return { name, pan: { shape: 'rectangle', unit, width, length } };
}

export const PAN_SIZE_GROUPS: readonly { title: string; sizes: PanSize[] }[] = [
  {
    title: 'US pans',
    sizes: [
      createRoundSize('Small cake', 6, 'in'),
      createRoundSize('Layer cake', 8, 'in'),
      createRoundSize('Layer cake', 9, 'in'),
      createRoundSize('Large cake', 10, 'in'),
      createRectangleSize('Loaf', 4.5, 8.5, 'in'),
      createRectangleSize('Large loaf', 5, 9, 'in'),
      createRectangleSize('Square', 8, 8, 'in'),
      createRectangleSize('Square', 9, 9, 'in'),
      createRectangleSize('Quarter sheet', 9, 13, 'in'),
      createRectangleSize('Half sheet', 13, 18, 'in'),
    ],
  },
  {
    title: 'European pans',
    sizes: [
      createRoundSize('Small cake', 18, 'cm'),
      createRoundSize('Sandwich tin', 20, 'cm'),
      createRoundSize('Cake tin', 23, 'cm'),
      createRoundSize('Springform', 26, 'cm'),
      createRoundSize('Springform', 28, 'cm'),
      createRectangleSize('Loaf', 11, 25, 'cm'),
      createRectangleSize('Square', 20, 20, 'cm'),
      createRectangleSize('Traybake', 20, 30, 'cm'),
      createRectangleSize('Oven tray', 30, 40, 'cm'),
      createRectangleSize('Bakery tray', 40, 60, 'cm'),
    ],
  },
];
