// Nothing here runs worklets, and their plugin fails on the Babel 8 packages that tsdown installs.
module.exports = { presets: [['babel-preset-expo', { worklets: false, reanimated: false }]] };
