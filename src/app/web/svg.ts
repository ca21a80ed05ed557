// Stands in for react-native-svg in the web build. A browser draws these itself, in a fraction of the time and code.
export const Svg = 'svg';
export const Circle = 'circle';
export const Path = 'path';
