import { eq } from 'drizzle-orm';
import { menuItems, standWaits } from '../../src/food/stands.table.js';
import {
  AGE_RESTRICTED_IMAGES,
  ITEM_DESCRIPTIONS,
  SAMPLE_STANDS,
  SOLD_OUT_ITEM_NAMES,
} from './sample-menus.js';
import { createSeedId, type SeedContext, seedMedia } from './seed-context.js';

const SORT_ORDER_STEP = 10;

export async function seedMenus(context: SeedContext): Promise<void> {
  const { database } = context;
  for (const [standPoiId, { waitMinutes, menu }] of Object.entries(SAMPLE_STANDS)) {
    if ((await database.$count(menuItems, eq(menuItems.standPoiId, standPoiId))) > 0) continue;
    await database.insert(standWaits).values({ standPoiId, waitMinutes }).onConflictDoNothing();

    let sortOrder = 0;
    for (const [category, items] of Object.entries(menu)) {
      for (const [name, priceCents, image, ...allergens] of items) {
        sortOrder += SORT_ORDER_STEP;
        await database.insert(menuItems).values({
          id: createSeedId(`menu-item:${standPoiId}:${name}`),
          standPoiId,
          name,
          description: ITEM_DESCRIPTIONS[name],
          category,
          imageId: await seedMedia(context, `menu/${image}.webp`),
          priceCents,
          available: !SOLD_OUT_ITEM_NAMES.includes(name),
          ageRestricted: AGE_RESTRICTED_IMAGES.includes(image),
          allergens,
          sortOrder,
        });
      }
    }
  }
}
