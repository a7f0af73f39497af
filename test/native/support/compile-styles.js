const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');

/** Compiles global.css for phones, as NativeWind's Metro plugin does. */
module.exports = async () => {
  process.env.NATIVEWIND_OS = 'native';
  const { css } = await postcss([tailwindcss()]).process(readFileSync('global.css'), {
    from: 'global.css',
  });
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  mkdirSync('build', { recursive: true });
  writeFileSync('build/native-styles.json', JSON.stringify(styles));
};
