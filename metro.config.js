const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel converts imports, as in Jest. Expo's own conversion adds a getter per export, or 0.2 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
