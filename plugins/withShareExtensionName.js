const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

/** The name of the target, group and directory that expo-share-intent creates. */
const TARGET_NAME = 'ShareExtension';
const CATALOG_FILE_NAME = 'InfoPlist.xcstrings';

function createStringCatalog(namesByLanguage) {
  const localizations = Object.fromEntries(
    Object.entries(namesByLanguage).map(([language, value]) => [
      language,
      { stringUnit: { state: 'translated', value } },
    ]),
  );
  return {
    sourceLanguage: 'en',
    strings: { CFBundleDisplayName: { extractionState: 'manual', localizations } },
    version: '1.0',
  };
}

function addCatalogToTarget(project) {
  const groupKey = project.findPBXGroupKey({ name: TARGET_NAME });
  const file = project.addFile(CATALOG_FILE_NAME, groupKey, { lastKnownFileType: 'text.json.xcstrings' });
  // addFile returns null when an earlier prebuild has added the file.
  if (!file) return;

  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  file.uuid = project.generateUuid();
  file.target = targetUuid;
  project.addToPbxBuildFileSection(file);
  project.addToPbxResourcesBuildPhase(file);
}

/**
 * Translates the display name of the iOS share extension. Expo's `locales` field covers only the app target.
 * @type {import('expo/config-plugins').ConfigPlugin<Record<string, string>>}
 */
module.exports = function withShareExtensionName(config, namesByLanguage) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const catalogPath = path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, CATALOG_FILE_NAME);
    writeFileSync(catalogPath, JSON.stringify(createStringCatalog(namesByLanguage), null, 2));
    addCatalogToTarget(project);
    Object.keys(namesByLanguage).forEach((language) => project.addKnownRegion(language));
    return modConfig;
  });
};
