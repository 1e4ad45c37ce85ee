// Importing this module applies class names as on a phone. NativeWind ignores them under Jest otherwise.
import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const stylesheet = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
  encoding: 'utf8',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(stylesheet, { inlineRem: 16 });
});
