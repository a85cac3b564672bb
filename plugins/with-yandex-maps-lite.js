const { withPodfile, withProjectBuildGradle } = require('expo/config-plugins');

const GRADLE_SETTING = 'ext.useYandexMapsLite = true';
const PODFILE_SETTING = "ENV['USE_YANDEX_MAPS_LITE'] = '1'";

function prependLine(line) {
  return (config) => {
    if (!config.modResults.contents.includes(line)) {
      config.modResults.contents = `${line}\n${config.modResults.contents}`;
    }
    return config;
  };
}

/** Links the lite MapKit, which draws maps and has no search, geocoding or routing. */
module.exports = function withYandexMapsLite(config) {
  const androidConfig = withProjectBuildGradle(config, prependLine(GRADLE_SETTING));
  return withPodfile(androidConfig, prependLine(PODFILE_SETTING));
};
