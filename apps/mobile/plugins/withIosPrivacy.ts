import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const PRIVACY = `    // Keeps captured pages out of the HTTP cache, and the archive out of backups.
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documents.setResourceValues(resourceValues)

`;

const withIosPrivacy: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method to add to.');
    if (!contents.includes(PRIVACY)) {
      mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + PRIVACY);
    }
    return mod;
  });

export default withIosPrivacy;
