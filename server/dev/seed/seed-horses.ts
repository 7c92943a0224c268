import { horses } from '../../src/racing/horses.table.js';
import { CONTENDER_AGE, CONTENDERS, getSampleHorseId } from './sample-horses.js';
import { type SeedContext, seedMedia } from './seed-context.js';

export async function seedHorses(context: SeedContext): Promise<void> {
  const foalingYear = context.now.getUTCFullYear() - CONTENDER_AGE;
  for (const [index, contender] of CONTENDERS.entries()) {
    const photoId = await seedMedia(context, `horses/${String(index + 1).padStart(2, '0')}.webp`);
    await context.database
      .insert(horses)
      .values({ ...contender, id: getSampleHorseId(contender.name), foalingYear, photoId })
      .onConflictDoNothing();
  }
}
