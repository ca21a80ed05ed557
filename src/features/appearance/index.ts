export { DateTimeSettings, ThemeSettings } from './AppearanceSettings';
export { ScreenSettings } from './ScreenSettings';
