export { DateTimeSettings, ThemeSettings } from './AppearanceSettings';
