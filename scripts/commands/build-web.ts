import { distFolder } from '@/scripts/tools/dist-folder';
import { expo } from '@/scripts/tools/expo';
import { compileEarly } from '@/scripts/web/compile-early';
import { addHeadTags } from '@/scripts/web/head-tags';
import { writeManifest } from '@/scripts/web/manifest';
import { writeServiceWorker } from '@/scripts/web/service-worker';
import { suitStaticHosts } from '@/scripts/web/static-hosts';

expo(['export', '--platform', 'web', '--output-dir', distFolder, ...process.argv.slice(2)]);
suitStaticHosts(distFolder);
compileEarly(distFolder);
addHeadTags(distFolder);
writeManifest(distFolder);
// Last, because it records a hash of every file.
void writeServiceWorker(distFolder);
