import type { Allergen, MenuItem } from '@/types/food';

const ALLERGEN_NAMES: Record<Allergen, string> = {
  egg: 'egg',
  fish: 'fish',
  milk: 'milk',
  peanut: 'peanuts',
  sesame: 'sesame',
  shellfish: 'shellfish',
  soy: 'soy',
  tree_nut: 'tree nuts',
  wheat: 'wheat',
};

interface MenuCategory {
  name: string;
  items: MenuItem[];
}

/** A category appears where its first item does. */
export function groupByCategory(items: MenuItem[]): MenuCategory[] {
  const names = Array.from(new Set(items.map(({ category }) => category)));
  return names.map((name) => ({ name, items: items.filter(({ category }) => category === name) }));
}

/** Contains milk, wheat */
export function formatAllergens(allergens: Allergen[]): string | null {
  if (allergens.length === 0) return null;
  return `Contains ${allergens.map((allergen) => ALLERGEN_NAMES[allergen]).join(', ')}`;
}
