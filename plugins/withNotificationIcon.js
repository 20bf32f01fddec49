const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = 'assets/notification-icon.png';
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds the monochrome drawable that Android shows in the status bar. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, SOURCE_PATH),
        path.join(platformProjectRoot, DRAWABLE_PATH),
      );
      return modConfig;
    },
  ]);
};
