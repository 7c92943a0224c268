import { horses } from '../../src/racing/horses.table.js';
import { CONTENDER_AGE, CONTENDERS, getSampleHorseId } from './sample-horses.js';
import { getPicturePath } from './sample-runners.js';
import { type SeedContext, seedMedia } from './seed-context.js';

export async function seedHorses(context: SeedContext): Promise<void> {
  const foalingYear = context.now.getUTCFullYear() - CONTENDER_AGE;
  for (const contender of CONTENDERS) {
    const photoId = await seedMedia(context, getPicturePath(contender.name));
    await context.database
      .insert(horses)
      .values({ ...contender, id: getSampleHorseId(contender.name), foalingYear, photoId })
      .onConflictDoNothing();
  }
}
