/** Builds assets/generated/: pictures, fonts, sounds and app icons. Run it with `npx tsx scripts/build-assets.ts`. */
import { buildAppIcons } from '@/scripts/assets/app-icons';
import { buildFonts } from '@/scripts/assets/fonts';
import { buildIconFont } from '@/scripts/assets/icon-font';
import { iconNames, pictureNames } from '@/scripts/assets/inputs';
import { isCurrent, replaceOutput } from '@/scripts/assets/output';
import { buildPictures } from '@/scripts/assets/pictures';
import { buildSounds } from '@/scripts/assets/sounds';
import { stampOf } from '@/scripts/assets/stamp';

async function main(): Promise<void> {
  const pictures = pictureNames();
  const icons = iconNames();
  const stamp = stampOf([pictures, icons]);
  if (isCurrent(stamp)) return;

  const jobs = await Promise.all([
    buildPictures(pictures),
    buildFonts(),
    buildIconFont(icons),
    buildSounds(),
    buildAppIcons(),
  ]);
  const files = jobs.flat();
  replaceOutput(files, stamp);
  console.log(`Built ${files.length} files in assets/generated.`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
