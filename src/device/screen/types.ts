export type Screen = object; // PLACEHOLDER
