import { useEffect, useRef } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import { useReduceMotion } from './useReduceMotion';

const DURATION_MS = 350;

/** Returns an animated value that eases to `target` whenever it changes. */
export function useEasedValue(target: number): Animated.Value {
  const value = useAnimatedValue(target);
  const duration = useReduceMotion() ? 0 : DURATION_MS;
  const previousTarget = useRef(target);
  useEffect(() => {
    if (previousTarget.current !== target) {
      previousTarget.current = target;
      const easing = Easing.out(Easing.cubic);
      Animated.timing(value, { toValue: target, duration, easing, useNativeDriver: false }).start();
    }
  }, [value, target, duration]);
  useEffect(() => () => value.stopAnimation(), [value]);
  return value;
}
