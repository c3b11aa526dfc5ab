import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '@/hooks/useTheme';

export function Icon({ name, size = 20, color = 'text', tone }) {
  const { colors, tones } = useTheme();
  return (
    <Feather
      aria-hidden
      color={tone ? tones[tone].foreground : colors[color]}
      name={name}
      size={size}
    />
  );
}
