import Animated, { useReducedMotion } from 'react-native-reanimated';

const STAGGER_MS = 40;

const FADE_UP_KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

/** `index` is the section's position among its siblings, which staggers the animation. */
export function FadeIn({ index = 0, durationMs = 350, style, children }) {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationDelay: index * STAGGER_MS,
    animationDuration: durationMs,
    animationFillMode: 'backwards',
    animationName: FADE_UP_KEYFRAMES,
    animationTimingFunction: 'ease-out',
  };

  return <Animated.View style={[style, !isMotionReduced && animation]}>{children}</Animated.View>;
}
