import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** Occupies one line of text in the layout; negative margins extend the touch target to 44 pt. */
export function TextLink({ label, tone, ...pressableProps }: TextLinkProps) {
  return (
    <PressableScale style={styles.link} {...pressableProps}>
      <Text variant="label" color="link" tone={tone}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: sizes.touchTarget, padding: spacing.md, margin: -spacing.md },
});
