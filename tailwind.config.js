const path = require('node:path');
const colors = require('./src/constants/colors.json');

const SYSTEM_FONTS = ['system-ui', 'sans-serif'];

module.exports = {
  content: ['app', 'src', 'dev/app'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      spacing: { page: '18px' },
      opacity: { 12: '0.12' },
      fontFamily: {
        body: ['Inter_400Regular', ...SYSTEM_FONTS],
        'body-bold': ['Inter_700Bold', ...SYSTEM_FONTS],
        display: ['BebasNeue_400Regular', ...SYSTEM_FONTS],
        'display-extended': ['Oswald_500Medium', ...SYSTEM_FONTS],
      },
    },
  },
};
