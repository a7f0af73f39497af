// NativeWind registers React Native's components by itself everywhere but in tests.
import 'react-native-css-interop/dist/runtime/components';
import { readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native-css-interop';

StyleSheet.registerCompiled(JSON.parse(readFileSync('build/native-styles.json', 'utf8')));
