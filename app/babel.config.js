module.exports = {
  // zustand's ES build reads import.meta, which a classic script cannot.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where a lazy screen's `import()` would fail.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
