const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds the drawable that adapters/notifications.js names; Notifee has no config plugin. */
module.exports = function withNotificationIcon(config, { image }) {
  async function copyIcon(modConfig) {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    await cp(path.join(projectRoot, image), path.join(platformProjectRoot, RESOURCE_PATH));
    return modConfig;
  }
  return withDangerousMod(config, ['android', copyIcon]);
};
