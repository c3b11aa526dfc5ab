import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function TintedView({ tone, style, ...viewProps }) {
  const { background, border } = useTheme().tones[tone];
  return (
    <View
      style={[{ backgroundColor: background, borderColor: border, borderWidth: 1 }, style]}
      {...viewProps}
    />
  );
}
