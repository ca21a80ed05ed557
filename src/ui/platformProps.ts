import { AccessibilityInfo, Platform } from 'react-native';
import type * as Types from './platformProps.types';

export const pressProps: Types.PressProps = () => ({});

// A view that stops being flattened loses its native children's state, so it is never flattened.
export const coveredProps: Types.CoveredProps = (covered) => ({ 'aria-hidden': covered, collapsable: false });

export const scrollProps: Types.ScrollProps = {};

export const headingProps: Types.HeadingProps = () => ({ role: 'heading' });

export const description: Types.Description = (_id, text) => ({ control: { accessibilityHint: text }, shown: {} });

// Android has live regions and iOS has none.
export const announce: Types.Announce = (text) => {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
};
