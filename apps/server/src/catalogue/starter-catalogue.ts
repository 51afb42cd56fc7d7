import type { CommodityId } from '@horti/assay';
import type { Commodity, GradeRule } from '@horti/core';

export type StarterCommodity = Omit<Commodity, 'id' | 'gridId' | 'gridVersion'>;

/**
 * The exchange's own grids, not an official standard. Packs follow CEASA Paraná's bulletins. Size classes follow the
 * PBMH/CEAGESP tables where Brazil has one in millimetres, and EU Regulation 2023/2429 for apples, limes and lemons;
 * those of avocado, mango, papaya and ginger, which are sold by weight, are our own. docs/grading.md has the rest.
 */
export const STARTER_CATALOGUE: Record<CommodityId, StarterCommodity> = {
  apple: {
    name: { en: 'Apple', pt: 'Maçã' },
    units: ['box_18kg', 'kg', 't'],
    varieties: ['Gala', 'Fuji', 'Eva', 'Granny Smith'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [50, 55, 60, 65, 70, 75, 80],
    showsRipeness: false,
    reportValidDays: 30,
    grades: grid({ minSizeMm: [65, 60], maxDefectPct: [2, 5, 12] }),
  },
  avocado: {
    name: { en: 'Avocado', pt: 'Abacate' },
    units: ['box_20kg', 'box_3kg', 'kg', 't'],
    varieties: ['Hass', 'Fortuna', 'Geada', 'Margarida', 'Quintal'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [50, 55, 60, 70, 80, 90],
    showsRipeness: false,
    reportValidDays: 10,
    grades: grid({ minSizeMm: [60, 55], maxDefectPct: [2, 5, 12] }),
  },
  banana: {
    name: { en: 'Banana', pt: 'Banana' },
    units: ['box_20kg', 'kg', 't'],
    varieties: ['Nanica', 'Prata', 'Maçã', 'Terra'],
    sizeMeasure: 'length',
    sizeClassesMm: [100, 130, 160, 180, 220, 260],
    showsRipeness: true,
    reportValidDays: 7,
    grades: grid({ minSizeMm: [160, 130], maxDefectPct: [2, 5, 12] }),
  },
  bell_pepper: {
    name: { en: 'Bell pepper', pt: 'Pimentão' },
    units: ['box_12kg', 'box_10kg', 'kg'],
    varieties: ['Verde', 'Vermelho', 'Amarelo'],
    sizeMeasure: 'length',
    sizeClassesMm: [60, 80, 100, 120, 150, 180],
    showsRipeness: true,
    reportValidDays: 7,
    grades: grid({ minSizeMm: [100, 80], maxDefectPct: [2, 5, 12] }),
  },
  black_pepper: {
    name: { en: 'Black pepper', pt: 'Pimenta-do-reino' },
    units: ['kg', 'sack_50kg', 'sack_25kg', 't'],
    varieties: ['Bragantina', 'Cingapura', 'Kottanadan'],
    sizeMeasure: null,
    sizeClassesMm: [],
    showsRipeness: false,
    reportValidDays: 90,
    grades: grid({ minSizeMm: [0, 0], maxDefectPct: [1, 2, 5] }),
  },
  chilli: {
    name: { en: 'Chilli', pt: 'Pimenta' },
    units: ['box_10kg', 'kg'],
    varieties: ['Dedo-de-moça', 'Malagueta', 'Jalapeño'],
    sizeMeasure: 'length',
    sizeClassesMm: [20, 40, 80, 120, 160],
    showsRipeness: true,
    reportValidDays: 7,
    grades: grid({ minSizeMm: [80, 40], maxDefectPct: [2, 4, 10] }),
  },
  garlic: {
    name: { en: 'Garlic', pt: 'Alho' },
    units: ['box_10kg', 'kg', 't'],
    varieties: ['Roxo', 'Branco'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [32, 37, 42, 47, 56],
    showsRipeness: false,
    reportValidDays: 45,
    grades: grid({ minSizeMm: [47, 37], maxDefectPct: [2, 5, 12] }),
  },
  ginger: {
    name: { en: 'Ginger', pt: 'Gengibre' },
    units: ['box_16kg', 'kg', 't'],
    varieties: ['Gigante', 'Caipira'],
    sizeMeasure: 'length',
    sizeClassesMm: [50, 70, 100, 150],
    showsRipeness: false,
    reportValidDays: 30,
    grades: grid({ minSizeMm: [100, 70], maxDefectPct: [4, 10, 15] }),
  },
  lemon: {
    name: { en: 'Lemon', pt: 'Limão-siciliano' },
    units: ['box_20kg', 'kg', 't'],
    varieties: ['Eureka', 'Lisboa', 'Femminello'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [45, 48, 53, 58, 63, 68, 72],
    showsRipeness: true,
    reportValidDays: 21,
    grades: grid({ minSizeMm: [53, 48], maxDefectPct: [2, 5, 15] }),
  },
  lime: {
    name: { en: 'Lime', pt: 'Limão' },
    units: ['box_23kg', 'kg', 't'],
    varieties: ['Tahiti', 'Galego'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [42, 45, 48, 53, 58],
    showsRipeness: false,
    reportValidDays: 14,
    grades: grid({ minSizeMm: [48, 42], maxDefectPct: [2, 5, 15] }),
  },
  mango: {
    name: { en: 'Mango', pt: 'Manga' },
    units: ['box_20kg', 'box_10kg', 'kg', 't'],
    varieties: ['Tommy Atkins', 'Palmer', 'Keitt', 'Kent', 'Espada'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [55, 65, 75, 85, 95],
    showsRipeness: true,
    reportValidDays: 10,
    grades: grid({ minSizeMm: [75, 65], maxDefectPct: [2, 5, 12] }),
  },
  onion: {
    name: { en: 'Onion', pt: 'Cebola' },
    units: ['sack_20kg', 'kg', 't'],
    varieties: ['Amarela', 'Roxa', 'Branca'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [15, 35, 50, 60, 70, 90],
    showsRipeness: false,
    reportValidDays: 30,
    grades: grid({ minSizeMm: [50, 35], maxDefectPct: [3, 7, 15] }),
  },
  orange: {
    name: { en: 'Orange', pt: 'Laranja' },
    units: ['box_23kg', 'kg', 't'],
    varieties: ['Pera', 'Valência', 'Bahia', 'Lima'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [54, 57, 60, 63, 66, 68, 72, 75, 78, 81],
    showsRipeness: true,
    reportValidDays: 14,
    grades: grid({ minSizeMm: [66, 60], maxDefectPct: [2, 5, 15] }),
  },
  papaya: {
    name: { en: 'Papaya', pt: 'Mamão' },
    units: ['box_8kg', 'box_15kg', 'kg', 't'],
    varieties: ['Havaí', 'Formosa'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [60, 70, 80, 90, 110],
    showsRipeness: true,
    reportValidDays: 7,
    grades: grid({ minSizeMm: [80, 70], maxDefectPct: [3, 10, 15] }),
  },
  potato: {
    name: { en: 'Potato', pt: 'Batata' },
    units: ['sack_25kg', 'kg', 't'],
    varieties: ['Ágata', 'Asterix', 'Cupido', 'Markies'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [28, 33, 42, 50, 70],
    showsRipeness: false,
    reportValidDays: 21,
    grades: grid({ minSizeMm: [50, 42], maxDefectPct: [3, 7, 15] }),
  },
  tomato: {
    name: { en: 'Tomato', pt: 'Tomate' },
    units: ['box_20kg', 'kg', 't'],
    varieties: ['Carmem', 'Italiano', 'Débora', 'Caqui'],
    sizeMeasure: 'diameter',
    sizeClassesMm: [40, 50, 60, 65, 70, 80, 90],
    showsRipeness: true,
    reportValidDays: 7,
    grades: grid({ minSizeMm: [60, 50], maxDefectPct: [2, 5, 10] }),
  },
};

export function isCommodityId(id: string): id is CommodityId {
  return Object.hasOwn(STARTER_CATALOGUE, id);
}

/** Grades A, B and C. The last has no size threshold, so that a lot of unknown size can still be graded. */
function grid({
  minSizeMm,
  maxDefectPct,
}: {
  minSizeMm: [number, number];
  maxDefectPct: [number, number, number];
}): GradeRule[] {
  return [
    { code: 'A', minSizeMm: minSizeMm[0], maxDefectPct: maxDefectPct[0], maxRotPct: 0.5, minColourScore: 75 },
    { code: 'B', minSizeMm: minSizeMm[1], maxDefectPct: maxDefectPct[1], maxRotPct: 1, minColourScore: 60 },
    { code: 'C', minSizeMm: 0, maxDefectPct: maxDefectPct[2], maxRotPct: 2, minColourScore: 40 },
  ];
}
