// Metro applies this preset by default; Jest needs it named.
module.exports = { presets: ['babel-preset-expo'] };
