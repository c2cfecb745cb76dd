const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The 3D viewer ships as one HTML file, and the web build's fonts as WOFF2.
config.resolver.assetExts = [...new Set([...config.resolver.assetExts, 'html', 'woff2'])];

module.exports = config;
