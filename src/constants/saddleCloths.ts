export interface SaddleClothColors {
  cloth: string;
  numeral: string;
}

export const NEUTRAL_SADDLE_CLOTH: SaddleClothColors = { cloth: '#475569', numeral: '#FFFFFF' };

/** The standard US Thoroughbred colors, for program numbers 1 to 20. */
export const SADDLE_CLOTHS: SaddleClothColors[] = [
  { cloth: '#D0021B', numeral: '#FFFFFF' },
  { cloth: '#FFFFFF', numeral: '#000000' },
  { cloth: '#0047BB', numeral: '#FFFFFF' },
  { cloth: '#FFE600', numeral: '#000000' },
  { cloth: '#00843D', numeral: '#FFFFFF' },
  { cloth: '#000000', numeral: '#FFE600' },
  { cloth: '#FF8200', numeral: '#000000' },
  { cloth: '#F8A3C8', numeral: '#000000' },
  { cloth: '#30D5C8', numeral: '#000000' },
  { cloth: '#6A1B9A', numeral: '#FFFFFF' },
  { cloth: '#C8C8C8', numeral: '#A80000' },
  { cloth: '#8FE02B', numeral: '#000000' },
  { cloth: '#6B3E1E', numeral: '#FFFFFF' },
  { cloth: '#7A0026', numeral: '#FFE600' },
  { cloth: '#C9B98B', numeral: '#000000' },
  { cloth: '#9CC3E6', numeral: '#9E0000' },
  { cloth: '#0B1F4B', numeral: '#FFFFFF' },
  { cloth: '#14532D', numeral: '#FFE600' },
  { cloth: '#A9C1D1', numeral: '#9E0000' },
  { cloth: '#B8006E', numeral: '#FFE600' },
];
