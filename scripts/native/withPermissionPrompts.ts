import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { IOSConfig, withInfoPlist, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const LOCALES = 'src/i18n/locales';
const ENGLISH = 'src/i18n/en/permissions.json';
const APPLE_TAGS: Record<string, string> = { zh: 'zh-Hans' };

function promptsIn(projectRoot: string, tag: string) {
  const read = (file: string) => JSON.parse(readFileSync(join(projectRoot, file), 'utf8'));
  const { microphone, camera, photos }: Record<string, string> =
    tag === 'en' ? read(ENGLISH) : read(`${LOCALES}/${tag}.json`).permissions;
  return {
    NSMicrophoneUsageDescription: microphone,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
  };
}

/**
 * Gives iOS its permission prompts from the app's own strings. As `locales` in the app's config,
 * all of them would also be built into the web app's start-up script.
 */
const withPermissionPrompts: ConfigPlugin = (config) => {
  const inEnglish = withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, promptsIn(mod.modRequest.projectRoot, 'en'));
    return mod;
  });

  return withXcodeProject(inEnglish, async (mod) => {
    const { projectRoot } = mod.modRequest;
    const tags = readdirSync(join(projectRoot, LOCALES))
      .filter((file) => file.endsWith('.json'))
      .map((file) => basename(file, '.json'));
    const locales = Object.fromEntries(
      ['en', ...tags].map((tag) => [APPLE_TAGS[tag] ?? tag, promptsIn(projectRoot, tag)]),
    );
    mod.modResults = await IOSConfig.Locales.setLocalesAsync(
      { locales },
      { projectRoot, project: mod.modResults },
    );
    return mod;
  });
};

export default withPermissionPrompts;
