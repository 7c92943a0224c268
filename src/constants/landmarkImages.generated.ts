// Written by `npm run generate:venue-snapshot --prefix server`. Keyed by `imageUrl`.
export const LANDMARK_IMAGES: Partial<Record<string, number>> = {
  '/media/d77a4f5b-adef-4a52-8102-f108581a1691': require<number>('../../assets/landmarks/d77a4f5b-adef-4a52-8102-f108581a1691.webp'),
  '/media/4f780d5d-e179-4714-8e72-6463cfc2dcbd': require<number>('../../assets/landmarks/4f780d5d-e179-4714-8e72-6463cfc2dcbd.webp'),
  '/media/1afc0590-6d28-4d2c-8f47-4f312698cc54': require<number>('../../assets/landmarks/1afc0590-6d28-4d2c-8f47-4f312698cc54.webp'),
  '/media/1fae443c-315d-4eae-8a04-f482e25997f0': require<number>('../../assets/landmarks/1fae443c-315d-4eae-8a04-f482e25997f0.webp'),
  '/media/e55a6fe2-e28a-43f5-83cd-90a029027a22': require<number>('../../assets/landmarks/e55a6fe2-e28a-43f5-83cd-90a029027a22.webp'),
  '/media/460d7342-72c2-48a8-8c12-abc9b6421df8': require<number>('../../assets/landmarks/460d7342-72c2-48a8-8c12-abc9b6421df8.webp'),
  '/media/6f5a6e87-8e4c-44c2-8592-92cd9b0cefea': require<number>('../../assets/landmarks/6f5a6e87-8e4c-44c2-8592-92cd9b0cefea.webp'),
  '/media/03f19d7b-8bba-4fc6-8c4f-bf6325e07eaa': require<number>('../../assets/landmarks/03f19d7b-8bba-4fc6-8c4f-bf6325e07eaa.webp'),
};
