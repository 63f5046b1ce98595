const { getDefaultConfig } = require('expo/metro-config');

// toastify-react-native optionally requires ten icon families. Metro would bundle the fonts of all
// of them, 2.6 MB besides Ionicons, which is the only one that the app draws.
const UNUSED_ICON_FAMILIES = /@expo[\\/]vector-icons[\\/](?!Ionicons)[A-Z]\w+\.js$/;

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, UNUSED_ICON_FAMILIES];

module.exports = config;
